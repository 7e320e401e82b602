import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { createDeviceLock } from '../deviceLock';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

function authenticateUser() {
  return createDeviceLock().authenticateUser({ message: 'Unlock Privy', cancelLabel: 'Cancel' });
}

beforeEach(() => {
  jest.clearAllMocks();
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
});

it('accepts the passcode on a device without biometrics', async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  expect(await authenticateUser()).toBe('authenticated');

  expect(authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Unlock Privy',
    cancelLabel: 'Cancel',
    disableDeviceFallback: false,
    requireConfirmation: false,
  });
});

it('resolves to "noPasscode" without a prompt when no credential is enrolled', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);

  expect(await authenticateUser()).toBe('noPasscode');

  expect(authenticateAsync).not.toHaveBeenCalled();
});

it.each([
  ['user_cancel', 'cancelled'],
  ['system_cancel', 'cancelled'],
  ['app_cancel', 'cancelled'],
  ['authentication_failed', 'failed'],
  ['lockout', 'failed'],
  ['not_available', 'failed'],
])('maps the error %s to "%s"', async (error, expectedResult) => {
  authenticateAsync.mockResolvedValue({ success: false, error });

  expect(await authenticateUser()).toBe(expectedResult);
});

it('protects the app switcher with the method of the platform', async () => {
  const [enableProtection, disableProtection] = Platform.select({
    ios: [
      ScreenCapture.enableAppSwitcherProtectionAsync,
      ScreenCapture.disableAppSwitcherProtectionAsync,
    ],
    android: [ScreenCapture.preventScreenCaptureAsync, ScreenCapture.allowScreenCaptureAsync],
  });
  const deviceLock = createDeviceLock();

  await deviceLock.enableScreenProtection();
  expect(enableProtection).toHaveBeenCalledTimes(1);
  await deviceLock.disableScreenProtection();

  expect(disableProtection).toHaveBeenCalledTimes(1);
});
