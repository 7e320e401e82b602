import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { BackupTarget } from '../services/BackupTarget';

/** FileSharer.deleteTemporaryFiles removes this directory, with the file of an interrupted write. */
const STAGING_DIRECTORY_NAME = 'Share';
/** The provider of Android's local storage, whose URIs end in the display name. */
const ANDROID_STORAGE_URI_PREFIX = 'content://com.android.externalstorage.documents/';

/** `name` is the last segment of the URI, which is an opaque id for Android's cloud providers. */
export function getDisplayName({ uri, name }: Directory | File): string | null {
  if (uri.startsWith(ANDROID_STORAGE_URI_PREFIX)) {
    // A top-level item has its volume as a prefix: "primary:Documents".
    return name.slice(name.indexOf(':') + 1) || null;
  }
  return Platform.OS === 'ios' ? name : null;
}

function findChild(directory: Directory, name: string): Directory | File | undefined {
  // Android lists an inaccessible directory as empty.
  if (!directory.exists) {
    throw new Error('The backup directory is not accessible');
  }
  const children = directory.list();
  if (children.some((child) => child.name === `.${name}.icloud`)) {
    throw new Error(`"${name}" is an iCloud placeholder that has not been downloaded`);
  }
  const namedChild = children.find((child) => (getDisplayName(child) ?? child.name) === name);
  if (namedChild !== undefined || children.every((child) => getDisplayName(child) !== null)) {
    return namedChild;
  }
  // A cloud provider's URIs are opaque. info() has the display names in the order of list(), but
  // it also walks all subdirectories, so it is called only when no URI matched.
  const displayNames = directory.info().files ?? [];
  if (displayNames.length !== children.length) {
    throw new Error('The backup directory changed while it was listed');
  }
  return children[displayNames.indexOf(name)];
}

export function createDirectoryTarget(directory: Directory): BackupTarget {
  return {
    async read(name) {
      const child = findChild(directory, name);
      if (child instanceof Directory) {
        throw new Error(`"${name}" is a directory`);
      }
      return child === undefined ? null : child.bytes();
    },

    // File.write blocks the JavaScript thread on the provider and may not truncate on Android.
    // File.copy is asynchronous and replaces the child that has the same display name.
    async write(name, bytes) {
      const stagingFile = new File(Paths.cache, STAGING_DIRECTORY_NAME, name);
      stagingFile.create({ intermediates: true, overwrite: true });
      try {
        stagingFile.write(bytes);
        await stagingFile.copy(directory, { overwrite: true });
      } finally {
        stagingFile.delete();
      }
    },
  };
}
