import { randomUUID } from 'expo-crypto';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SHAPES, type Shape } from '../entries/entry';
import { createEntryDraft } from '../entries/revisions';
import { openEntryEditor } from '../entry-list/editorRoutes';
import { getShapeLabel } from '../entry-list/entryLabels';
import { useCaptureLocation } from '../location/useCaptureLocation';
import { Sticker } from '../stickers/Sticker';
import { useStores } from '../storage/useStores';
import { playHapticFeedback } from '../timer/sessionActions';
import { SectionLabel } from '../ui/SectionLabel';
import { Text } from '../ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { useAsyncAction } from '../ui/useAsyncAction';
import { usePresentUndoToast } from '../ui/usePresentUndoToast';

const STICKER_SIZE = 40;
const DOUBLE_TAP_INTERVAL_MS = 600;

function useQuickLog(): (shape: Shape) => Promise<void> {
  const { t } = useTranslation();
  const { entryStore } = useStores();
  const captureLocation = useCaptureLocation();
  const presentUndoToast = usePresentUndoToast();
  const lastLoggedAt = useRef(0);

  return useAsyncAction(async (shape: Shape) => {
    const now = Date.now();
    if (Math.abs(now - lastLoggedAt.current) < DOUBLE_TAP_INTERVAL_MS) {
      return;
    }
    const id = randomUUID();
    await entryStore.saveEntry({ ...createEntryDraft(id, now, null), shape });
    lastLoggedAt.current = now;
    playHapticFeedback();
    captureLocation(id);
    presentUndoToast(
      {
        message: t('home.quickLog.done'),
        actions: [{ label: t('home.quickLog.addDetails'), onPress: () => openEntryEditor(id) }],
      },
      () => entryStore.deleteEntries([id]),
    );
  }, t('editor.saveFailed'));
}

/** The seven shapes. A press saves an entry for now with that shape. */
export function QuickLogRow(): ReactNode {
  const { t } = useTranslation();
  const logShape = useQuickLog();
  return (
    <View style={styles.section}>
      <SectionLabel>{t('home.quickLog.label')}</SectionLabel>
      <View style={styles.row}>
        {SHAPES.map((shape) => (
          <Touchable
            key={shape}
            role="button"
            aria-label={t('home.quickLog.action', { shape: getShapeLabel(shape, t) })}
            onPress={() => logShape(shape)}
            style={styles.button}
          >
            <Sticker shape={shape} color={null} size={STICKER_SIZE} />
            <Text variant="small" color="secondaryText">
              {shape}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  // At 320 wide, the seven touch targets extend equally into both margins.
  row: { flexDirection: 'row', justifyContent: 'center' },
  button: { flexGrow: 1, minWidth: MIN_TOUCH_SIZE, alignItems: 'center' },
});
