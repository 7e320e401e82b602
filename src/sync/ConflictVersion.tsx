import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Entry } from '../entries/entry';
import { useFormatters } from '../i18n/useFormatters';
import { Sticker } from '../stickers/Sticker';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme';
import { RADII, SPACING } from '../ui/tokens';
import { listDifferences } from './listDifferences';

interface ConflictVersionProps {
  source: 'local' | 'remote';
  version: Entry;
  otherVersion: Entry;
  onChoose: (version: Entry) => void;
}

/** One side of a conflict: the fields in which it differs, and the button that keeps it. */
export function ConflictVersion({
  source,
  version,
  otherVersion,
  onChoose,
}: ConflictVersionProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const differences = listDifferences(version, otherVersion, t, useFormatters());
  return (
    <View style={styles.version}>
      <View style={styles.header}>
        <Sticker shape={version.shape} color={version.color} size={36} />
        <Text role="heading" variant="cardTitle" style={styles.title}>
          {t(`sync.conflict.${source}.title`)}
        </Text>
      </View>
      {differences.map(({ label, value }) => (
        <View key={label} style={styles.field}>
          <Text variant="caption" color="secondaryText" style={styles.label}>
            {label}
          </Text>
          <Text
            variant="bodyStrong"
            color={value === null ? 'secondaryText' : 'text'}
            style={styles.value}
          >
            {value ?? t('sync.conflict.notRecorded')}
          </Text>
        </View>
      ))}
      <View style={styles.footer}>
        <Button
          variant="secondary"
          label={t(`sync.conflict.${source}.keep`)}
          onPress={() => onChoose(version)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  version: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 250,
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.block,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.sheet,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  field: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  label: { minWidth: 68 },
  value: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  footer: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: SPACING.sm },
}));
