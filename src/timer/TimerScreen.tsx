import { useFocusEffect } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useCallback, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { ActiveSession } from '../entries/activeSession';
import { useFormatters } from '../i18n/useFormatters';
import { Landscape } from '../scene/Landscape';
import { SkyStatusBar } from '../scene/SkyStatusBar';
import { useSky } from '../scene/useSky';
import { useActiveSession, useStores } from '../storage/useStores';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { useBottomMargin } from '../ui/layout';
import { navigateBack } from '../ui/navigateBack';
import { SectionLabel } from '../ui/SectionLabel';
import { SPOT_ASPECT_RATIO, SpotIllustration } from '../ui/SpotIllustration';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme';
import { usePresentToast } from '../ui/ToastProvider';
import { RADII, SPACING } from '../ui/tokens';
import { useAsyncAction } from '../ui/useAsyncAction';
import { ElapsedTime } from './ElapsedTime';
import { finishTimer } from './sessionActions';
import { useConfirmedDiscard } from './useConfirmedDiscard';

/** The height that the clock and the controls need. The illustration gets the remainder. */
const RESERVED_HEIGHT = 480;
const MAX_ILLUSTRATION_WIDTH = 200;
/** The largest scale at which 3:59:59 fits a window that is 320 wide. */
const MAX_CLOCK_FONT_SCALE = 1.2;

function TimerScene({ startAt }: { startAt: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const sky = useSky();
  const spareHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const textColor = { color: sky.text };
  return (
    <View style={styles.scene}>
      <Landscape sky={sky} />
      <SkyStatusBar sky={sky} />
      <SafeAreaView edges={['top', 'left']} style={styles.header}>
        <IconButton icon={ChevronLeft} label={t('common.back')} onPress={navigateBack} />
      </SafeAreaView>
      <View style={styles.clock}>
        <SectionLabel style={textColor}>{t('timer.running')}</SectionLabel>
        <ElapsedTime
          startAt={startAt}
          variant="hero"
          maxFontSizeMultiplier={MAX_CLOCK_FONT_SCALE}
          align="center"
          style={[styles.elapsedTime, textColor]}
        />
        <Text variant="bodyStrong" style={textColor}>
          {t('timer.startedAt', { time: formatTime(startAt) })}
        </Text>
      </View>
      {spareHeight > 0 && (
        <SpotIllustration
          name="timer"
          width={Math.min(MAX_ILLUSTRATION_WIDTH, spareHeight * SPOT_ASPECT_RATIO)}
        />
      )}
    </View>
  );
}

function TimerControls({ session }: { session: ActiveSession }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const stores = useStores();
  const paddingBottom = useBottomMargin();
  const isShortWindow = useWindowDimensions().height < RESERVED_HEIGHT;
  const discardSession = useConfirmedDiscard();
  const handleDone = useAsyncAction(() => finishTimer(stores, session.id, Date.now()));
  return (
    <View style={[styles.sheet, { paddingBottom }]}>
      <View style={[styles.controls, isShortWindow && styles.controlRow]}>
        {!isShortWindow && (
          <Text variant="caption" color="secondaryText" align="center" style={styles.hint}>
            {t('timer.hint')}
          </Text>
        )}
        <Button
          label={t('common.done')}
          icon={Check}
          onPress={handleDone}
          style={styles.doneButton}
        />
        <Button
          variant="text"
          label={t('common.discard')}
          onPress={() => discardSession(session.id)}
        />
      </View>
    </View>
  );
}

export function TimerScreen(): ReactNode {
  const styles = useStyles();
  const session = useActiveSession();
  const hasSession = session !== null;
  const presentToast = usePresentToast();

  // The previous entry's Undo would cover Done and take its press.
  useEffect(() => presentToast(null), [presentToast]);

  useFocusEffect(
    useCallback(() => {
      if (!hasSession) {
        navigateBack();
      }
    }, [hasSession]),
  );

  return (
    <ScrollView bounces={false} style={styles.screen} contentContainerStyle={styles.content}>
      {session && <TimerScene startAt={session.startAt} />}
      {session && <TimerControls session={session} />}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1 },
  scene: { flexGrow: 1, alignItems: 'center', paddingBottom: RADII.sheet + SPACING.xs },
  header: { alignSelf: 'flex-start', paddingTop: 10, paddingLeft: SPACING.screen },
  clock: {
    flexGrow: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.screen,
  },
  elapsedTime: { alignSelf: 'stretch' },
  sheet: {
    alignItems: 'center',
    marginTop: -RADII.sheet,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.screen,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
  controls: { width: '100%', maxWidth: 440, gap: SPACING.sm },
  controlRow: { flexDirection: 'row-reverse' },
  hint: { marginBottom: SPACING.sm },
  doneButton: { flexGrow: 1, minHeight: 64 },
}));
