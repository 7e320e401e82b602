import { screen } from 'expo-router/testing-library';
import { buildEntries, buildEntry, parseLocalTime } from '../buildEntry';
import { renderApp } from '../renderApp';
import { pressControl } from '../userActions';

it.each([0, 12])(
  'acceptance 9: an entry with blood is listed under worth a look with a link to Facts, among %i others',
  async (count) => {
    const bloodEntry = buildEntry({ startAt: parseLocalTime('2026-03-02T07:30'), blood: true });
    await renderApp({
      url: '/insights',
      entries: [bloodEntry, ...buildEntries({ count, shape: 7 })],
    });

    await pressControl('tab', 'Status');
    expect(screen.getByRole('heading', { name: 'Worth a look' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Mar 2, 2026, 7:30/ })).toBeOnTheScreen();
    await pressControl('link', 'Facts about blood');

    expect(screen).toHavePathname('/facts/blood');
  },
);
