import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip, ChipGroup } from './Chip';

interface RadioChipsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
}

export function RadioChips<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: RadioChipsProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      <ChipGroup>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            // A check mark would widen the chip and move the others between rows.
            leading={false}
            isSelected={option.value === selectedValue}
            onPress={() => onSelect(option.value)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
