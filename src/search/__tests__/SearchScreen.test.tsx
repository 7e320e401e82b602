import { screen } from '@testing-library/react-native';
import { buildEntry, parseLocalTime } from '../../../test/buildEntry';
import { renderApp } from '../../../test/renderApp';
import { enterText, pressButton, pressControl } from '../../../test/userActions';

const entries = [
  buildEntry({ startAt: parseLocalTime('2025-05-01T08:00'), blood: true }),
  buildEntry({ startAt: parseLocalTime('2025-11-03T08:00'), blood: true }),
  buildEntry({ note: 'Spicy curry' }),
];

it('shows the date of the latest entry with blood after two presses', async () => {
  await renderApp({ url: '/calendar', entries });

  await pressButton('Search');
  await pressControl('checkbox', 'Blood');

  expect(screen.getByText('Most recent: Nov 3, 2025')).toBeOnTheScreen();
});

it('opens an entry that matches the typed text', async () => {
  await renderApp({ url: '/search', entries });

  await enterText('Search notes and tags', 'curr');
  await pressButton(/Spicy curry/);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Spicy curry');
});

it('shows a message when nothing matches', async () => {
  await renderApp({ url: '/search', entries });

  await enterText('Search notes and tags', 'pizza');

  expect(screen.getByText('No matching entries')).toBeOnTheScreen();
});
