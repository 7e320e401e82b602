import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWideLayout } from '../ui/layout';
import { SPACING } from '../ui/tokens';

/** Places its CardColumn children side by side in the wide layout, and otherwise stacks them. */
export function CardColumns({ children }: { children: ReactNode }): ReactNode {
  return <View style={[styles.stack, useIsWideLayout() && styles.row]}>{children}</View>;
}

export function CardColumn({ children }: { children: ReactNode }): ReactNode {
  return <View style={[styles.stack, useIsWideLayout() && styles.column]}>{children}</View>;
}

/** Renders after the rest of the screen, so that cards below the fold do not delay a tap's result. */
export function DeferredCardColumn({ children }: { children: ReactNode }): ReactNode {
  return <CardColumn>{useDeferredValue(children, null)}</CardColumn>;
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  column: { flex: 1 },
});
