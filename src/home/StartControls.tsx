import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openNewEntryEditor } from '../entry-list/editorRoutes';
import { useActiveSession, useStores } from '../storage/useStores';
import { ElapsedTime } from '../timer/ElapsedTime';
import { startTimer } from '../timer/sessionActions';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme';
import { RADII, SPACING } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { useAsyncAction } from '../ui/useAsyncAction';

const CONTROL_HEIGHT = 60;

/** Start, which leads back to the Timer while a session runs, and "+". */
export function StartControls(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const stores = useStores();
  const session = useActiveSession();
  const isRunning = session?.endAt === null;
  const label = t(isRunning ? 'home.backToTimer' : 'home.start');
  const handleStart = useAsyncAction(() => startTimer(stores, Date.now()));
  return (
    <View style={styles.row}>
      <Touchable role="button" aria-label={label} onPress={handleStart} style={styles.startButton}>
        <Icon icon={isRunning ? Timer : Play} color="onPrimary" size={22} />
        <Text
          variant={isRunning ? 'cardTitle' : 'screenTitle'}
          color="onPrimary"
          style={styles.label}
        >
          {label}
        </Text>
        {isRunning && <ElapsedTime startAt={session.startAt} color="onPrimary" />}
      </Touchable>
      <IconButton
        icon={Plus}
        color="accentText"
        size={CONTROL_HEIGHT}
        label={t('entry.add')}
        onPress={openNewEntryEditor}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  startButton: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.sheet,
    backgroundColor: colors.primary,
    boxShadow: `0 8px 20px ${colors.floatingShadow}`,
  },
  label: { flexShrink: 1 },
}));
