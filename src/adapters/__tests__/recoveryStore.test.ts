import { File, Paths } from 'expo-file-system';
import { createFakeRecoveryStore } from '../../../dev/fakes/FakeRecoveryStore';
import { createRecoveryStore } from '../recoveryStore';

afterEach(async () => {
  jest.restoreAllMocks();
  await createRecoveryStore().deleteSnapshot();
});

describe.each([
  ['adapter', createRecoveryStore],
  ['fake', createFakeRecoveryStore],
])('RecoveryStore contract: %s', (_name, createStore) => {
  it('lists no month before the first write', async () => {
    expect(await createStore().listMonths()).toEqual([]);
  });

  it('replaces the text of a month', async () => {
    const store = createStore();
    await store.writeMonth('2026-03', 'a longer first text');

    await store.writeMonth('2026-03', 'größe 便');

    expect(await store.readMonth('2026-03')).toBe('größe 便');
    expect(await store.listMonths()).toEqual(['2026-03']);
  });

  it('rejects a read of a month that is not stored', async () => {
    await expect(createStore().readMonth('2026-03')).rejects.toThrow();
  });

  it('deletes one month', async () => {
    const store = createStore();
    await store.writeMonth('2026-02', 'february');
    await store.writeMonth('2026-03', 'march');

    await store.deleteMonth('2026-02');

    expect(await store.listMonths()).toEqual(['2026-03']);
  });

  it('deletes the whole snapshot', async () => {
    const store = createStore();
    await store.writeMonth('2026-03', 'march');

    await store.deleteSnapshot();

    expect(await store.listMonths()).toEqual([]);
  });
});

it('writes to the documents directory', async () => {
  await createRecoveryStore().writeMonth('2026-03', 'march');

  expect(new File(Paths.document, 'Recovery', '2026-03.json').textSync()).toBe('march');
});

it('keeps the previous text when a write stops halfway', async () => {
  const store = createRecoveryStore();
  await store.writeMonth('2026-03', 'previous');
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementation(function (text) {
    write.call(this, text.slice(0, 2));
    throw new Error('No space left on device');
  });

  await expect(store.writeMonth('2026-03', 'current')).rejects.toThrow('No space');

  expect(await store.readMonth('2026-03')).toBe('previous');
  expect(await store.listMonths()).toEqual(['2026-03']);
});
