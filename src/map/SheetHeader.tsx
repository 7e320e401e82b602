import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { SPACING } from '../ui/tokens';
import { useAnnouncement } from '../ui/useAnnouncement';

export function SheetHeader({ title, onClose }: { title: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();

  useAnnouncement(title);

  return (
    <View style={styles.header}>
      <Text role="heading" variant="screenTitle" style={styles.title}>
        {title}
      </Text>
      <IconButton icon={X} label={t('common.close')} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screen,
    paddingBottom: SPACING.sm,
  },
  title: { flex: 1 },
});
