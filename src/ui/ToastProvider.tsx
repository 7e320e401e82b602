import { createContext, useCallback, useState, type ReactNode } from 'react';
import { useRequiredContext } from '../utils/useRequiredContext';
import { Toast, type ToastOptions } from './Toast';

/** Replaces the current toast. Null only hides it. */
export type PresentToast = (options: ToastOptions | null) => void;

const ToastContext = createContext<PresentToast | null>(null);

export function usePresentToast(): PresentToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}

/** Shows the most recent toast above `children`. */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<{ key: number; options: ToastOptions } | null>(null);
  const hideToast = useCallback(() => setToast(null), []);
  const presentToast = useCallback<PresentToast>(
    (options) => setToast((previous) => options && { key: (previous?.key ?? 0) + 1, options }),
    [],
  );

  return (
    <ToastContext value={presentToast}>
      {children}
      {toast && <Toast key={toast.key} {...toast.options} onHide={hideToast} />}
    </ToastContext>
  );
}
