import type { LucideIcon } from 'lucide-react-native';
import { useCallback, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Button, type ButtonVariant } from './Button';
import { FadeInView } from './FadeInView';
import { useBottomMargin } from './layout';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { RADII, SPACING } from './tokens';
import { useAnnouncement } from './useAnnouncement';
import { useBackHandler } from './useBackHandler';

export interface DialogOptions<ActionId extends string = string> {
  title: string;
  message?: string;
  actions: readonly { id: ActionId; label: string; variant?: ButtonVariant; icon?: LucideIcon }[];
  /** Replaces "Cancel". */
  cancelLabel?: string;
}

interface DialogSheetProps extends DialogOptions {
  onClose: (actionId: string | null) => void;
}

/** A question at the bottom of the window, in reach of a thumb. */
export function DialogSheet({
  title,
  message,
  actions,
  cancelLabel,
  onClose,
}: DialogSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useBottomMargin();
  const cancelDialog = useCallback(() => onClose(null), [onClose]);
  useBackHandler(cancelDialog);

  useEffect(() => Keyboard.dismiss(), [title]);
  useAnnouncement(title);

  return (
    <View
      role="dialog"
      // View ignores aria-modal. Without this prop, Fabric also mounts the children outside this
      // view, where their escape gesture does not reach it.
      accessibilityViewIsModal
      aria-label={title}
      onAccessibilityEscape={cancelDialog}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={cancelDialog}
        style={StyleSheet.absoluteFill}
      />
      <FadeInView style={styles.sheet}>
        <ScrollView bounces={false} contentContainerStyle={[styles.content, { paddingBottom }]}>
          <View style={styles.texts}>
            <Text role="heading" variant="screenTitle">
              {title}
            </Text>
            {message !== undefined && <Text color="secondaryText">{message}</Text>}
          </View>
          {actions.map(({ id, ...button }) => (
            <Button key={id} {...button} onPress={() => onClose(id)} />
          ))}
          <Button variant="text" label={cancelLabel ?? t('common.cancel')} onPress={cancelDialog} />
        </ScrollView>
      </FadeInView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    width: '100%',
    maxWidth: 480,
    maxHeight: '88%',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.sheet,
  },
  content: { gap: 10, paddingHorizontal: SPACING.screen, paddingTop: SPACING.xl },
  texts: { gap: 6, marginBottom: SPACING.sm, paddingHorizontal: SPACING.xs },
}));
