import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme';
import { RADII, SPACING } from '../ui/tokens';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.banner}>
      <Icon icon={WifiOff} color="inverseAccent" size={15} />
      <Text role="alert" variant="caption" color="onInverseSurface" style={styles.text}>
        {t('map.offline')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.block,
    backgroundColor: colors.inverseSurface,
  },
  text: { flexShrink: 1 },
}));
