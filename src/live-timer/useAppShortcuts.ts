import { useCallback, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { openNewEntryEditor } from '../entry-list/editorRoutes';
import type { ShortcutPress } from '../services/AppShortcuts';
import { useServices } from '../services/useServices';
import { useStores } from '../storage/useStores';
import { startTimer } from '../timer/sessionActions';
import { useAsyncAction } from '../ui/useAsyncAction';
import { useReconciliation } from '../utils/useReconciliation';

/** Registers the shortcuts of the app's icon and handles their presses. */
export function useAppShortcuts(): void {
  const { t } = useTranslation();
  const { appShortcuts } = useServices();
  const stores = useStores();
  const startSession = useAsyncAction(startTimer);

  const registerShortcuts = useCallback(
    () =>
      appShortcuts.registerShortcuts({
        startTimer: t('liveTimer.startShortcut'),
        addEntry: t('entry.add'),
      }),
    [appShortcuts, t],
  );
  useReconciliation('the app shortcuts', registerShortcuts);

  const handlePress = useEffectEvent(({ id, pressedAt }: ShortcutPress) => {
    if (id === 'startTimer') {
      startSession(stores, pressedAt);
    } else {
      openNewEntryEditor();
    }
  });

  useEffect(() => appShortcuts.addPressListener((press) => handlePress(press)), [appShortcuts]);
}
