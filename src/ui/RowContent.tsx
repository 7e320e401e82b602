import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { SPACING } from './tokens';

export interface RowContentProps {
  icon: LucideIcon;
  title: string;
  status?: string;
  hasError?: boolean;
  isDestructive?: boolean;
  trailing?: ReactNode;
}

/** The layout of a ListSection row. On its own, it is a row without an action. */
export function RowContent({
  icon,
  title,
  status,
  hasError,
  isDestructive,
  trailing,
}: RowContentProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.iconTile}>
        <Icon icon={icon} color={isDestructive ? 'danger' : 'accentText'} size={19} />
      </View>
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {status !== undefined && (
          <Text variant="caption" color={hasError ? 'danger' : 'secondaryText'}>
            {status}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

export function getRowLabel({ title, status }: RowContentProps): string {
  return status === undefined ? title : `${title}, ${status}`;
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 11 },
  iconTile: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 13,
    backgroundColor: colors.accentSurface,
  },
  texts: { flex: 1 },
}));
