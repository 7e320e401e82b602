import { useLocales } from 'expo-localization';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSideInsets } from '../ui/layout';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme';
import { SPACING } from '../ui/tokens';
import type { Camera } from './camera';
import { computeScale } from './computeScale';
import { useFallbackColors } from './fallbackColors';
import { getMetersPerWorldUnit } from './projection';

export function ScaleBar({ camera, bottom }: { camera: Camera; bottom: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const backgroundColor = useFallbackColors().paper;
  const left = useSideInsets().paddingLeft + SPACING.md;
  const [{ measurementSystem }] = useLocales();
  const { distance, unit, width } = computeScale(
    camera.resolution * getMetersPerWorldUnit(camera),
    measurementSystem === 'us' || measurementSystem === 'uk' ? 'imperial' : 'metric',
  );
  return (
    <View aria-hidden style={[styles.container, { left, bottom, backgroundColor }]}>
      <Text variant="small" color="secondaryText">
        {t(`map.scale.${unit}`, { distance })}
      </Text>
      <View style={[styles.bar, { width }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    marginBottom: SPACING.xl,
    padding: SPACING.sm,
    borderRadius: SPACING.md,
    opacity: 0.92,
    pointerEvents: 'none',
  },
  bar: {
    height: 7,
    borderWidth: 2,
    borderTopWidth: 0,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
    borderColor: colors.controlOutline,
  },
}));
