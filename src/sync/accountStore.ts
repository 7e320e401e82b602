import {
  RemoteError,
  type RemoteConnection,
  type ServerAccount,
  type ServerCredentials,
} from '../services/RemoteConnector';
import type { Services } from '../services/Services';
import { createPersistedStore, type LoadableStore } from '../storage/persistedStore';
import { createTaskQueue } from '../utils/createTaskQueue';

export const ACCOUNT_KEY = 'sync/account';
export const CREDENTIALS_KEY = 'serverCredentials';

interface AccountState {
  account: ServerAccount | null;
  /** True on a phone restored from another phone's backup, which has the account but no keychain. */
  isPasswordMissing: boolean;
}

const NO_ACCOUNT: AccountState = { account: null, isPasswordMissing: false };

export interface AccountStore extends LoadableStore<AccountState> {
  /** Detects a missing password, and deletes one that a previous installation left behind. */
  checkCredentials(): Promise<void>;
  saveAccount(credentials: ServerCredentials): Promise<void>;
  removeAccount(): Promise<void>;
  openConnection(account: ServerAccount): Promise<RemoteConnection>;
}

export type AccountServices = Pick<Services, 'keyValueStore' | 'secureStore' | 'remoteConnector'>;

export function getAccountId({ address, userName }: ServerAccount): string {
  return `${address}#${userName}`;
}

export function createAccountStore({
  keyValueStore,
  secureStore,
  remoteConnector,
}: AccountServices): AccountStore {
  const { updateState, ...store } = createPersistedStore(
    keyValueStore,
    createTaskQueue(),
    ACCOUNT_KEY,
    NO_ACCOUNT,
  );

  /** The secure value names its account, so that a password is never sent to another server. */
  async function readCredentials(account: ServerAccount): Promise<ServerCredentials | null> {
    const value = await secureStore.getItem(CREDENTIALS_KEY);
    const credentials: ServerCredentials | null = value === null ? null : JSON.parse(value);
    return credentials && getAccountId(credentials) === getAccountId(account) ? credentials : null;
  }

  return {
    ...store,

    async checkCredentials() {
      const { account, isPasswordMissing: wasPasswordMissing } = store.getState();
      if (account === null) {
        await secureStore.removeItem(CREDENTIALS_KEY);
        return;
      }
      const isPasswordMissing = (await readCredentials(account)) === null;
      if (isPasswordMissing !== wasPasswordMissing) {
        await updateState(() => ({ account, isPasswordMissing }));
      }
    },

    async saveAccount({ address, userName, password }) {
      await secureStore.setItem(CREDENTIALS_KEY, JSON.stringify({ address, userName, password }));
      await updateState(() => ({ account: { address, userName }, isPasswordMissing: false }));
    },

    async removeAccount() {
      await secureStore.removeItem(CREDENTIALS_KEY);
      await updateState(() => NO_ACCOUNT);
    },

    async openConnection(account) {
      const credentials = await readCredentials(account);
      if (credentials === null) {
        throw new RemoteError(
          'passwordMissing',
          'The secure store has no password for the account',
        );
      }
      return remoteConnector.createConnection(credentials);
    },
  };
}
