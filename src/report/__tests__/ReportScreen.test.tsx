import { screen } from '@testing-library/react-native';
import { buildEntries } from '../../../test/buildEntry';
import { setDeviceLocale } from '../../../test/deviceState';
import { renderApp } from '../../../test/renderApp';
import { enterText, pressButton, pressControl } from '../../../test/userActions';
import { DAY_MS } from '../../utils/timeUnits';

/** The log has one entry on each day from March 14 to 18. */
function renderReportScreen() {
  const entries = buildEntries({ count: 5, intervalMs: DAY_MS, note: 'Private' });
  return renderApp({ url: '/report', entries });
}

async function shareReport({ fileSharer }) {
  await pressButton('Share report');
  return fileSharer.store.getState().sharedFile;
}

async function selectCustomRange(firstDay, lastDay) {
  await pressControl('radio', 'Custom');
  await enterText('From', firstDay);
  await enterText('To', lastDay);
}

it('shares a PDF of the last 14 days without notes by default', async () => {
  const file = await shareReport(await renderReportScreen());

  expect(file).toMatchObject({ type: 'pdf', baseName: 'Privy report 2026-03-05 to 2026-03-18' });
  expect(file.html).not.toContain('Private');
});

it.each([
  ['en-US', { width: 612, height: 792 }],
  ['en-GB', { width: 595, height: 842 }],
])('selects the paper size of %s', async (locale, expectedSize) => {
  setDeviceLocale(locale);

  const file = await shareReport(await renderReportScreen());

  expect(file.page).toMatchObject(expectedSize);
});

it('applies the chosen range, format and notes option', async () => {
  const services = await renderReportScreen();
  await selectCustomRange('2026-03-15', '2026-03-15');
  await pressControl('radio', 'Markdown');
  await pressControl('switch', 'Include notes');

  const file = await shareReport(services);

  expect(file).toMatchObject({ type: 'md', baseName: 'Privy report 2026-03-15 to 2026-03-15' });
  expect(file.text.match(/Private/g)).toHaveLength(1);
});

it('does not count days after today', async () => {
  const services = await renderReportScreen();
  await selectCustomRange('2026-03-14', '2026-04-30');

  expect((await shareReport(services)).html).toContain('<strong>5 of 5</strong>');
});

it.each([
  ['a reversed', '2026-03-16', '2026-03-15', 'The last day can’t be before the first day'],
  ['an empty', '2026-02-01', '2026-02-10', 'No entries in this period. Choose other dates.'],
  ['a future', '2026-04-01', '2026-04-10', 'No entries in this period. Choose other dates.'],
])('blocks %s range with a message', async (_, firstDay, lastDay, expectedMessage) => {
  const services = await renderReportScreen();

  await selectCustomRange(firstDay, lastDay);

  expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
  expect(await shareReport(services)).toBeNull();
});

it('shows a failure and allows another attempt', async () => {
  const services = await renderReportScreen();
  jest.spyOn(services.fileSharer, 'sharePdf').mockRejectedValueOnce(new Error('Disk is full'));

  await pressButton('Share report');

  expect(screen.getByText(/The report couldn’t be made/)).toBeOnTheScreen();
  expect(await shareReport(services)).toMatchObject({ type: 'pdf' });
});

it('shows an empty state for an empty log', async () => {
  await renderApp({ url: '/report' });

  expect(screen.getByRole('heading', { name: 'Nothing to report yet' })).toBeOnTheScreen();
});
