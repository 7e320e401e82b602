/** "noPasscode" means that the device has no credential to authenticate against. */
export type AuthenticationResult = 'authenticated' | 'cancelled' | 'failed' | 'noPasscode';

export interface AuthenticationPrompt {
  message: string;
  cancelLabel: string;
}

/** The device's face, fingerprint or passcode check. */
export interface DeviceLock {
  hasPasscode: () => Promise<boolean>;
  authenticateUser(prompt: AuthenticationPrompt): Promise<AuthenticationResult>;
  /** Hides the app's content in the app switcher. On Android, this also blocks screenshots. */
  enableScreenProtection(): Promise<void>;
  disableScreenProtection(): Promise<void>;
}
