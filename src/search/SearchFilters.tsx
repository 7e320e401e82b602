import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { COLORS, SHAPES } from '../entries/entry';
import { getChoiceLabel, getShapeLabel } from '../entry-list/entryLabels';
import { ChoiceIllustration } from '../stickers/ChoiceIllustration';
import { Sticker } from '../stickers/Sticker';
import { Chip } from '../ui/Chip';
import { SPACING } from '../ui/tokens';
import { SEARCH_SYMPTOMS, type SearchQuery } from './searchEntries';

const PICTURE_SIZE = 26;

export type Filters = Omit<SearchQuery, 'text'>;

interface FilterRowProps<Value> {
  options: readonly { value: Value; label: string; picture?: ReactNode }[];
  selectedValues: readonly Value[];
  onChange: (values: Value[]) => void;
}

function FilterRow<Value extends string | number>({
  options,
  selectedValues,
  onChange,
}: FilterRowProps<Value>): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.row}
    >
      {options.map(({ value, label, picture }) => {
        const isSelected = selectedValues.includes(value);
        const otherValues = selectedValues.filter((other) => other !== value);
        return (
          <Chip
            key={value}
            role="checkbox"
            label={label}
            leading={isSelected ? undefined : picture}
            isSelected={isSelected}
            onPress={() => onChange(isSelected ? otherValues : [...otherValues, value])}
          />
        );
      })}
    </ScrollView>
  );
}

export const SearchFilters = memo(function SearchFilters({
  filters,
  onChange,
}: {
  filters: Filters;
  onChange: (filters: Filters) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.rows}>
      <FilterRow
        options={SEARCH_SYMPTOMS.map((value) => ({ value, label: t(`entry.fields.${value}`) }))}
        selectedValues={filters.symptoms}
        onChange={(symptoms) => onChange({ ...filters, symptoms })}
      />
      <FilterRow
        options={SHAPES.map((value) => ({
          value,
          label: getShapeLabel(value, t),
          picture: <Sticker shape={value} color={null} size={PICTURE_SIZE} />,
        }))}
        selectedValues={filters.shapes}
        onChange={(shapes) => onChange({ ...filters, shapes })}
      />
      <FilterRow
        options={COLORS.map((value) => ({
          value,
          label: getChoiceLabel('color', value, t),
          picture: <ChoiceIllustration field="color" value={value} size={PICTURE_SIZE} />,
        }))}
        selectedValues={filters.colors}
        onChange={(colors) => onChange({ ...filters, colors })}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  rows: { gap: SPACING.sm, marginHorizontal: -SPACING.screen },
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.screen },
});
