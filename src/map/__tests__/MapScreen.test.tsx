import 'react-native-gesture-handler/jestSetup';
import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildEntries, buildEntry, TEST_NOW } from '../../../test/buildEntry';
import { createSeededServices, renderApp } from '../../../test/renderApp';
import {
  advanceClock,
  flushUpdates,
  longPressButton,
  pressButton,
  pressControl,
  suspendApp,
} from '../../../test/userActions';
import { DAY_MS } from '../../utils/timeUnits';
import { describeCluster } from '../describeCluster';
import { groupPoints } from '../groupPoints';

// The real sheet needs layout, so e2e/map.spec.ts covers it.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

jest.mock('../groupPoints', () => ({
  groupPoints: jest.fn(jest.requireActual('../groupPoints').groupPoints),
}));
jest.mock('../describeCluster', () => ({
  describeCluster: jest.fn(jest.requireActual('../describeCluster').describeCluster),
}));

const HOME = { lat: 38.7223, lng: -9.1393, placeGroup: 'home', shape: 4 };
const WORK = { lat: 38.7436, lng: -9.1602, placeGroup: 'work', shape: 6 };
const HOTEL = { lat: 41.1496, lng: -8.611, placeGroup: 'travel', shape: 1 };
const CITY_ENTRIES = [
  ...buildEntries({ count: 3, lastStartAt: TEST_NOW - DAY_MS, ...HOME }),
  buildEntry({ ...WORK, note: 'After coffee' }),
];
const ANIMATION_TIMEOUT_MS = 500;

function renderMap(entries = CITY_ENTRIES) {
  return renderApp({ url: '/map', entries });
}

/** Renders the Map on a platform view that records its props. */
function renderPlatformMap(entries = CITY_ENTRIES) {
  const services = { ...createSeededServices({ entries }), MapView: jest.fn(() => null) };
  return renderApp({ url: '/map', services });
}

function queryButton(name) {
  return screen.queryByRole('button', { name });
}

async function performGesture(testId, event) {
  await advanceClock(ANIMATION_TIMEOUT_MS);
  fireGestureHandler(getByGestureTestId(testId), [
    { state: State.BEGAN },
    { state: State.ACTIVE },
    { state: State.ACTIVE, ...event },
    { state: State.END, ...event },
  ]);
  await advanceClock(ANIMATION_TIMEOUT_MS);
}

it('links from "No places recorded" to Settings without mounting a map view', async () => {
  const { MapView } = await renderPlatformMap([buildEntry()]);

  await pressButton('Open Settings');

  expect(screen.getByRole('switch', { name: /^Location/ })).not.toBeChecked();
  expect(MapView).not.toHaveBeenCalled();
});

it('opens on 7 days and counts the entries of each period', async () => {
  await renderMap(
    [365, 364, 30, 29, 7, 6].map((age) =>
      buildEntry({ ...HOME, startAt: TEST_NOW - age * DAY_MS }),
    ),
  );
  expect(screen.getByRole('radio', { name: '7 days' })).toBeChecked();
  expect(queryButton('List 1 entry')).toBeOnTheScreen();

  for (const [period, expectedCount] of Object.entries({ '30 days': 3, '1 year': 5, All: 6 })) {
    await pressControl('radio', period);
    expect(queryButton(new RegExp(`^Home: ${expectedCount} entries here`))).toBeOnTheScreen();
  }
});

it('offers All when the period has no places', async () => {
  await renderMap([buildEntry({ ...HOME, startAt: TEST_NOW - 40 * DAY_MS }), buildEntry()]);
  expect(screen.getByRole('heading', { name: 'No places in this period' })).toBeOnTheScreen();

  await pressButton('Show all');

  expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
  expect(queryButton(/^Home: 4 · Smooth log, Feb 6, 2026/)).toBeOnTheScreen();
});

it('zooms into a cluster of several sites on a press', async () => {
  await renderMap([buildEntry({ ...HOTEL, startAt: TEST_NOW - 3 * DAY_MS }), ...CITY_ENTRIES]);
  expect(screen.getByText('Home & more')).toBeOnTheScreen();

  await pressButton('Home & more: 4 entries in this area, most often 4 · Smooth log');

  expect(queryButton(/^Home: 3 entries here/)).toBeOnTheScreen();
  expect(queryButton(/^Work: 6 · Mush/)).toBeOnTheScreen();
  expect(queryButton(/^Travel/)).toBeNull();
});

