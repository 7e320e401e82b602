import { createFakeBackupTarget } from '../../../dev/fakes/FakeBackupTarget';
import { createFakeRecoveryStore } from '../../../dev/fakes/FakeRecoveryStore';
import { createSeededKeyValueStore } from '../../../dev/fakes/createSeededKeyValueStore';
import { createFormatters } from '../../i18n/createFormatters';
import { i18n } from '../../i18n/i18n';
import { openStores } from '../../storage/openStores';
import { createBackupController } from '../createBackupController';

const locale = { t: i18n.t, formatters: createFormatters('en-US', false) };

export function listIds(entries) {
  return entries.map(({ id }) => id);
}

/** Opens the stores and the controller as a launch does. Pass an earlier result to restart. */
export async function launchController({ keyValueStore, recoveryStore, target }) {
  const stores = await openStores(keyValueStore);
  const controller = createBackupController({ keyValueStore, recoveryStore }, stores);
  await Promise.allSettled([controller.checkStorage()]);
  const request = { id: 'target', target, locale, isReplacementConfirmed: false };
  return {
    ...stores,
    keyValueStore,
    recoveryStore,
    target,
    controller,
    writeBackup: (overrides = {}) => controller.writeBackup(() => ({ ...request, ...overrides })),
    listRecoverableIds: () => listIds(controller.statusStore.getState().recoverableEntries),
    listRestorableIds: async () => listIds((await controller.readBackup(target)).rows.entries),
  };
}

export function setUpController(entries, target = createFakeBackupTarget()) {
  const keyValueStore = createSeededKeyValueStore(entries);
  return launchController({ keyValueStore, recoveryStore: createFakeRecoveryStore(), target });
}
