import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme';
import { RADII, SPACING } from '../ui/tokens';
import { PeriodChips } from './PeriodChips';
import type { Period } from './periods';

interface MapHeaderProps {
  period: Period;
  entryCount: number;
  isOnline: boolean;
  onSelectPeriod: (period: Period) => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function MapHeader({
  period,
  entryCount,
  isOnline,
  onSelectPeriod,
  onLayout,
}: MapHeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + 10;
  return (
    <View onLayout={onLayout} style={[styles.header, { paddingTop }]}>
      <PeriodChips selectedPeriod={period} onSelect={onSelectPeriod} />
      <View style={styles.statusRow}>
        {entryCount > 0 && (
          <View style={styles.status}>
            <Text role="heading" variant="caption" color="secondaryText" style={styles.statusText}>
              {t('map.entryCount', { count: entryCount })}
            </Text>
          </View>
        )}
        {!isOnline && (
          <View style={[styles.status, styles.offlineStatus]}>
            <Icon icon={WifiOff} color="onAmberBadge" size={15} />
            <Text role="alert" variant="caption" color="onAmberBadge" style={styles.statusText}>
              {t('map.offline')}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { gap: SPACING.sm, paddingHorizontal: SPACING.sm, pointerEvents: 'box-none' },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 6,
    pointerEvents: 'box-none',
  },
  status: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 11,
    paddingVertical: 5,
    borderRadius: RADII.block,
    backgroundColor: colors.track,
  },
  offlineStatus: { backgroundColor: colors.amberBadge },
  statusText: { flexShrink: 1 },
}));