it('opens the card of a sticker and shows an edit made from it', async () => {
  await renderMap();
  await pressButton(/^Work: 6 · Mush/);
  expect(screen.getByText('After coffee')).toBeOnTheScreen();

  await pressButton('Edit');
  await pressControl('radio', '2 · Bumpy log');
  await pressButton('Save');

  expect(queryButton('Edit')).toBeOnTheScreen();
  expect(screen.getByText('2 · Bumpy log')).toBeOnTheScreen();
});

it('lists the entries of one site and updates the list after a deletion', async () => {
  await renderMap();
  await pressButton(/^Home: 3 entries here/);

  await longPressButton(/^3:00.*4 · Smooth log/);
  await pressButton('Delete');
  await pressButton('Delete');

  expect(screen.getByRole('heading', { name: '2 entries here' })).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^\d:00.*4 · Smooth log/ })).toHaveLength(2);
});

it('closes the card and removes the sticker of an entry that is deleted in the Editor', async () => {
  await renderMap();
  await pressButton(/^Work: 6 · Mush/);
  await pressButton('Edit');

  await pressButton('Delete entry');
  await pressButton('Delete');

  expect(queryButton('Edit')).toBeNull();
  expect(screen.queryByLabelText(/^Work/, { includeHiddenElements: true })).toBeNull();
  expect(queryButton('List 3 entries')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  it('closes the card on the back button', async () => {
    await renderMap();
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressButton(/^Work: 6 · Mush/);
    const [, handleBackPress] = addEventListener.mock.lastCall;

    await act(async () => handleBackPress());

    expect(queryButton('Edit')).toBeNull();
    expect(queryButton(/^Work: 6 · Mush/)).toBeOnTheScreen();
  });
}

it('draws the stickers under a banner only while offline', async () => {
  const { networkMonitor } = await renderPlatformMap();

  act(() => networkMonitor.setIsOnline(false));
  expect(screen.getByRole('alert', { name: 'Map unavailable offline' })).toBeOnTheScreen();
  expect(queryButton(/^Home: 3 entries here/)).toBeOnTheScreen();

  act(() => networkMonitor.setIsOnline(true));
  await flushUpdates();
  expect(screen.queryByText('Map unavailable offline')).toBeNull();
  expect(queryButton(/^Home: 3 entries here/)).toBeNull();
});

it('neither reclusters nor remounts a marker on a pan', async () => {
  await renderMap();
  const marker = screen.getByLabelText(/^Home: 3 entries here/);
  jest.clearAllMocks();

  await performGesture('mapPan', { translationX: -150, velocityX: 0 });

  expect(queryButton(/^Work/)).toBeNull();
  expect(screen.getByLabelText(/^Home: 3 entries here/) === marker).toBe(true);
  expect(groupPoints).not.toHaveBeenCalled();
  expect(describeCluster).not.toHaveBeenCalled();
});

it('merges the stickers on a pinch and fits them again on request', async () => {
  await renderMap();

  await performGesture('mapPinch', { scale: 0.05, focalX: 195, focalY: 420 });
  expect(queryButton(/^Home & more: 4 entries in this area/)).toBeOnTheScreen();

  await pressButton('Show every sticker');
  expect(queryButton(/^Home: 3 entries here/)).toBeOnTheScreen();
});

it('computes nothing while hidden and catches up when it is shown', async () => {
  await renderApp({ url: '/map', entries: CITY_ENTRIES, settings: { locationOn: true } });
  await pressControl('tab', 'Home');
  jest.clearAllMocks();

  await pressButton('Log 4 · Smooth log now');
  await suspendApp(DAY_MS);
  expect(groupPoints).not.toHaveBeenCalled();
  expect(describeCluster).not.toHaveBeenCalled();

  await pressControl('tab', 'Map');
  expect(groupPoints).toHaveBeenCalled();
  expect(queryButton(/^Home: 4 entries here/)).toBeOnTheScreen();
});

describe('with a screen reader', () => {
  it('lists every entry of the period, newest first, without a gesture', async () => {
    await renderMap();

    await pressButton('List 4 entries');

    const rows = screen.getAllByRole('button', { name: /^\d:00/ });
    expect(screen.getByRole('heading', { name: '4 entries on the map' })).toBeOnTheScreen();
    expect(rows).toHaveLength(4);
    expect(rows[0]).toHaveAccessibleName(/6 · Mush/);
  });

  it('announces the sheet and hides the markers until it closes', async () => {
    await renderMap();

    await pressButton(/^Home: 3 entries here/);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('3 entries here');
    expect(queryButton(/^Home: /)).toBeNull();

    await pressButton('Close');
    expect(queryButton(/^Home: /)).toBeOnTheScreen();
  });
});
