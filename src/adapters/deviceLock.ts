import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type {
  AuthenticationPrompt,
  AuthenticationResult,
  DeviceLock,
} from '../services/DeviceLock';

const MAX_BLUR_INTENSITY = 1;
const CANCELLATION_ERRORS: readonly LocalAuthenticationError[] = [
  'user_cancel',
  'system_cancel',
  'app_cancel',
];

async function hasPasscode(): Promise<boolean> {
  // isEnrolledAsync considers biometrics only.
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

async function authenticateUser(prompt: AuthenticationPrompt): Promise<AuthenticationResult> {
  if (!(await hasPasscode())) {
    return 'noPasscode';
  }
  const result = await authenticateAsync({
    promptMessage: prompt.message,
    cancelLabel: prompt.cancelLabel,
    disableDeviceFallback: false,
    requireConfirmation: false,
  });
  if (result.success) {
    return 'authenticated';
  }
  return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
}

export function createDeviceLock(): DeviceLock {
  const isIos = Platform.OS === 'ios';
  return {
    hasPasscode,
    authenticateUser,
    enableScreenProtection: () =>
      isIos ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY) : preventScreenCaptureAsync(),
    disableScreenProtection: () =>
      isIos ? disableAppSwitcherProtectionAsync() : allowScreenCaptureAsync(),
  };
}
