import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useIsScreenReaderEnabled } from '../utils/useIsScreenReaderEnabled';
import { FadeInView } from './FadeInView';
import { TAB_BAR_HEIGHT, useBottomMargin } from './layout';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { MIN_TOUCH_SIZE, RADII, SPACING } from './tokens';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const TIMEOUT_MS = 6000;
const SCREEN_READER_TIMEOUT_MS = 20_000;

export interface ToastOptions {
  message: string;
  actions?: readonly { label: string; onPress: () => void }[];
}

export function Toast({
  message,
  actions = [],
  onHide,
}: ToastOptions & { onHide: () => void }): ReactNode {
  const styles = useStyles();
  const bottom = useBottomMargin() + TAB_BAR_HEIGHT + SPACING.sm;
  const isScreenReaderOn = useIsScreenReaderEnabled();

  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(onHide, isScreenReaderOn ? SCREEN_READER_TIMEOUT_MS : TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isScreenReaderOn, onHide]);

  return (
    <KeyboardStickyView style={[styles.container, { bottom }]}>
      <FadeInView style={styles.toast}>
        <Text role="status" variant="control" color="onInverseSurface" style={styles.message}>
          {message}
        </Text>
        <View style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <Touchable
              key={label}
              role="button"
              aria-label={label}
              style={styles.action}
              onPress={() => {
                onHide();
                onPress();
              }}
            >
              <Text variant="control" color="inverseAccent">
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      </FadeInView>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: RADII.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: `0 8px 24px ${colors.floatingShadow}`,
  },
  message: { flexShrink: 1, paddingHorizontal: 9, paddingVertical: 12 },
  actions: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: 9 },
}));
