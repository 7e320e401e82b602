import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** Shows and announces `message`. Renders nothing when it is undefined. */
export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);

  if (message === undefined) {
    return null;
  }
  return (
    <View style={styles.row}>
      <Icon icon={CircleAlert} color="danger" size={18} />
      <Text role="alert" variant="caption" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  message: { flexShrink: 1 },
});
