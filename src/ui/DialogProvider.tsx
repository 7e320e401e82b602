import { createContext, useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRequiredContext } from '../utils/useRequiredContext';
import { DialogSheet, type DialogOptions } from './DialogSheet';

/** Resolves to the id of the chosen action, or to null when the user cancels or `signal` aborts. */
export type ShowDialog = <ActionId extends string>(
  options: DialogOptions<ActionId>,
  signal?: AbortSignal,
) => Promise<ActionId | null>;

interface DialogRequest {
  options: DialogOptions;
  resolve(actionId: string | null): void;
}

const DialogContext = createContext<ShowDialog | null>(null);

export function useShowDialog(): ShowDialog {
  return useRequiredContext(DialogContext, 'DialogContext');
}

/** Shows one dialog at a time above `children`, in the order of the requests. */
export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [requests, setRequests] = useState<DialogRequest[]>([]);
  const [request] = requests;

  const showDialog = useCallback<ShowDialog>(
    (options, signal) =>
      new Promise((resolve) => {
        const newRequest = { options, resolve } as DialogRequest;
        setRequests((queued) => [...queued, newRequest]);
        signal?.addEventListener('abort', () => {
          setRequests((queued) => queued.filter((other) => other !== newRequest));
          resolve(null);
        });
      }),
    [],
  );

  const closeDialog = useCallback(
    (actionId: string | null) => {
      setRequests((queued) => queued.filter((other) => other !== request));
      request?.resolve(actionId);
    },
    [request],
  );

  return (
    <DialogContext value={showDialog}>
      <View aria-hidden={request !== undefined} collapsable={false} style={styles.content}>
        {children}
      </View>
      {request && <DialogSheet {...request.options} onClose={closeDialog} />}
    </DialogContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
