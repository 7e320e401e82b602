import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { FAKE_POSITIONS } from '../../../dev/fakes/FakeLocationService';
import { buildEntry } from '../../../test/buildEntry';
import { createSeededServices, readStoredEntries, renderApp } from '../../../test/renderApp';
import { advanceClock, pressButton, pressControl, suspendApp } from '../../../test/userActions';

const { Lisbon } = FAKE_POSITIONS;
const NO_COORDINATES = { lat: null, lng: null };
const FIX_DELAY_MS = 1000;

function renderWithFix(options, { url = '/', entries = [], locationOn = true } = {}) {
  const services = createSeededServices({ entries, settings: { locationOn } });
  services.locationService.optionsStore.setState({ delayMs: FIX_DELAY_MS, ...options });
  return renderApp({ url, services });
}

async function finishSession() {
  await pressButton('Start');
  await advanceClock(1000);
  await pressButton('Done');
}

function queryChip(name) {
  return screen.queryByRole('checkbox', { name });
}

describe('Done', () => {
  it('opens the Editor at once and saves the result of one fix', async () => {
    const services = await renderWithFix();

    await finishSession();
    expect(queryChip('Finding location…')).toBeOnTheScreen();
    await advanceClock(FIX_DELAY_MS);
    expect(queryChip('Location added')).toBeChecked();
    await pressButton('Save');

    expect(await readStoredEntries(services)).toMatchObject([Lisbon]);
    expect(services.locationService.calledMethods).toEqual(['getCurrentCoordinates']);
  });

  it('attaches a fix that arrives after Save', async () => {
    const services = await renderWithFix();
    await finishSession();

    await pressButton('Save');
    expect(await readStoredEntries(services)).toMatchObject([NO_COORDINATES]);
    await advanceClock(FIX_DELAY_MS);

    expect(await readStoredEntries(services)).toMatchObject([Lisbon]);
  });

  it('offers a retry after a failed fix', async () => {
    const { locationService } = await renderWithFix({ coordinates: null });
    await finishSession();
    await advanceClock(FIX_DELAY_MS);
    locationService.optionsStore.setState({ coordinates: Lisbon });

    await pressControl('checkbox', 'Try location again');
    await advanceClock(FIX_DELAY_MS);

    expect(queryChip('Location added')).toBeChecked();
  });

  it.each([
    ['Finding location…', 0],
    ['Location added', FIX_DELAY_MS],
  ])('stores no coordinates after a press on "%s"', async (chipName, elapsedMs) => {
    const services = await renderWithFix();
    await finishSession();
    await advanceClock(elapsedMs);

    await pressControl('checkbox', chipName);
    await pressButton('Save');
    await advanceClock(FIX_DELAY_MS);

    expect(await readStoredEntries(services)).toMatchObject([NO_COORDINATES]);
  });
});

describe('the one-tap log', () => {
  it('saves at once and attaches one fix', async () => {
    const services = await renderWithFix();

    await pressButton('Log 4 · Smooth log now');
    expect(await readStoredEntries(services)).toMatchObject([NO_COORDINATES]);
    await advanceClock(FIX_DELAY_MS);

    expect(await readStoredEntries(services)).toMatchObject([{ shape: 4, ...Lisbon }]);
    expect(services.locationService.calledMethods).toEqual(['getCurrentCoordinates']);
  });

  it('stays undone when the fix arrives', async () => {
    const services = await renderWithFix();
    await pressButton('Log 4 · Smooth log now');

    await pressButton('Undo');
    await advanceClock(FIX_DELAY_MS);

    expect(await readStoredEntries(services)).toEqual([]);
  });

  it('keeps both an unsaved edit and a fix that arrives during it', async () => {
    const services = await renderWithFix();
    await pressButton('Log 4 · Smooth log now');
    await pressButton('Add details');

    await pressControl('radio', '6 · Mush');
    await advanceClock(FIX_DELAY_MS);
    await pressButton('Save');

    expect(await readStoredEntries(services)).toMatchObject([{ shape: 6, ...Lisbon }]);
  });
});

it('takes a fix for a backfilled entry only on a press of the chip', async () => {
  const services = await renderWithFix();
  await pressButton('Add entry');
  expect(services.locationService.calledMethods).toEqual([]);

  await pressControl('checkbox', 'Add current location');
  await advanceClock(FIX_DELAY_MS);
  await pressButton('Save');

  expect(await readStoredEntries(services)).toMatchObject([Lisbon]);
});

describe('with location off', () => {
  it('never calls the location service', async () => {
    const entries = [buildEntry(Lisbon)];
    const { locationService } = await renderWithFix({}, { entries, locationOn: false });

    await pressButton('Log 4 · Smooth log now');
    await finishSession();
    expect(queryChip(/location/i)).toBeNull();
    await pressButton('Save');
    await pressControl('tab', 'Map');
    await pressControl('tab', 'Settings');
    await suspendApp(1000);

    expect(locationService.calledMethods).toEqual([]);
  });

  it('still removes stored coordinates in the Editor', async () => {
    const entries = [buildEntry({ shape: 4, ...Lisbon })];
    const services = await renderWithFix({}, { entries, locationOn: false });
    await pressButton(/^8:00.*Smooth log/);

    await pressControl('checkbox', 'Location added');
    await pressButton('Save');

    expect(await readStoredEntries(services)).toMatchObject([NO_COORDINATES]);
  });
});

describe('the Settings switch', () => {
  const getSwitch = () => screen.getByRole('switch', { name: /^Location/ });

  it('requests the permission and takes no fix', async () => {
    const { locationService } = await renderWithFix({}, { url: '/settings', locationOn: false });

    await pressControl('switch', /^Location/);

    expect(getSwitch()).toBeChecked();
    expect(locationService.calledMethods).toEqual(['requestPermission', 'hasPermission']);
  });

  it('stays off after a denial and links to the system settings', async () => {
    await renderWithFix({ isPermissionDenied: true }, { url: '/settings', locationOn: false });

    await pressControl('switch', /^Location/);
    await pressButton(/^Open phone settings, Allow location/);

    expect(getSwitch()).not.toBeChecked();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('reports a permission that was revoked in the background', async () => {
    const { locationService } = await renderWithFix({}, { url: '/settings' });

    locationService.optionsStore.setState({ isPermissionDenied: true });
    await suspendApp(1000);

    expect(screen.getByText(/lost access to your location/)).toBeOnTheScreen();
    expect(locationService.calledMethods).not.toContain('requestPermission');
  });
});
