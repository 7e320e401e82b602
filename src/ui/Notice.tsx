import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { RADII, SPACING } from './tokens';

interface NoticeProps {
  message: string;
  title?: string;
  icon?: LucideIcon;
  /** The controls below the message. */
  children?: ReactNode;
}

export function Notice({ message, title, icon = Info, children }: NoticeProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <View style={styles.row}>
        <Icon icon={icon} color="onAmberBadge" size={18} />
        <View style={styles.texts}>
          {title !== undefined && (
            <Text role="heading" variant="control" color="onAmberBadge">
              {title}
            </Text>
          )}
          <Text variant="caption" color="onAmberBadge">
            {message}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.block,
    backgroundColor: colors.amberBadge,
  },
  row: { flexDirection: 'row', gap: SPACING.sm },
  texts: { flex: 1, gap: 2 },
}));
