import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { createThemedStyles } from './theme';
import { SPACING } from './tokens';

/** A whole-window EmptyState that needs no navigator. */
export function MessageScreen(props: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState {...props} />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, padding: SPACING.screen },
}));
