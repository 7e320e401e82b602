import { buildEntries, buildEntry, parseLocalTime } from '../../../test/buildEntry';
import { launchController, listIds, setUpController } from './setUpController';

const MARCH_KEY = 'entries/2026-03';
const februaryEntries = buildEntries({ count: 2, lastStartAt: parseLocalTime('2026-02-10T08:00') });
const marchEntries = buildEntries({ count: 3 });

async function setUpSnapshot() {
  const app = await setUpController([...februaryEntries, ...marchEntries]);
  await app.controller.refreshSnapshot();
  await app.writeBackup();
  return app;
}

async function launchWithDamage(damageValues) {
  const app = await setUpSnapshot();
  damageValues(app.keyValueStore.values);
  return launchController(app);
}

it('rewrites only the month that changed', async () => {
  const app = await setUpSnapshot();
  const writeMonth = jest.spyOn(app.recoveryStore, 'writeMonth');
  await app.entryStore.saveEntry({ ...marchEntries[0], note: 'edited' });

  await app.controller.refreshSnapshot();

  expect(writeMonth.mock.calls).toEqual([['2026-03', expect.stringContaining('edited')]]);
});

it('reads no month and writes no key at the launch of an intact log', async () => {
  const app = await setUpSnapshot();
  const readMonth = jest.spyOn(app.recoveryStore, 'readMonth');
  const writeCount = app.keyValueStore.writtenKeys.length;

  await launchController(app);

  expect(readMonth).not.toHaveBeenCalled();
  expect(app.keyValueStore.writtenKeys).toHaveLength(writeCount);
});

it('does not offer entries that the user deleted after the last snapshot', async () => {
  const app = await setUpSnapshot();

  await app.entryStore.deleteEntries(listIds(marchEntries));

  expect((await launchController(app)).listRecoverableIds()).toEqual([]);
});

it('deletes the snapshot of an emptied month', async () => {
  const app = await setUpSnapshot();
  await app.entryStore.deleteEntries(listIds(marchEntries));

  await app.controller.refreshSnapshot();

  expect(await app.recoveryStore.listMonths()).toEqual(['2026-02']);
});

describe.each([
  ['a lost partition', (values) => values.delete(MARCH_KEY), marchEntries],
  ['an unreadable partition', (values) => values.set(MARCH_KEY, '[{'), marchEntries],
  ['the loss of all keys', (values) => values.clear(), [...februaryEntries, ...marchEntries]],
])('after %s', (_description, damageValues, lostEntries) => {
  it('offers the lost entries', async () => {
    const app = await launchWithDamage(damageValues);

    expect(app.listRecoverableIds()).toEqual(listIds(lostEntries));
  });

  it('still offers them after a save to the same month and a restart', async () => {
    const app = await launchWithDamage(damageValues);

    await app.entryStore.saveEntry(buildEntry());
    await app.controller.refreshSnapshot();

    expect((await launchController(app)).listRecoverableIds()).toEqual(listIds(lostEntries));
  });

  it('pauses backups', async () => {
    const app = await launchWithDamage(damageValues);

    expect(await app.writeBackup({ isReplacementConfirmed: true })).toEqual({ status: 'paused' });
  });

  it('resumes backups once acknowledged, but does not drop the lost entries unasked', async () => {
    const app = await launchWithDamage(damageValues);

    await app.controller.acknowledgeDamage();

    const outcome = await (await launchController(app)).writeBackup();
    expect(outcome).toEqual({ status: 'conflict', missingCount: lostEntries.length });
  });
});

it('offers a lost month when the launch check failed and a save then recreated it', async () => {
  const intactApp = await setUpSnapshot();
  intactApp.keyValueStore.values.delete(MARCH_KEY);
  intactApp.keyValueStore.shouldFailWrite = (key) => key === 'backup';
  const app = await launchController(intactApp);
  app.keyValueStore.shouldFailWrite = () => false;

  await app.entryStore.saveEntry(buildEntry());
  await app.controller.refreshSnapshot();

  expect(app.listRecoverableIds()).toEqual(listIds(marchEntries));
});

it('does not discard a snapshot month that could not be offered before the acknowledgement', async () => {
  const intactApp = await setUpSnapshot();
  intactApp.keyValueStore.values.set(MARCH_KEY, '[{');
  jest.spyOn(intactApp.recoveryStore, 'readMonth').mockRejectedValueOnce(new Error('I/O error'));
  const app = await launchController(intactApp);

  await app.controller.acknowledgeDamage();

  expect(app.listRecoverableIds()).toEqual(listIds(marchEntries));
});

it('reports a month again that was readable after its acknowledgement', async () => {
  const app = await launchWithDamage((values) => values.set(MARCH_KEY, '[{'));
  await app.controller.acknowledgeDamage();
  app.keyValueStore.values.set(MARCH_KEY, '[]');
  await launchController(app);

  app.keyValueStore.values.set(MARCH_KEY, '[{');

  expect(await (await launchController(app)).writeBackup()).toEqual({ status: 'paused' });
});

it('completes a snapshot on the run after a failed write', async () => {
  const app = await setUpController([...februaryEntries, ...marchEntries]);
  jest.spyOn(app.recoveryStore, 'writeMonth').mockRejectedValueOnce(new Error('Disk full'));
  await expect(app.controller.refreshSnapshot()).rejects.toThrow('Disk full');

  await app.controller.refreshSnapshot();

  expect(await app.recoveryStore.listMonths()).toEqual(['2026-02', '2026-03']);
});
