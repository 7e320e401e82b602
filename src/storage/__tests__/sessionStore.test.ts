import { InMemoryKeyValueStore } from '../../../dev/fakes/InMemoryKeyValueStore';
import { openStores } from '../openStores';

async function startFirstSession() {
  const { sessionStore } = await openStores(new InMemoryKeyValueStore());
  await sessionStore.startSession('first', 1000);
  return sessionStore;
}

it('ignores startSession while a session exists', async () => {
  const sessionStore = await startFirstSession();

  await sessionStore.startSession('second', 2000);

  expect(sessionStore.getState().session).toMatchObject({ id: 'first', startAt: 1000 });
});

it('keeps the first endAt when endSession is repeated', async () => {
  const sessionStore = await startFirstSession();

  await sessionStore.endSession('first', 2000);
  await sessionStore.endSession('first', 3000);

  expect(sessionStore.getState().session.endAt).toBe(2000);
});

it('ignores clearSession with another id', async () => {
  const sessionStore = await startFirstSession();

  await sessionStore.clearSession('second');

  expect(sessionStore.getState().session.id).toBe('first');
});
