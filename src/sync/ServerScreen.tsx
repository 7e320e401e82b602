import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { ServerAccountScreen } from './ServerAccountScreen';
import { ServerFormScreen } from './ServerFormScreen';
import { useSyncEngine } from './useSyncEngine';

/** Shows the saved account, or the form when there is none or its password does not work. */
export function ServerScreen({ shouldTurnSyncOn }: { shouldTurnSyncOn: boolean }): ReactNode {
  const { accountStore, statusStore } = useSyncEngine();
  const { account, isPasswordMissing } = useStore(accountStore);
  const [isEditing, setIsEditing] = useState(
    account === null || isPasswordMissing || statusStore.getState().errorCode === 'wrongPassword',
  );

  if (isEditing || account === null) {
    return <ServerFormScreen shouldTurnSyncOn={shouldTurnSyncOn} />;
  }
  return <ServerAccountScreen account={account} onEdit={() => setIsEditing(true)} />;
}
