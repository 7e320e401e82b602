import AsyncStorage from '@react-native-async-storage/async-storage';
import { addListener, setItems } from 'expo-quick-actions';
import { Platform } from 'react-native';
import { TEST_NOW } from '../../../test/buildEntry';
import { logError } from '../../utils/logError';
import { createAppShortcuts } from '../appShortcuts';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-quick-actions', () => ({ addListener: jest.fn(), setItems: jest.fn() }));

async function registerItems() {
  await createAppShortcuts().registerShortcuts({
    startTimer: 'Start timer',
    addEntry: 'Add entry',
  });
  return setItems.mock.lastCall[0];
}

/** Launches with `launchAction` and returns the presses that a listener gets from 3 seconds later. */
async function collectPresses(launchAction = undefined) {
  jest.requireMock('expo-quick-actions').initial = launchAction;
  const appShortcuts = createAppShortcuts();
  await jest.advanceTimersByTimeAsync(3000);
  const presses = [];
  appShortcuts.addPressListener((press) => presses.push(press));
  return presses;
}

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_NOW });
  jest.requireMock('expo-quick-actions').initial = undefined;
});

it('registers both shortcuts with the icons of the platform', async () => {
  const [startIcon, addIcon] = Platform.select({
    ios: ['symbol:play.fill', 'symbol:plus'],
    android: ['shortcut_start_timer', 'shortcut_add_entry'],
  });

  expect(await registerItems()).toMatchObject([
    { id: 'startTimer', title: 'Start timer', icon: startIcon },
    { id: 'addEntry', title: 'Add entry', icon: addIcon },
  ]);
});

it('delivers the launch press with the time of the launch', async () => {
  const [startItem] = await registerItems();

  expect(await collectPresses(startItem)).toEqual([{ id: 'startTimer', pressedAt: TEST_NOW }]);
});

it('ignores a launch action that the system repeats', async () => {
  const [startItem] = await registerItems();
  await collectPresses(startItem);

  expect(await collectPresses(startItem)).toEqual([]);
});

it('delivers the same shortcut at two consecutive launches', async () => {
  await collectPresses((await registerItems())[0]);

  expect(await collectPresses((await registerItems())[0])).toHaveLength(1);
});

it('delivers the known shortcuts of a running app', async () => {
  const presses = await collectPresses();

  ['addEntry', 'unknown'].forEach((id) => addListener.mock.lastCall[0]({ id }));

  expect(presses).toEqual([{ id: 'addEntry', pressedAt: Date.now() }]);
});

it('logs a storage failure and delivers no launch press', async () => {
  const [startItem] = await registerItems();
  const error = new Error('Database locked');
  AsyncStorage.getItem.mockRejectedValueOnce(error);

  expect(await collectPresses(startItem)).toEqual([]);

  expect(logError).toHaveBeenCalledWith('Reading the launch shortcut failed', error);
});
