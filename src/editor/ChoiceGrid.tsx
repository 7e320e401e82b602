import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_FONT_SCALE } from '../ui/Text';
import { READABLE_WIDTH, SPACING } from '../ui/tokens';
import { ChoiceTile } from './ChoiceTile';
import { computeColumnCount } from './computeColumnCount';

const CELL_INSET = 3;

interface ChoiceGridProps<Value> {
  label: string;
  options: readonly {
    value: Value;
    label: string;
    accessibilityLabel: string;
    picture: ReactNode;
  }[];
  selectedValue: Value | null;
  /** Receives null when the selected tile is pressed again. */
  onSelect: (value: Value | null) => void;
}

export function ChoiceGrid<Value extends string | number>({
  label,
  options,
  selectedValue,
  onSelect,
}: ChoiceGridProps<Value>): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const gridWidth =
    Math.min(width, READABLE_WIDTH) - 2 * (SPACING.screen + SPACING.card - CELL_INSET);
  const labels = options.map((option) => option.label);
  const columnCount = computeColumnCount(labels, gridWidth, Math.min(fontScale, MAX_FONT_SCALE));
  // Rounding down prevents a rounding error in the layout engine from wrapping the last column.
  const cellPercent = Math.floor(10_000 / columnCount) / 100;
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map(({ value, picture, ...texts }) => (
        <View key={value} style={[styles.cell, { width: `${cellPercent}%` }]}>
          <ChoiceTile
            {...texts}
            role="radio"
            isSelected={value === selectedValue}
            onPress={() => onSelect(value === selectedValue ? null : value)}
          >
            {picture}
          </ChoiceTile>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', margin: -CELL_INSET },
  cell: { padding: CELL_INSET },
});
