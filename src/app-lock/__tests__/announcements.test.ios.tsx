import { AccessibilityInfo } from 'react-native';
import { buildEntries, TEST_NOW } from '../../../test/buildEntry';
import { createSeededServices, renderApp } from '../../../test/renderApp';
import { buildSession, pressShortcut } from '../../../test/systemActions';
import { pressButton } from '../../../test/userActions';

it('announces the error of the lock screen, and a golden entry only after unlocking', async () => {
  const announce = AccessibilityInfo.announceForAccessibility;
  const services = createSeededServices({
    entries: buildEntries({ count: 9 }),
    session: buildSession({ endAt: TEST_NOW }),
    settings: { appLockOn: true },
  });
  services.deviceLock.store.setState({ promptResult: 'failed' });
  await renderApp({ services });

  await pressShortcut(services, 'startTimer');
  expect(announce.mock.calls).toEqual([['Couldn’t confirm it’s you. Try again.']]);
  services.deviceLock.store.setState({ promptResult: 'authenticated' });
  await pressButton('Unlock');

  expect(announce).toHaveBeenLastCalledWith(expect.stringMatching(/^Golden/));
});
