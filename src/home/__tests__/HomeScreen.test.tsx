import { fireEvent, screen } from '@testing-library/react-native';
import { buildEntries, buildEntry, parseLocalTime, TEST_NOW } from '../../../test/buildEntry';
import { createSeededServices, readStoredEntries, renderApp } from '../../../test/renderApp';
import {
  advanceClock,
  flushUpdates,
  longPressButton,
  pressButton,
  pressControl,
  setAppState,
  suspendApp,
} from '../../../test/userActions';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../utils/timeUnits';

const QUICK_LOG_LABEL = 'Log 4 · Smooth log now';
const ROW_LABEL = /^8:00.*6 · Mush/;

async function layOutStickerField() {
  fireEvent(screen.getByTestId('sticker-field'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 160 } },
  });
  await flushUpdates();
}

it('shows the time since the last entry', async () => {
  await renderApp({ entries: [buildEntry({ startAt: TEST_NOW - 125 * MINUTE_MS })] });

  expect(screen.getByText('Last one 2 h 5 min ago')).toBeOnTheScreen();
});

it('does not present an unreadable log as an empty one', async () => {
  const services = createSeededServices({ entries: [buildEntry()] });
  services.keyValueStore.values.set('entries/2026-03', '[{');

  await renderApp({ services });

  expect(screen.getByText('Part of your log couldn’t be read')).toBeOnTheScreen();
  expect(screen.queryByText(/No entries yet|Welcome to Privy/)).toBeNull();
});

it.each([
  ['21:59', false],
  ['22:00', true],
  ['04:59', true],
  ['05:00', false],
])('at %s, shows the night variant: %s', async (time, isNightExpected) => {
  await renderApp({ now: parseLocalTime(`2026-03-18T${time}`) });

  expect(screen.queryByLabelText(/in a nightcap/) !== null).toBe(isNightExpected);
});

it('resets the count at midnight while the app stays open', async () => {
  const now = parseLocalTime('2026-03-18T23:59:50');
  await renderApp({ now, entries: [buildEntry()] });

  await advanceClock(10_000);

  expect(screen.getByLabelText('0 entries today')).toBeOnTheScreen();
});

it('resets the count when the app returns to the foreground on the next day', async () => {
  await renderApp({ entries: [buildEntry()] });

  await suspendApp(DAY_MS);

  expect(screen.getByLabelText('0 entries today')).toBeOnTheScreen();
});

describe('stickers', () => {
  async function renderWithTiltSensor(settings) {
    const listeners = new Set();
    const tiltSensor = {
      addListener(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    };
    const services = createSeededServices({ entries: [buildEntry()], settings });
    await renderApp({ services: { ...services, tiltSensor } });
    await layOutStickerField();
    return listeners;
  }

  it('shows one for each entry of today', async () => {
    await renderApp({ entries: buildEntries({ count: 5, intervalMs: 4 * HOUR_MS }) });

    await layOutStickerField();

    expect(screen.getAllByTestId('rolling-sticker')).toHaveLength(3);
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('with motionOn %s, adds %i tilt listeners', async (motionOn, expectedCount) => {
    expect((await renderWithTiltSensor({ motionOn })).size).toBe(expectedCount);
  });

  it.each([
    ['in the background', () => setAppState('background')],
    ['on another tab', () => pressControl('tab', 'Calendar')],
  ])('removes the tilt listener %s', async (_title, hideHome) => {
    const listeners = await renderWithTiltSensor({ motionOn: true });

    await hideHome();

    expect(listeners.size).toBe(0);
  });
});

describe('the one-tap log', () => {
  it('saves an entry for now with the pressed shape', async () => {
    const services = await renderApp();

    await pressButton(QUICK_LOG_LABEL);

    expect(await readStoredEntries(services)).toMatchObject([{ shape: 4, startAt: TEST_NOW }]);
  });

  it('saves once on a double tap', async () => {
    const services = await renderApp();

    await pressButton(QUICK_LOG_LABEL);
    await advanceClock(200);
    await pressButton(QUICK_LOG_LABEL);

    expect(await readStoredEntries(services)).toHaveLength(1);
  });

  it('removes the entry on Undo', async () => {
    const services = await renderApp();
    await pressButton(QUICK_LOG_LABEL);

    await pressButton('Undo');

    expect(await readStoredEntries(services)).toEqual([]);
  });

  it('opens the entry on Add details', async () => {
    await renderApp();
    await pressButton(QUICK_LOG_LABEL);

    await pressButton('Add details');

    expect(screen.getByRole('radio', { name: '4 · Smooth log' })).toBeChecked();
  });

  it('reports a failed write', async () => {
    const { keyValueStore } = await renderApp();
    keyValueStore.shouldFailWrite = () => true;

    await pressButton(QUICK_LOG_LABEL);

    expect(screen.getByText(/This entry couldn’t be saved/)).toBeOnTheScreen();
  });
});

describe('a listed entry', () => {
  const entries = [buildEntry({ shape: 6, note: 'kept' })];

  it('opens from the long-press menu', async () => {
    await renderApp({ entries });

    await longPressButton(ROW_LABEL);
    await pressButton('Edit');

    expect(screen.getByRole('heading', { name: 'Edit entry' })).toBeOnTheScreen();
  });

  it('stays when the deletion is cancelled', async () => {
    const services = await renderApp({ entries });
    await longPressButton(ROW_LABEL);
    await pressButton('Delete');

    await pressButton('Cancel');

    expect(await readStoredEntries(services)).toEqual(entries);
  });

  it('returns with its details when the deletion is undone', async () => {
    const services = await renderApp({ entries });
    await longPressButton(ROW_LABEL);
    await pressButton('Delete');
    await pressButton('Delete');

    await pressButton('Undo');

    expect(await readStoredEntries(services)).toMatchObject([{ id: entries[0].id, note: 'kept' }]);
  });

  it('offers Delete as an accessibility action', async () => {
    await renderApp({ entries });

    fireEvent(screen.getByRole('button', { name: ROW_LABEL }), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await flushUpdates();

    expect(screen.getByText('Delete this entry?')).toBeOnTheScreen();
  });
});
