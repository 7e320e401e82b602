import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ServerCredentials } from '../services/RemoteConnector';
import { logError } from '../utils/logError';
import { parseServerForm } from './parseServerForm';
import { getSyncErrorCode, type SyncErrorCode } from './syncErrors';
import { useServerAccount, useSyncEngine } from './useSyncEngine';

type FieldName = keyof ServerCredentials;
type ErrorMessages = Partial<Record<FieldName | 'form', string>>;

/** The field beside which a connection error appears. Other errors appear above the button. */
const FIELDS_BY_ERROR_CODE: Partial<Record<SyncErrorCode, FieldName>> = {
  wrongPassword: 'password',
  unreachable: 'address',
  notFound: 'address',
  notWebDav: 'address',
  redirected: 'address',
};

export interface ServerForm {
  values: ServerCredentials;
  errorMessages: ErrorMessages;
  hasChanges: boolean;
  isConnecting: boolean;
  setValue: (field: FieldName, value: string) => void;
  /** Resolves to whether the connection test passed and the account was saved. */
  submitForm: () => Promise<boolean>;
}

export function useServerForm(): ServerForm {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const account = useServerAccount();
  const [changes, setChanges] = useState<Partial<ServerCredentials>>({});
  const [errorMessages, setErrorMessages] = useState<ErrorMessages>({});
  const [isConnecting, setIsConnecting] = useState(false);
  const values = { address: '', userName: '', password: '', ...account, ...changes };
  const cancelController = useRef<AbortController>(null);

  // A user who leaves during the connection test must not be connected afterwards.
  useEffect(() => () => cancelController.current?.abort(), []);

  function setValue(field: FieldName, value: string): void {
    setChanges((previous) => ({ ...previous, [field]: value }));
    setErrorMessages((previous) => ({ ...previous, [field]: undefined, form: undefined }));
  }

  async function submitForm(): Promise<boolean> {
    const { credentials, errors } = parseServerForm(values);
    setErrorMessages({
      address: errors.address && t(`sync.server.errors.${errors.address}`),
      userName: errors.userName && t(`sync.server.errors.${errors.userName}`),
      password: errors.password && t(`sync.server.errors.${errors.password}`),
    });
    if (credentials === null) {
      return false;
    }
    setIsConnecting(true);
    cancelController.current = new AbortController();
    try {
      await engine.connectAccount(credentials, cancelController.current.signal);
      return true;
    } catch (error) {
      logError('Connecting to the server failed', error);
      const code = getSyncErrorCode(error);
      setErrorMessages({ [FIELDS_BY_ERROR_CODE[code] ?? 'form']: t(`sync.errors.${code}`) });
      return false;
    } finally {
      setIsConnecting(false);
    }
  }

  const hasChanges = Object.values(changes).some((value) => value !== '');
  return { values, errorMessages, hasChanges, isConnecting, setValue, submitForm };
}
