import { screen } from '@testing-library/react-native';
import { buildEntry, parseLocalTime } from '../../../test/buildEntry';
import { readStoredEntries, renderApp } from '../../../test/renderApp';
import { enterText, pressButton, pressControl, resizeWindow } from '../../../test/userActions';
import { EMPTY_DETAILS } from '../../entries/entry';

const timedEntry = buildEntry({
  startAt: parseLocalTime('2026-03-18T08:00:10'),
  endAt: parseLocalTime('2026-03-18T08:00:50'),
  shape: 3,
  tags: ['coffee'],
});

function renderNewEntry(entries = []) {
  return renderApp({ url: '/entry/new', entries });
}

function renderTimedEntry() {
  return renderApp({ url: `/entry/${timedEntry.id}`, entries: [timedEntry] });
}

it('preselects no detail', async () => {
  const services = await renderNewEntry();

  await pressButton('Save');

  expect(await readStoredEntries(services)).toMatchObject([EMPTY_DETAILS]);
});

it('saves every field', async () => {
  const services = await renderNewEntry();
  const choices = [
    '6 · Mush',
    'Colour: Dark brown',
    'Amount: Tiny',
    'Feeling: Strained',
    'Odour: Strong',
    'Bloating: A lot',
    'Place: Public toilet',
    'Urgency: Some',
    'Pain: None',
  ];

  for (const name of choices) {
    await pressControl('radio', name);
  }
  for (const name of ['Blood', 'Sticky toilet', 'Mucus']) {
    await pressControl('checkbox', name);
  }
  await enterText('Note', 'After lunch');
  await enterText('New tag', 'dairy');
  await pressButton('Add tag');
  await pressButton('Save');

  expect(await readStoredEntries(services)).toMatchObject([
    {
      shape: 6,
      color: 'darkBrown',
      amount: 'tiny',
      feeling: 'strained',
      odor: 'strong',
      bloating: 'a lot',
      placeGroup: 'publicToilet',
      urgency: 'some',
      pain: 'none',
      blood: true,
      stickyToilet: true,
      mucus: true,
      note: 'After lunch',
      tags: ['dairy'],
    },
  ]);
});

it('clears a choice on a second press', async () => {
  await renderTimedEntry();

  await pressControl('radio', '3 · Cracked log');

  expect(screen.getByRole('radio', { name: '3 · Cracked log' })).not.toBeChecked();
});

it('adds a recent tag from its chip', async () => {
  const services = await renderNewEntry([timedEntry]);

  await pressControl('checkbox', 'coffee');
  await pressButton('Save');

  expect((await readStoredEntries(services))[1].tags).toEqual(['coffee']);
});

it('saves a tag that was typed but not added', async () => {
  const services = await renderNewEntry();

  await enterText('New tag', 'stress');
  await pressButton('Save');

  expect(await readStoredEntries(services)).toMatchObject([{ tags: ['stress'] }]);
});

it('moves endAt with startAt and keeps the seconds', async () => {
  const services = await renderTimedEntry();

  await pressButton('Yesterday');
  await enterText('Start time', '21:15');
  await pressButton('Save');

  expect(await readStoredEntries(services)).toMatchObject([
    { startAt: parseLocalTime('2026-03-17T21:15:10'), durationSec: 40 },
  ]);
});

it.each([
  ['Start time', '09:05', 'Start can’t be in the future'],
  ['End time', '12:30', 'End must be within 4 hours of start'],
  ['Note', 'a'.repeat(501), 'A note can have up to 500 characters'],
  ['New tag', 'a'.repeat(41), 'A tag can have up to 40 characters'],
])('blocks Save with a message for an invalid "%s"', async (label, text, expectedMessage) => {
  const services = await renderTimedEntry();

  await enterText(label, text);
  await pressButton('Save');

  expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
  expect(await readStoredEntries(services)).toEqual([timedEntry]);
});

it('keeps its input after a failed write, so that Save can be repeated', async () => {
  const services = await renderNewEntry();
  await enterText('Note', 'Not lost');
  services.keyValueStore.shouldFailWrite = () => true;
  await pressButton('Save');
  expect(screen.getByRole('alert', { name: /couldn’t be saved/ })).toBeOnTheScreen();

  services.keyValueStore.shouldFailWrite = () => false;
  await pressButton('Save');

  expect(await readStoredEntries(services)).toMatchObject([{ note: 'Not lost' }]);
});

it('restores the previous details when an edit is undone', async () => {
  const services = await renderTimedEntry();
  await pressControl('radio', '7 · Liquid');
  await pressButton('Save');

  await pressButton('Undo');

  expect(await readStoredEntries(services)).toMatchObject([{ shape: 3 }]);
});

it('keeps the draft when the window is resized', async () => {
  await renderNewEntry();
  await enterText('Note', 'Unfolded');

  await resizeWindow(884, 1104);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Unfolded');
});

it('offers no Delete for a new entry', async () => {
  await renderNewEntry();

  expect(screen.queryByRole('button', { name: 'Delete entry' })).toBeNull();
});

it('deletes a stored entry and closes', async () => {
  await renderTimedEntry();

  await pressButton('Delete entry');
  await pressButton('Delete');

  expect(screen.getByText('No entries yet')).toBeOnTheScreen();
});

describe('leaving', () => {
  it('closes without a question when nothing changed', async () => {
    await renderTimedEntry();

    await pressButton('Back');

    expect(screen.getByLabelText('1 entry today')).toBeOnTheScreen();
  });

  it('keeps unsaved changes on Keep editing', async () => {
    await renderTimedEntry();
    await enterText('Note', 'Unsaved');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Unsaved');
  });

  it('closes without a write on Discard', async () => {
    const services = await renderTimedEntry();
    await enterText('Note', 'Unsaved');

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByLabelText('1 entry today')).toBeOnTheScreen();
    expect(await readStoredEntries(services)).toEqual([timedEntry]);
  });
});
