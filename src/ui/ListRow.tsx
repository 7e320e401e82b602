import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon } from './Icon';
import { getRowLabel, RowContent, type RowContentProps } from './RowContent';
import { useThemeColors } from './theme';
import { Touchable } from './Touchable';

interface ListRowProps extends RowContentProps {
  onPress: () => void;
  role?: 'button' | 'link';
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

/** A pressable row. It ends in a chevron unless `trailing` is given; pass null for none. */
export function ListRow({
  onPress,
  role = 'button',
  isBusy = false,
  ...content
}: ListRowProps): ReactNode {
  const colors = useThemeColors();
  const { trailing = <Icon icon={ChevronRight} color="secondaryText" size={18} /> } = content;
  return (
    <Touchable
      role={role}
      aria-label={getRowLabel(content)}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
    >
      <RowContent
        {...content}
        trailing={isBusy ? <ActivityIndicator color={colors.text} /> : trailing}
      />
    </Touchable>
  );
}
