import { screen } from '@testing-library/react-native';
import { buildEntry } from '../../../test/buildEntry';
import { renderApp } from '../../../test/renderApp';
import { advanceClock, pressButton, pressControl, suspendApp } from '../../../test/userActions';
import { MINUTE_MS } from '../../utils/timeUnits';
import { HEALTH_WRITE_DELAY_MS } from '../healthMirror';

const DENIAL_NOTE = 'Nothing is written to Health';

async function turnHealthOn(promptResult) {
  const entries = [buildEntry({ shape: 4, bloating: 'some' })];
  const { store } = (await renderApp({ url: '/settings', entries })).healthStore;
  store.setState({ promptResult });
  await pressControl('switch', /^Write to Apple Health, Only the bloating/);
  return store;
}

async function listWrittenLevels(store) {
  await advanceClock(HEALTH_WRITE_DELAY_MS);
  return store.getState().samples.map(({ bloating }) => bloating);
}

it('follows an edit and a deletion in the Editor', async () => {
  const store = await turnHealthOn('granted');
  expect(await listWrittenLevels(store)).toEqual(['some']);

  await pressControl('tab', 'Home');
  await pressButton(/^8:00.*Smooth log/);
  await pressControl('radio', 'Bloating: A lot');
  await pressButton('Save');
  expect(await listWrittenLevels(store)).toEqual(['a lot']);
  await pressButton(/^8:00.*Smooth log/);
  await pressButton('Delete entry');
  await pressButton('Delete');

  expect(await listWrittenLevels(store)).toEqual([]);
});

it('writes nothing and shows a note until denied access is granted', async () => {
  const store = await turnHealthOn('denied');
  expect(await listWrittenLevels(store)).toEqual([]);
  expect(screen.getByText(DENIAL_NOTE)).toBeOnTheScreen();

  store.setState({ access: 'granted' });
  await suspendApp(MINUTE_MS);

  expect(await listWrittenLevels(store)).toEqual(['some']);
  expect(screen.queryByText(DENIAL_NOTE)).toBeNull();
});
