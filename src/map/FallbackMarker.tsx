import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MapMarker } from '../services/MapView';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme';
import { RADII } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { MAX_CAPTION_WIDTH } from './removeCrowdedCaptions';

interface FallbackMarkerProps {
  marker: MapMarker;
  /** False for a marker outside the viewport, which screen readers and the Tab key skip. */
  isInViewport: boolean;
  onPress: () => void;
}

export function FallbackMarker({ marker, isInViewport, onPress }: FallbackMarkerProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      aria-label={marker.label}
      aria-hidden={!isInViewport}
      tabIndex={isInViewport ? 0 : -1}
      onPress={onPress}
    >
      {marker.content}
      {marker.caption !== null && (
        <View style={styles.captionRow}>
          <View style={styles.caption}>
            <Text variant="micro" allowFontScaling={false} numberOfLines={1}>
              {marker.caption}
            </Text>
          </View>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  captionRow: {
    position: 'absolute',
    bottom: -12,
    width: MAX_CAPTION_WIDTH,
    alignSelf: 'center',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  caption: {
    maxWidth: '100%',
    paddingHorizontal: 7,
    paddingVertical: 1.5,
    borderRadius: RADII.pill,
    backgroundColor: colors.card,
    boxShadow: `0 1px 4px ${colors.floatingShadow}`,
  },
}));
