import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text';
import type { ColorName } from '../ui/tokens';

/** Larger labels would overlap. The selection panel repeats their content at full size. */
const MAX_FONT_SCALE = 1.25;
const BOX_WIDTH = 72;
export const CHART_LABEL_HEIGHT = 20;

interface ChartLabelProps {
  text: string;
  /** The label's horizontal centre, or its left edge when `align` is "left". */
  x: number;
  /** The label's vertical centre. */
  y: number;
  align?: 'left' | 'center';
  color?: ColorName;
}

export function ChartLabel({
  text,
  x,
  y,
  align = 'center',
  color = 'secondaryText',
}: ChartLabelProps): ReactNode {
  const position = align === 'center' ? { left: x - BOX_WIDTH / 2, width: BOX_WIDTH } : { left: x };
  return (
    <View style={[styles.box, position, { top: y - CHART_LABEL_HEIGHT / 2 }]}>
      <Text variant="micro" color={color} align={align} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    height: CHART_LABEL_HEIGHT,
    justifyContent: 'center',
  },
});
