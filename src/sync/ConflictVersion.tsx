import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { Entry } from '../entries/entry';
import { useFormatters } from '../i18n/useFormatters';
import { Sticker } from '../stickers/Sticker';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { listDifferences } from './listDifferences';

/** It grows with the font scale, so that the two versions stack when the text is large. */
const MIN_COLUMN_WIDTH = 116;
const STICKER_SIZE = 56;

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
  const { fontScale } = useWindowDimensions();
  const differences = listDifferences(version, otherVersion, t, useFormatters());
  return (
    <View style={[styles.version, { flexBasis: MIN_COLUMN_WIDTH * fontScale }]}>
      <View style={styles.header}>
        <Sticker shape={version.shape} color={version.color} size={STICKER_SIZE} />
        <Text role="heading" variant="control" align="center">
          {t(`sync.conflict.${source}.title`)}
        </Text>
      </View>
      {differences.map(({ label, value }) => (
        <View key={label} style={styles.field}>
          <Text variant="small" color="secondaryText">
            {label}
          </Text>
          <Text variant="bodyStrong" color={value === null ? 'secondaryText' : 'text'}>
            {value ?? t('sync.conflict.notRecorded')}
          </Text>
        </View>
      ))}
      <View style={styles.footer}>
        <Touchable
          role="button"
          aria-label={t(`sync.conflict.${source}.keep`)}
          onPress={() => onChoose(version)}
          style={styles.button}
        >
          <Text variant="control" color="onPrimary" align="center">
            {t('sync.conflict.keep')}
          </Text>
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  version: {
    flexGrow: 1,
    flexShrink: 1,
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.block,
    backgroundColor: colors.track,
  },
  header: { alignItems: 'center', gap: SPACING.xs },
  field: { paddingTop: SPACING.sm, borderTopWidth: 1, borderTopColor: colors.divider },
  footer: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: SPACING.xs },
  button: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    padding: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
}));
