import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useFallbackColors } from './fallbackColors';

/** An irregular closed curve around the origin, within RING_PATH_RADIUS of it. */
const RING_PATH =
  'M0 -86 C26 -92 44 -84 58 -66 C70 -50 94 -38 97 -10 C100 18 82 34 72 54 C60 78 34 92 6 88 ' +
  'C-16 85 -30 74 -52 70 C-80 64 -96 36 -90 10 C-86 -10 -76 -22 -72 -42 C-65 -72 -28 -80 0 -86 Z';
const RING_PATH_RADIUS = 100;
const RING_ROTATION_STEP_DEGREES = 9;

/** A ring is drawn from its minShare upwards, so few markers have large ones. Radii are in points. */
const RINGS = [
  { minShare: 0, radius: 42 },
  { minShare: 0.002, radius: 57 },
  { minShare: 0.04, radius: 73 },
  { minShare: 0.15, radius: 91 },
  { minShare: 0.35, radius: 111 },
  { minShare: 0.6, radius: 133 },
];

interface ContourRingsProps {
  entryShare: number;
  rotationDegrees: number;
}

/** The contour lines under a marker. A larger entryShare gives more rings. */
export const ContourRings = memo(function ContourRings({
  entryShare,
  rotationDegrees,
}: ContourRingsProps): ReactNode {
  const { contourFill, contourLine } = useFallbackColors();
  const radii = RINGS.filter((ring) => entryShare >= ring.minShare).map((ring) => ring.radius);
  const size = 2 * Math.max(...radii);
  return (
    <Svg width={size} height={size} aria-hidden style={styles.rings}>
      {radii.map((radius, index) => {
        const scale = radius / RING_PATH_RADIUS;
        const rotation = rotationDegrees + index * RING_ROTATION_STEP_DEGREES;
        return (
          <Path
            key={radius}
            d={RING_PATH}
            transform={`translate(${size / 2} ${size / 2}) rotate(${rotation}) scale(${scale})`}
            fill={contourFill}
            fillOpacity={0.19}
            stroke={contourLine}
            strokeOpacity={0.3}
            strokeWidth={1 / scale}
          />
        );
      })}
    </Svg>
  );
});

const styles = StyleSheet.create({
  rings: { flexShrink: 0 },
});
