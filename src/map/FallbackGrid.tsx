import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import type { Camera } from './camera';
import { useFallbackColors } from './fallbackColors';

const MAJOR_CELL_SIZE = 96;
const MINOR_CELL_SIZE = MAJOR_CELL_SIZE / 4;

interface FallbackGridProps {
  camera: SharedValue<Camera>;
  width: number;
  height: number;
  /** The distance from the top of the view to the centre of the viewport. */
  centerY: number;
}

function buildGridPath(width: number, height: number, cellSize: number): string {
  const listOffsets = (length: number): number[] =>
    Array.from({ length: Math.ceil(length / cellSize) }, (_, index) => index * cellSize);
  return [
    ...listOffsets(width).map((x) => `M${x} 0V${height}`),
    ...listOffsets(height).map((y) => `M0 ${y}H${width}`),
  ].join('');
}

/** A grid that is fixed to the world. Its cells halve each time the zoom doubles. */
export const FallbackGrid = memo(function FallbackGrid({
  camera,
  width,
  height,
  centerY,
}: FallbackGridProps): ReactNode {
  const colors = useFallbackColors();
  const gridWidth = width + MAJOR_CELL_SIZE;
  const gridHeight = height + MAJOR_CELL_SIZE;

  const gridTransform = useAnimatedStyle(() => {
    const { x, y, resolution } = camera.get();
    const cellSize = 2 ** Math.ceil(Math.log2(MAJOR_CELL_SIZE * resolution)) / resolution;
    const originX = width / 2 - x / resolution;
    const originY = centerY - y / resolution;
    return {
      transform: [
        { translateX: originX - Math.ceil(originX / cellSize) * cellSize },
        { translateY: originY - Math.ceil(originY / cellSize) * cellSize },
        { scale: cellSize / MAJOR_CELL_SIZE },
      ],
    };
  });

  return (
    <Animated.View style={[styles.grid, gridTransform]}>
      <Svg width={gridWidth} height={gridHeight} aria-hidden>
        {[MINOR_CELL_SIZE, MAJOR_CELL_SIZE].map((cellSize) => (
          <Path
            key={cellSize}
            d={buildGridPath(gridWidth, gridHeight, cellSize)}
            stroke={colors.grid}
            strokeWidth={0.7}
            opacity={cellSize === MAJOR_CELL_SIZE ? 0.9 : 0.35}
          />
        ))}
      </Svg>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  grid: { position: 'absolute', transformOrigin: 'left top', pointerEvents: 'none' },
});
