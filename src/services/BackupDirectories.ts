export type BackupDirectories = object;
