import { fireEvent, screen } from '@testing-library/react-native';
import { buildEntry, parseLocalTime } from '../../../test/buildEntry';
import { renderApp } from '../../../test/renderApp';
import { flushUpdates, pressControl } from '../../../test/userActions';

/** The last 7 days (March 12 to 18) have 5 entries, and the 7 days before have 2. */
export const LOG = Object.entries({
  '2026-03-05T08:00': { shape: 1 },
  '2026-03-11T08:00': { shape: 7 },
  '2026-03-12T08:00': { shape: 4, durationSec: 120, urgency: 'some' },
  '2026-03-12T23:00': { shape: 4, durationSec: 400, urgency: 'strong' },
  '2026-03-16T08:00': { shape: 4, durationSec: 180, urgency: 'none' },
  '2026-03-17T08:00': { shape: 4, color: 'green' },
  '2026-03-18T08:00': {},
}).map(([time, details]) => buildEntry({ startAt: parseLocalTime(time), ...details }));

export async function renderInsights({ tab = 'Overview', range = '7 days', entries = LOG } = {}) {
  await renderApp({ url: '/insights', entries });
  await pressControl('tab', tab);
  await pressControl('radio', range);
}

export function getChart(title) {
  return screen.getAllByRole('adjustable', { name: new RegExp(`^${title} chart`) }).at(-1);
}

export async function tapChart(title, { width, x, y = 0 }) {
  fireEvent(getChart(title), 'layout', { nativeEvent: { layout: { width } } });
  fireEvent(getChart(title), 'responderRelease', { nativeEvent: { locationX: x, locationY: y } });
  await flushUpdates();
}
