import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StickerAppearance } from '../entries/dominantSticker';
import { Sticker } from '../stickers/Sticker';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme';
import { RADII } from '../ui/tokens';
import { MARKER_SIZE } from './clusters';

const STICKER_SIZE = 50;

export interface ClusterStickerProps extends StickerAppearance {
  /** The formatted entry count, or null for a single entry. */
  countText: string | null;
  isGolden: boolean;
  isSelected: boolean;
}

/** The content of a marker. Android clips it to its size, so nothing overflows or scales. */
export const ClusterSticker = memo(function ClusterSticker({
  countText,
  isSelected,
  ...appearance
}: ClusterStickerProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.marker}>
      {isSelected && <View style={[StyleSheet.absoluteFill, styles.selectionRing]} />}
      <Sticker {...appearance} size={STICKER_SIZE} />
      {countText !== null && (
        <View style={styles.badge}>
          <Text variant="small" color="onPrimary" allowFontScaling={false} numberOfLines={1}>
            {countText}
          </Text>
        </View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectionRing: {
    zIndex: -1,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.accentSurface,
  },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.primary,
  },
}));
