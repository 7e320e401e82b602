import { screen } from '@testing-library/react-native';
import { TEST_NOW } from '../../../test/buildEntry';
import { readStoredEntries, renderApp } from '../../../test/renderApp';
import { buildSession, pressShortcut } from '../../../test/systemActions';
import { pressButton, pressControl } from '../../../test/userActions';

describe('an entry that is deleted while its Editor is open', () => {
  async function deleteOpenEntry() {
    const services = await renderApp();
    await pressButton('Log 3 · Cracked log now');
    await pressButton(/M, 3 · Cracked log/);
    await pressButton('Undo');
    return services;
  }

  it('shows a notice instead of the Delete button', async () => {
    await deleteOpenEntry();

    expect(screen.getByText(/deleted while it was open/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete entry' })).toBeNull();
  });

  it('is restored by Save', async () => {
    const services = await deleteOpenEntry();

    await pressButton('Save');

    expect(await readStoredEntries(services)).toMatchObject([{ shape: 3 }]);
  });
});

describe('the Start timer shortcut over an Editor', () => {
  it('lets an open dialog close the Editor instead of the Timer', async () => {
    const services = await renderApp({ url: '/entry/new' });
    await pressControl('radio', '6 · Mush');
    await pressButton('Back');
    await pressShortcut(services, 'startTimer');

    await pressButton('Save');

    expect(screen).toHavePathname('/timer');
    await pressButton('Back');
    expect(screen.getByLabelText('1 entry today')).toBeOnTheScreen();
  });

  it('closes the unchanged Editor of the session that it saves', async () => {
    const services = await renderApp({ session: buildSession({ endAt: TEST_NOW }) });

    await pressShortcut(services, 'startTimer');
    await pressButton('Back');

    expect(screen).toHavePathname('/');
  });

  it('turns the changed Editor of the session that it saves into an edit', async () => {
    const services = await renderApp({ session: buildSession({ endAt: TEST_NOW }) });
    await pressControl('radio', '6 · Mush');

    await pressShortcut(services, 'startTimer');
    await pressButton('Back');

    expect(screen.getByText('Edit entry')).toBeOnTheScreen();
  });
});
