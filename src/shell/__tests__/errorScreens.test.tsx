import { screen } from '@testing-library/react-native';
import { buildEntry } from '../../../test/buildEntry';
import { createSeededServices, renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

describe.each([undefined, 'schemaVersion', 'settings', 'activeSession'])(
  'a failed read of key %s at launch',
  (failingKey) => {
    async function renderWithReadFailure() {
      const services = createSeededServices({ entries: [buildEntry()] });
      services.keyValueStore.shouldFailRead = (key) => key === failingKey;
      return (await renderApp({ services })).keyValueStore;
    }

    it('shows an error and writes nothing', async () => {
      const keyValueStore = await renderWithReadFailure();

      expect(screen.getByText('Your log didn’t open')).toBeOnTheScreen();
      expect(keyValueStore.writtenKeys).toEqual([]);
    });

    it('opens the log on Retry', async () => {
      const keyValueStore = await renderWithReadFailure();
      keyValueStore.shouldFailRead = () => false;

      await pressButton('Retry');

      expect(screen.getByLabelText('1 entry today')).toBeOnTheScreen();
    });
  },
);

it('leads from an unknown route to Home', async () => {
  await renderApp({ url: '/no/such/route' });

  await pressButton('Go to Home');

  expect(screen.getByText('No entries yet')).toBeOnTheScreen();
});

it('shows a message for an unknown entry id', async () => {
  await renderApp({ url: '/entry/unknown' });

  expect(screen.getByText('Entry not found')).toBeOnTheScreen();
});

it('shows a message for a render error', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  function DateTimeField() {
    throw new Error('Injected render failure');
  }

  await renderApp({ url: '/entry/new', services: { ...createSeededServices(), DateTimeField } });

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});
