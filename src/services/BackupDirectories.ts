import type { BackupTarget } from './BackupTarget';

export interface BackupDirectory {
  uri: string;
  /** Null when the storage provider does not expose the directory's name. */
  name: string | null;
}

/** Directories outside the app, to which the user grants access in the system picker. */
export interface BackupDirectories {
  /** False when access ends with the app's process, as on iOS. */
  isAccessPersistent: boolean;
  /** Opens the picker at `initialUri`. Resolves to null when the user cancels. */
  pickDirectory(initialUri?: string): Promise<BackupDirectory | null>;
  /** Returns null when the directory must be picked again. */
  openTarget(uri: string): BackupTarget | null;
}
