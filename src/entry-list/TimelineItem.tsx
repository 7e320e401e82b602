import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { MAX_FONT_SCALE, Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme';
import { RADII } from '../ui/tokens';

const TIME_COLUMN_WIDTH = 36;
const DOT_TOP = 30;
const ROW_GAP = 10;

interface TimelineItemProps {
  time: string;
  isLast: boolean;
  isGolden: boolean;
  children: ReactNode;
}

/** The time and the rail to the left of an entry's card. */
export function TimelineItem({ time, isLast, isGolden, children }: TimelineItemProps): ReactNode {
  const styles = useStyles();
  const minWidth = TIME_COLUMN_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <View style={styles.row}>
      <Text
        aria-hidden
        variant="small"
        color="secondaryText"
        align="right"
        style={[styles.time, { minWidth }]}
      >
        {/* The day period of a 12-hour time goes on a second line. */}
        {time.replace(/\s/, '\n')}
      </Text>
      <View style={styles.rail}>
        <View style={[styles.line, isLast && styles.lastLine]} />
        <View style={[styles.dot, isGolden && styles.goldenDot]} />
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row' },
  time: { marginTop: DOT_TOP - 1 },
  rail: { width: 26, alignItems: 'center' },
  line: { position: 'absolute', height: '100%', width: 2, backgroundColor: colors.divider },
  lastLine: { height: DOT_TOP },
  dot: {
    width: 14,
    height: 14,
    marginTop: DOT_TOP,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
  goldenDot: { backgroundColor: colors.gold },
  content: { flex: 1, paddingBottom: ROW_GAP },
}));
