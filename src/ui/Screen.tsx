import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { IsTabScreenContext, useBottomMargin, useSideInsets } from './layout';
import { navigateBack } from './navigateBack';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { READABLE_WIDTH, SPACING } from './tokens';

interface ScreenProps {
  title: string;
  /** Controls at the end of the header. */
  headerActions?: ReactNode;
  /** Content that is pinned to the bottom, above the keyboard. For stack screens only. */
  footer?: ReactNode;
  maxWidth?: number;
  /** A ScrollContent, a FormContent or a list. */
  children: ReactNode;
}

/** The frame of a screen. Outside the tabs, its header has a back button. */
export function Screen({
  title,
  headerActions,
  footer,
  maxWidth = READABLE_WIDTH,
  children,
}: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottomMargin = useBottomMargin();
  const isTabScreen = useContext(IsTabScreenContext);
  const safePadding = { paddingTop: useSafeAreaInsets().top, ...useSideInsets() };
  return (
    <View style={[styles.screen, safePadding]}>
      <View style={[styles.column, { maxWidth }]}>
        <View style={styles.header}>
          {!isTabScreen && (
            <IconButton icon={ChevronLeft} label={t('common.back')} onPress={navigateBack} />
          )}
          <Text role="heading" variant="screenTitle" style={styles.title}>
            {title}
          </Text>
          {headerActions}
        </View>
        {children}
        {footer !== undefined && (
          <KeyboardStickyView offset={{ opened: bottomMargin - SPACING.md }}>
            <View style={[styles.footer, { paddingBottom: bottomMargin }]}>{footer}</View>
          </KeyboardStickyView>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%' },
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screen,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
}));
