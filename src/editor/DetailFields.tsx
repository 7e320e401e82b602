import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  CHOICE_VALUES,
  SHAPES,
  type BooleanField,
  type ChoiceField,
  type ChoiceValue,
} from '../entries/entry';
import { getChoiceLabel, getShapeLabel } from '../entry-list/entryLabels';
import { BooleanIllustration, ChoiceIllustration } from '../stickers/ChoiceIllustration';
import { Sticker } from '../stickers/Sticker';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { ChoiceGrid } from './ChoiceGrid';
import { ChoiceTile } from './ChoiceTile';
import { useDraftValue, useUpdateDraft } from './draftStore';

const STICKER_SIZE = 46;
const ILLUSTRATION_SIZE = 44;

export function ShapeCard(): ReactNode {
  const { t } = useTranslation();
  const selectedShape = useDraftValue('shape');
  const color = useDraftValue('color');
  const updateDraft = useUpdateDraft();
  const label = t('entry.fields.shape');
  const options = SHAPES.map((shape) => ({
    value: shape,
    label: t(`entry.shapes.${shape}`),
    accessibilityLabel: getShapeLabel(shape, t),
    picture: (
      <>
        <Sticker shape={shape} color={color} size={STICKER_SIZE} />
        <Text variant="small" color="secondaryText" style={styles.shapeNumber}>
          {shape}
        </Text>
      </>
    ),
  }));
  return (
    <Card label={label}>
      <ChoiceGrid
        label={label}
        options={options}
        selectedValue={selectedShape}
        onSelect={(shape) => updateDraft({ shape })}
      />
    </Card>
  );
}

interface ChoiceCardProps {
  field: ChoiceField;
  /** The field's values in display order. */
  values?: readonly ChoiceValue<ChoiceField>[];
  children?: ReactNode;
}

export function ChoiceCard({
  field,
  values = CHOICE_VALUES[field],
  children,
}: ChoiceCardProps): ReactNode {
  const { t } = useTranslation();
  const selectedValue = useDraftValue(field);
  const updateDraft = useUpdateDraft();
  const fieldLabel = t(`entry.fields.${field}`);
  const options = values.map((value) => {
    const label = getChoiceLabel(field, value, t);
    return {
      value,
      label,
      accessibilityLabel: t('entry.detail', { field: fieldLabel, value: label }),
      picture: <ChoiceIllustration field={field} value={value} size={ILLUSTRATION_SIZE} />,
    };
  });
  return (
    <Card label={fieldLabel}>
      <ChoiceGrid
        label={fieldLabel}
        options={options}
        selectedValue={selectedValue}
        onSelect={(value) => updateDraft({ [field]: value })}
      />
      {children}
    </Card>
  );
}

export function BooleanTile({ field }: { field: BooleanField }): ReactNode {
  const { t } = useTranslation();
  const isSelected = useDraftValue(field);
  const updateDraft = useUpdateDraft();
  return (
    <ChoiceTile
      role="checkbox"
      label={t(`entry.fields.${field}`)}
      isSelected={isSelected}
      onPress={() => updateDraft({ [field]: !isSelected })}
    >
      <BooleanIllustration field={field} size={ILLUSTRATION_SIZE} />
    </ChoiceTile>
  );
}

const styles = StyleSheet.create({
  shapeNumber: { position: 'absolute', top: 2, left: 5 },
});
