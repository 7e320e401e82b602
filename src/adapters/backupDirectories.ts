import type { BackupDirectories } from '../services/BackupDirectories';

export function createBackupDirectories(): BackupDirectories {
  return {};
}
