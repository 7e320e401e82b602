import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { parseLocalTime } from '../../../test/buildEntry';
import { createSeededServices, renderApp, restartApp } from '../../../test/renderApp';
import { listPendingNotifications } from '../../../test/systemActions';
import { enterText, pressButton, pressControl, suspendApp } from '../../../test/userActions';
import { HOUR_MS, MINUTE_MS } from '../../utils/timeUnits';

const settings = { reminderOn: true };
const SWITCH_NAME = /^Reminder/;
const PERMISSION_ROW_NAME = 'Open phone settings, Allow notifications to get the reminder';

function listReminders(services) {
  return listPendingNotifications(services, 'reminder');
}

function expectNextReminder(services, localTime) {
  expect(listReminders(services)[0].fireAt).toBe(parseLocalTime(localTime));
}

function renderSettings(permission, seed = {}) {
  const services = createSeededServices(seed);
  services.notificationScheduler.store.setState({ permission });
  return renderApp({ url: '/settings', services });
}

it('is off by default and requests no permission', async () => {
  const services = await renderSettings('undetermined');

  expect(screen.getByRole('switch', { name: SWITCH_NAME })).not.toBeChecked();
  expect(services.notificationScheduler.store.getState().permission).toBe('undetermined');
});

it('schedules a discreet notification at 20:00 when turned on', async () => {
  const services = await renderSettings('undetermined');

  await pressControl('switch', SWITCH_NAME);

  expect(listReminders(services)[0]).toEqual({
    title: 'Privy',
    body: 'Anything to note today?',
    fireAt: parseLocalTime('2026-03-18T20:00'),
  });
});

it('uses the chosen time, also after a restart', async () => {
  const services = await renderSettings('granted', { settings });

  await enterText('Reminder time', '07:45');
  expectNextReminder(services, '2026-03-19T07:45');
  await restartApp(services, { url: '/settings' });

  expect(screen.getByLabelText('Reminder time')).toHaveDisplayValue('07:45');
  expectNextReminder(services, '2026-03-19T07:45');
});

it('cancels every reminder when turned off', async () => {
  const services = await renderSettings('granted', { settings });

  await pressControl('switch', SWITCH_NAME);

  expect(listReminders(services)).toEqual([]);
});

it('skips today after a save, and restores it on Undo', async () => {
  const services = await renderApp({ settings });

  await pressButton('Add entry');
  await pressButton('Save');
  expectNextReminder(services, '2026-03-19T20:00');
  await pressButton('Undo');

  expectNextReminder(services, '2026-03-18T20:00');
});

it('skips today while a session runs', async () => {
  const services = await renderApp({ settings });

  await pressButton('Start');

  expectNextReminder(services, '2026-03-19T20:00');
});

it('extends the schedule to 60 days on foreground', async () => {
  const services = await renderApp({ settings });

  await suspendApp(10 * 24 * HOUR_MS);

  expectNextReminder(services, '2026-03-28T20:00');
  expect(listReminders(services)).toHaveLength(60);
});

it('links to the system settings after a denial, and starts once permitted there', async () => {
  const services = await renderSettings('denied');
  await pressControl('switch', SWITCH_NAME);

  await pressButton(PERMISSION_ROW_NAME);
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  services.notificationScheduler.store.setState({ permission: 'granted' });
  await suspendApp(MINUTE_MS);

  expect(screen.queryByRole('button', { name: PERMISSION_ROW_NAME })).toBeNull();
  expectNextReminder(services, '2026-03-18T20:00');
});

it('requests the permission on a new phone that restored the setting', async () => {
  const services = await renderSettings('undetermined', { settings });

  await pressButton(PERMISSION_ROW_NAME);

  expect(services.notificationScheduler.store.getState().permission).toBe('granted');
  expect(screen.getByLabelText('Reminder time')).toBeOnTheScreen();
});
