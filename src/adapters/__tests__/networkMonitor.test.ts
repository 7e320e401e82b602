import { addEventListener, configure } from '@react-native-community/netinfo';
import { createNetworkMonitor } from '../networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

function emitNetInfo(isConnected) {
  addEventListener.mock.lastCall[0]({ isConnected });
}

beforeEach(() => jest.clearAllMocks());

it('disables the reachability request before it subscribes', () => {
  createNetworkMonitor();

  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  expect(configure.mock.invocationCallOrder[0]).toBeLessThan(
    addEventListener.mock.invocationCallOrder[0],
  );
});

it('treats an unknown isConnected as online', () => {
  const networkMonitor = createNetworkMonitor();

  emitNetInfo(null);

  expect(networkMonitor.isOnline()).toBe(true);
});

it('calls a listener only when the state changes', () => {
  const listener = jest.fn();
  createNetworkMonitor().addListener(listener);

  [true, false, false, true].forEach(emitNetInfo);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
