import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Entry } from '../entries/entry';
import { isFlagged } from '../entries/flagReasons';
import { getGoldenMessage } from '../entry-list/entryLabels';
import { Sticker } from '../stickers/Sticker';
import { Card } from '../ui/Card';
import { SectionLabel } from '../ui/SectionLabel';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme';
import { SPACING } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { useAnnouncement } from '../ui/useAnnouncement';
import { SparkleBurst } from './SparkleBurst';

interface GoldenBannerProps {
  entry: Entry;
  rank: number;
  onDismiss: () => void;
}

export function GoldenBanner({ entry, rank, onDismiss }: GoldenBannerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const top = useSafeAreaInsets().top + SPACING.sm;
  const message = getGoldenMessage(rank, t);
  const label = `${t('entry.golden.title')}, ${message}`;

  useAnnouncement(label);

  return (
    <View style={[styles.container, { top }]}>
      {!isFlagged(entry) && <SparkleBurst />}
      <Touchable
        role="button"
        aria-label={label}
        accessibilityHint={t('common.close')}
        onPress={onDismiss}
        style={styles.banner}
      >
        <Card style={styles.card}>
          <Sticker shape={entry.shape} color={entry.color} size={64} isGolden />
          <View style={styles.texts}>
            <SectionLabel color="onAmberBadge">{t('entry.golden.title')}</SectionLabel>
            <Text variant="bodyStrong">{message}</Text>
          </View>
        </Card>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  banner: { width: '100%', maxWidth: 440 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    borderColor: colors.gold,
    boxShadow: `0 10px 30px ${colors.floatingShadow}`,
  },
  texts: { flex: 1, gap: 2 },
}));
