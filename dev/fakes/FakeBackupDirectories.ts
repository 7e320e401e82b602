import type { BackupDirectories } from '../../src/services/BackupDirectories';

export type FakeBackupDirectories = BackupDirectories;

export function createFakeBackupDirectories(): FakeBackupDirectories {
  return {};
}
