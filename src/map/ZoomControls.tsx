import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ViewportSize } from '../services/MapView';
import { IconButton } from '../ui/IconButton';
import { useBottomClearance } from '../ui/layout';
import { SPACING } from '../ui/tokens';
import { canZoomCamera, zoomCamera, type Camera } from './camera';

const ZOOM_STEPS = [
  { labelKey: 'map.zoomOut', icon: Minus, scale: 0.5 },
  { labelKey: 'map.zoomIn', icon: Plus, scale: 2 },
] as const;
const CENTER_OFFSET = { x: 0, y: 0 };

interface ZoomControlsProps {
  camera: Camera;
  viewportSize: ViewportSize;
  onCameraChange: (camera: Camera) => void;
  onFit: () => void;
}

export function ZoomControls({
  camera,
  viewportSize,
  onCameraChange,
  onFit,
}: ZoomControlsProps): ReactNode {
  const { t } = useTranslation();
  const position = { bottom: useBottomClearance(), right: useSafeAreaInsets().right };
  return (
    <View style={[styles.controls, position]}>
      <IconButton icon={Scan} label={t('map.fit')} onPress={onFit} />
      {ZOOM_STEPS.map(({ labelKey, icon, scale }) => (
        <IconButton
          key={labelKey}
          icon={icon}
          label={t(labelKey)}
          isDisabled={!canZoomCamera(camera, scale, viewportSize)}
          onPress={() => onCameraChange(zoomCamera(camera, scale, CENTER_OFFSET, viewportSize))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    flexDirection: 'row',
    gap: SPACING.sm,
    marginRight: SPACING.screen,
    // Leaves the legal link of the platform's map uncovered.
    marginBottom: SPACING.xl,
    pointerEvents: 'box-none',
  },
});
