import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { buildEntry, TEST_NOW } from '../../../test/buildEntry';
import {
  createSeededServices,
  readStoredEntries,
  renderApp,
  restartApp,
} from '../../../test/renderApp';
import { buildSession, pressLiveTimerAction, pressShortcut } from '../../../test/systemActions';
import {
  advanceClock,
  enterText,
  flushUpdates,
  pressButton,
  pressControl,
  setAppState,
  suspendApp,
} from '../../../test/userActions';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../utils/timeUnits';

const settings = { appLockOn: true };
const SWITCH_NAME = /^App lock/;

function queryLockScreen() {
  return screen.queryByRole('heading', { name: 'Privy is locked' });
}

function setPromptResult({ deviceLock }, promptResult) {
  deviceLock.store.setState({ promptResult });
}

/** Launches with the lock on and cancels the first prompt. */
async function renderLockedApp({ url = '/', ...seed } = {}) {
  const services = createSeededServices({ settings, ...seed });
  setPromptResult(services, 'cancelled');
  return renderApp({ services, url });
}

/** Authenticates once. Later prompts are cancelled. */
async function unlockApp(services) {
  setPromptResult(services, 'authenticated');
  await pressButton('Unlock');
  setPromptResult(services, 'cancelled');
}

describe('locking', () => {
  it('prompts once at launch and opens after authentication', async () => {
    const { deviceLock } = await renderApp({ settings });

    expect(deviceLock.store.getState().promptCount).toBe(1);
    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  it('locks after 60 seconds in the background and not after 59', async () => {
    await unlockApp(await renderLockedApp());

    await suspendApp(59 * SECOND_MS);
    expect(queryLockScreen()).toBeNull();
    await suspendApp(60 * SECOND_MS);

    expect(queryLockScreen()).toBeOnTheScreen();
  });

  it('does not prompt again after the "inactive" state that a prompt causes', async () => {
    const { deviceLock } = await renderLockedApp();

    await setAppState('inactive');
    jest.setSystemTime(TEST_NOW + 2 * MINUTE_MS);
    await setAppState('active');

    expect(deviceLock.store.getState().promptCount).toBe(1);
  });

  it('hides the content in the background', async () => {
    await renderApp({ settings });

    await setAppState('background');

    expect(screen.getByText('No entries yet', { includeHiddenElements: true })).not.toBeVisible();
  });

  it('keeps a draft', async () => {
    const services = await renderLockedApp();
    await unlockApp(services);
    await pressButton('Add entry');
    await enterText('Note', 'After coffee');

    await suspendApp(HOUR_MS);
    await unlockApp(services);
    await pressButton('Save');

    expect(await readStoredEntries(services)).toMatchObject([{ note: 'After coffee' }]);
  });
});

describe('while locked', () => {
  const entry = buildEntry({ note: 'Private note' });

  it('exposes only the lock screen to a screen reader', async () => {
    await renderLockedApp({ entries: [entry] });

    expect(screen.getByRole('button')).toHaveAccessibleName('Unlock');
    expect(screen.getAllByText(/./).map(({ props }) => props.children)).toEqual([
      'Privy is locked',
      'Use your face, your fingerprint or your phone’s passcode to open it.',
      'Unlock',
    ]);
  });

  it('covers the screen of a deep link that launches the app', async () => {
    const services = await renderLockedApp({ entries: [entry], url: `/entry/${entry.id}` });
    expect(screen.queryByDisplayValue('Private note')).toBeNull();

    await unlockApp(services);

    expect(screen.getByDisplayValue('Private note')).toBeOnTheScreen();
  });

  it('covers the screen of a deep link that arrives later', async () => {
    await renderLockedApp({ entries: [entry] });

    act(() => router.navigate(`/entry/${entry.id}`));
    await flushUpdates();

    const note = screen.getByDisplayValue('Private note', { includeHiddenElements: true });
    expect(note).not.toBeVisible();
    expect(screen.getByRole('button')).toHaveAccessibleName('Unlock');
  });

  it('keeps the time of a Start shortcut and shows the Timer after unlocking', async () => {
    const services = await renderLockedApp();

    await pressShortcut(services, 'startTimer');
    await advanceClock(7 * SECOND_MS);
    expect(screen.getByRole('button')).toHaveAccessibleName('Unlock');
    await unlockApp(services);

    expect(screen.getByText('0:07')).toBeOnTheScreen();
  });

  it('keeps the time of a Done and shows the Editor after unlocking', async () => {
    const services = await renderLockedApp({ session: buildSession() });

    await pressLiveTimerAction(services, 'done');
    await advanceClock(7 * SECOND_MS);
    expect(screen.getByRole('button')).toHaveAccessibleName('Unlock');
    await unlockApp(services);

    expect(screen.getByText('1:30')).toBeOnTheScreen();
  });

  it('defers the confirmation of a Discard, and asks only once', async () => {
    const services = await renderLockedApp({ session: buildSession() });

    await pressLiveTimerAction(services, 'discard');
    expect(screen.queryByText('Discard this timer?', { includeHiddenElements: true })).toBeNull();
    await unlockApp(services);
    await pressButton('Keep timing');
    await suspendApp(MINUTE_MS);
    await unlockApp(services);

    expect(screen.queryByText('Discard this timer?')).toBeNull();
  });

  it('defers the 4-hour prompt', async () => {
    const title = 'Your timer is still running';
    const session = buildSession({ startAt: TEST_NOW - 5 * HOUR_MS });
    const services = await renderLockedApp({ session });

    await advanceClock(SECOND_MS);
    expect(screen.queryByText(title, { includeHiddenElements: true })).toBeNull();
    await unlockApp(services);
    await advanceClock(SECOND_MS);

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  it('unlocks once the device has no passcode', async () => {
    const { deviceLock } = await renderLockedApp();
    deviceLock.store.setState({ hasPasscode: false });

    await pressButton('Unlock');

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  it('reports a rejected prompt and accepts a retry', async () => {
    const services = await renderLockedApp();
    jest.spyOn(services.deviceLock, 'authenticateUser').mockRejectedValueOnce(new Error('Busy'));

    await pressButton('Unlock');
    expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t confirm it’s you. Try again.');
    await unlockApp(services);

    expect(queryLockScreen()).toBeNull();
  });
});

describe('the setting', () => {
  it('protects the screen at once and locks the next launch', async () => {
    const services = await renderApp({ url: '/settings' });
    const { store } = services.deviceLock;
    expect(store.getState()).toMatchObject({ promptCount: 0, isScreenProtected: false });

    await pressControl('switch', SWITCH_NAME);
    expect(store.getState()).toMatchObject({ promptCount: 1, isScreenProtected: true });
    setPromptResult(services, 'cancelled');
    await restartApp(services);

    expect(queryLockScreen()).toBeOnTheScreen();
  });

  it('turns off only after authentication', async () => {
    const services = await renderApp({ url: '/settings', settings });

    setPromptResult(services, 'failed');
    await pressControl('switch', SWITCH_NAME);
    expect(screen.getByRole('switch', { name: SWITCH_NAME })).toBeChecked();
    setPromptResult(services, 'authenticated');
    await pressControl('switch', SWITCH_NAME);

    expect(screen.getByRole('switch', { name: SWITCH_NAME })).not.toBeChecked();
    expect(services.deviceLock.store.getState().isScreenProtected).toBe(false);
  });

  it('turns off but not on without a passcode', async () => {
    const services = createSeededServices({ settings });
    services.deviceLock.store.setState({ hasPasscode: false });
    await renderApp({ url: '/settings', services });

    await pressControl('switch', 'App lock, Needs a passcode on your phone');
    await pressControl('switch', SWITCH_NAME);

    expect(screen.getByRole('switch', { name: SWITCH_NAME })).not.toBeChecked();
    expect(screen.getByText('Set a passcode in your phone’s settings first.')).toBeOnTheScreen();
  });
});
