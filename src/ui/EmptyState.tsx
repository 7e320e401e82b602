import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SpotIllustration, type SpotName } from './SpotIllustration';
import { Text } from './Text';
import { SPACING } from './tokens';

export interface EmptyStateProps {
  illustration: SpotName;
  title: string;
  message: string;
  /** The control for the next step. */
  children?: ReactNode;
}

export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <SpotIllustration name={illustration} />
      <Text role="heading" variant="screenTitle" align="center">
        {title}
      </Text>
      <Text color="secondaryText" align="center" style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.screen,
  },
  message: { maxWidth: 320, marginBottom: SPACING.sm },
});
