import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useContentPadding } from './layout';
import { SPACING } from './tokens';

/** The space between the caret and the keyboard: a pinned footer plus a field's error line. */
const KEYBOARD_BOTTOM_OFFSET = 130;

/** A screen's scrolling column of cards. */
export function ScrollContent({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView contentContainerStyle={[styles.content, useContentPadding()]}>
      {children}
    </ScrollView>
  );
}

/** A ScrollContent that keeps the focused text field visible above the keyboard. */
export function FormContent(
  props: Pick<ComponentProps<typeof KeyboardAwareScrollView>, 'children' | 'ref'>,
): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_BOTTOM_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, useContentPadding()]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md },
});
