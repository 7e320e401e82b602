import { Directory } from 'expo-file-system';
import { Platform } from 'react-native';
import type { BackupDirectories } from '../services/BackupDirectories';
import { createDirectoryTarget, getDisplayName } from './directoryTarget';

/** The codes with which pickDirectoryAsync rejects on cancellation, on iOS and on Android. */
const CANCELLATION_CODES: unknown[] = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && CANCELLATION_CODES.includes(error.code);
}

export function createBackupDirectories(): BackupDirectories {
  const isAccessPersistent = Platform.OS === 'android';
  const pickedUris = new Set<string>();

  return {
    isAccessPersistent,

    async pickDirectory(initialUri) {
      try {
        const directory = await Directory.pickDirectoryAsync(initialUri);
        pickedUris.add(directory.uri);
        return { uri: directory.uri, name: getDisplayName(directory) };
      } catch (error) {
        if (isCancellation(error)) {
          return null;
        }
        throw error;
      }
    },

    openTarget(uri) {
      if (!isAccessPersistent && !pickedUris.has(uri)) {
        return null;
      }
      const directory = new Directory(uri);
      return directory.exists ? createDirectoryTarget(directory) : null;
    },
  };
}
