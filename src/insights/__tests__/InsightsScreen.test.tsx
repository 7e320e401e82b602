import { act, fireEvent, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';
import { buildEntries, buildEntry, parseLocalTime, TEST_NOW } from '../../../test/buildEntry';
import { renderApp } from '../../../test/renderApp';
import {
  flushUpdates,
  pressButton,
  pressControl,
  resizeWindow,
  suspendApp,
} from '../../../test/userActions';
import * as frequency from '../../statistics/frequency';
import { DAY_MS } from '../../utils/timeUnits';
import { getChart, LOG, renderInsights, tapChart } from './insightsFixture';

describe('empty states', () => {
  it.each(['Overview', 'Habits', 'Status'])('%s needs 3 entries', async (tab) => {
    await renderApp({ url: '/insights', entries: buildEntries({ count: 2 }) });

    await pressControl('tab', tab);

    expect(screen.getByRole('heading', { name: 'Not enough data yet' })).toBeOnTheScreen();
  });

  it('lists a flagged entry of any date below 3 entries', async () => {
    const entries = [buildEntry({ startAt: parseLocalTime('2024-05-01T08:00'), blood: true })];
    await renderApp({ url: '/insights', entries });

    await pressControl('tab', 'Status');

    expect(screen.getByRole('button', { name: /^May 1, 2024/ })).toBeOnTheScreen();
  });

  it('keeps the heatmap when the period has no entries', async () => {
    await renderInsights({
      entries: buildEntries({ count: 3, lastStartAt: TEST_NOW - 20 * DAY_MS }),
    });

    expect(screen.getByRole('heading', { name: 'No entries in this period' })).toBeOnTheScreen();
    expect(getChart('Year at a glance')).toBeOnTheScreen();
  });
});

describe('Overview', () => {
  it('shows each total beside that of the previous period', async () => {
    await renderInsights();

    expect(screen.getByText('Previous 7 days: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Average per day, 0.7, Previous: 0.3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Days with an entry, 4 of 7, Previous: 2 of 7')).toBeOnTheScreen();
  });

  it('averages a year over the 14 days since the first entry', async () => {
    await renderInsights({ range: '1 year' });

    expect(screen.getByLabelText('Average per day, 0.5')).toBeOnTheScreen();
  });

  it('moves the period when the day changes', async () => {
    await renderInsights();

    await suspendApp(DAY_MS);

    expect(screen.getByLabelText(/^Days with an entry, 3 of 7/)).toBeOnTheScreen();
  });

  it('opens an entry from a tapped heatmap cell', async () => {
    await renderInsights();

    // Cells are 15 wide. Tuesday, March 17 is in column 16 and row 2 of the last section.
    await tapChart('Year at a glance', { width: 300, x: 30 + 16.5 * 15, y: 20 + 2.5 * 15 });
    await pressButton(/^Mar 17, 2026/);

    expect(screen).toHavePathname(`/entry/${LOG[5].id}`);
  });

  it('lets a screen reader step through the bars', async () => {
    await renderInsights();

    fireEvent(getChart('Entries per day'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(getChart('Entries per day')).toHaveAccessibilityValue({ text: 'Thu, Mar 12, 2026: 2' });
    expect(screen.getAllByRole('button', { name: /^Mar 12, 2026/ })).toHaveLength(2);
  });
});

describe('Habits', () => {
  it('shows the night count, the median duration and the median gap', async () => {
    await renderInsights({ tab: 'Habits' });

    expect(screen.getByLabelText(/^Night entries, 1 of 5/)).toBeOnTheScreen();
    expect(screen.getByText('3 min')).toBeOnTheScreen();
    expect(screen.getByText('1 day')).toBeOnTheScreen();
  });

  it('summarises a chart for screen readers', async () => {
    await renderInsights({ tab: 'Habits' });

    expect(getChart('Time on the toilet')).toHaveAccessibleName(
      'Time on the toilet chart. 0 to 2 minutes: 1; 2 to 5 minutes: 1; 5 to 10 minutes: 1',
    );
  });

  it('opens the entry that ends the longest gap', async () => {
    await renderInsights({ tab: 'Habits' });

    await pressButton('Longest gap, 3 days 9 h, Mar 12 – Mar 16');

    expect(screen).toHavePathname(`/entry/${LOG[4].id}`);
  });
});

describe('Status', () => {
  it('leaves unrecorded values out of each share', async () => {
    await renderInsights({ tab: 'Status' });

    expect(screen.getByLabelText('Middle (3–5), 4 of 4')).toBeOnTheScreen();
    expect(screen.getByLabelText('Green, 1 of 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Urgency, 2 of 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Pain, Not recorded')).toBeOnTheScreen();
  });

  it('lists every entry of a tapped bar on request', async () => {
    await renderInsights({ tab: 'Status' });

    await tapChart('Shape', { width: 280, x: 140 });
    await pressControl('link', 'Show all 4 entries');

    expect(screen).toHavePathname('/insight-entries');
    expect(screen.getAllByRole('button', { name: /Smooth log/ })).toHaveLength(4);
  });

  it('opens the entry of a row that stands for one', async () => {
    await renderInsights({ tab: 'Status' });

    await pressButton('Green, 1 of 1');

    expect(screen).toHavePathname(`/entry/${LOG[5].id}`);
  });

  it.each([
    [/^Pale colour/, { color: 'pale' }, '/facts/color'],
    [/^Shape 7/, { shape: 7 }, '/facts/shape'],
    [/^Over 20 minutes/, { durationSec: 1500 }, '/facts/duration'],
  ])('links the reason %s to its Facts article', async (reason, details, expectedPath) => {
    const entries = [
      ...buildEntries({ count: 2, shape: 1 }),
      buildEntry({ startAt: TEST_NOW, ...details }),
    ];
    await renderInsights({ tab: 'Status', entries });

    await pressButton(reason);
    await pressControl('link', /^Facts about/);

    expect(screen).toHavePathname(expectedPath);
  });
});

describe('in a wide window', () => {
  /** Returns the innermost host view that contains both headings. */
  function findCommonAncestor(firstName, secondName) {
    let node = screen.getByRole('heading', { name: firstName });
    while (typeof node.type !== 'string' || !within(node).queryByText(secondName)) {
      node = node.parent;
    }
    return node;
  }

  it('places the cards in two columns', async () => {
    await renderInsights({ tab: 'Status' });
    expect(findCommonAncestor('Shape', 'Colour')).not.toHaveStyle({ flexDirection: 'row' });

    await resizeWindow(884, 1104);

    expect(findCommonAncestor('Shape', 'Colour')).toHaveStyle({ flexDirection: 'row' });
  });

  it('keeps the range and the selected bar of the narrow window', async () => {
    await renderInsights({ tab: 'Status' });
    await tapChart('Shape', { width: 280, x: 140 });

    await resizeWindow(884, 1104);

    expect(screen.getByRole('radio', { name: '7 days' })).toBeChecked();
    expect(getChart('Shape')).toHaveAccessibilityValue({ text: '4 · Smooth log: 4' });
  });
});

describe('while hidden', () => {
  afterEach(() => frequency.listTrackedDays.mockRestore?.());

  async function addEntryFromSettings() {
    await pressControl('tab', 'Settings');
    act(() => router.navigate('/entry/new'));
    await flushUpdates();
    await pressButton('Save');
  }

  it.each(['Overview', 'Habits'])('%s computes nothing when an entry is saved', async (tab) => {
    const listTrackedDays = jest.spyOn(frequency, 'listTrackedDays');
    await renderInsights({ tab, entries: buildEntries({ count: 3, tags: ['coffee'] }) });
    expect(listTrackedDays).toHaveBeenCalled();
    listTrackedDays.mockClear();

    await addEntryFromSettings();

    expect(listTrackedDays).not.toHaveBeenCalled();
  });

  it('counts the saved entry when it is shown again', async () => {
    await renderInsights();
    await addEntryFromSettings();

    await pressControl('tab', 'Insights');

    expect(screen.getByLabelText(/^Average per day, 0.9/)).toBeOnTheScreen();
  });
});
