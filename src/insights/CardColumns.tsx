import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DeferredContent } from '../ui/DeferredContent';
import { useIsWideLayout } from '../ui/layout';
import { SPACING } from '../ui/tokens';

/** Places its CardColumn children side by side in the wide layout, and otherwise stacks them. */
export function CardColumns({ children }: { children: ReactNode }): ReactNode {
  return <View style={[styles.stack, useIsWideLayout() && styles.row]}>{children}</View>;
}

export function CardColumn({ children }: { children: ReactNode }): ReactNode {
  return <View style={[styles.stack, useIsWideLayout() && styles.column]}>{children}</View>;
}

export function DeferredCardColumn({ children }: { children: ReactNode }): ReactNode {
  return (
    <CardColumn>
      <DeferredContent>{children}</DeferredContent>
    </CardColumn>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  column: { flex: 1 },
});
