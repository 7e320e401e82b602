import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from './theme';
import { RADII } from './tokens';

const HEIGHT = 10;

interface MeterProps {
  /** The filled part, from 0 to 1. */
  fraction: number;
  color: string;
}

/** A decorative horizontal bar. The parent states the value in text. */
export function Meter({ fraction, color }: MeterProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      {fraction > 0 && (
        <View style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor: color }]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: HEIGHT, borderRadius: RADII.pill, backgroundColor: colors.track },
  fill: { height: HEIGHT, minWidth: HEIGHT, borderRadius: RADII.pill },
}));
