import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { defineBackupTargetContract } from '../../../test/contracts/backupTargetContract';
import { createBackupDirectories } from '../backupDirectories';
import { createDirectoryTarget } from '../directoryTarget';
import { createFileSharer } from '../fileSharer';

const directory = new Directory(Paths.document, 'Backups');
let pickDirectoryAsync;

beforeEach(() => {
  directory.create();
  pickDirectoryAsync = jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
});

afterEach(() => {
  jest.restoreAllMocks();
  Paths.document.list().forEach((child) => child.delete());
});

describe('pickDirectory', () => {
  it('opens the picker at initialUri and grants access to the result', async () => {
    const directories = createBackupDirectories();

    const { uri } = await directories.pickDirectory('file:///previous/');

    expect(pickDirectoryAsync).toHaveBeenCalledWith('file:///previous/');
    expect(directories.openTarget(uri)).not.toBeNull();
  });

  it.each(
    Platform.select({
      ios: [['file:///CloudDocs/My%20backups/', 'My backups']],
      android: [
        ['content://com.android.externalstorage.documents/tree/primary%3ADocuments/', 'Documents'],
        ['content://com.android.externalstorage.documents/tree/primary%3ASync%2FPrivy/', 'Privy'],
        ['content://org.example.documents/tree/acc%3D1%3Bdoc%3D42/', null],
      ],
    }),
  )('names %s as %s', async (uri, expectedName) => {
    pickDirectoryAsync.mockResolvedValue(new Directory(uri));

    expect((await createBackupDirectories().pickDirectory()).name).toBe(expectedName);
  });

  it('resolves to null on cancellation', async () => {
    const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
    pickDirectoryAsync.mockRejectedValue(Object.assign(new Error('Cancelled'), { code }));

    expect(await createBackupDirectories().pickDirectory()).toBeNull();
  });

  it('rejects on any other failure', async () => {
    pickDirectoryAsync.mockRejectedValue(new Error('No view controller'));

    await expect(createBackupDirectories().pickDirectory()).rejects.toThrow('No view controller');
  });
});

describe('openTarget', () => {
  it('keeps access across launches on Android only', async () => {
    const { uri } = await createBackupDirectories().pickDirectory();

    const hasAccess = createBackupDirectories().openTarget(uri) !== null;

    expect(hasAccess).toBe(Platform.OS === 'android');
  });

  it('returns null for a deleted directory', async () => {
    const directories = createBackupDirectories();
    const { uri } = await directories.pickDirectory();

    directory.delete();

    expect(directories.openTarget(uri)).toBeNull();
  });
});

describe('createDirectoryTarget', () => {
  const target = createDirectoryTarget(directory);

  defineBackupTargetContract({ test, expect }, () => target);

  it('rejects a read of an inaccessible directory', async () => {
    directory.delete();

    await expect(target.read('backup.json')).rejects.toThrow('not accessible');
  });

  it('rejects a read of a file that iCloud has not downloaded', async () => {
    new File(directory, '.backup.json.icloud').create();

    await expect(target.read('backup.json')).rejects.toThrow('iCloud placeholder');
  });

  it('rejects a failed copy and removes the staging file', async () => {
    const copy = jest.spyOn(File.prototype, 'copy').mockRejectedValue(new Error('Quota exceeded'));

    await expect(target.write('backup.json', Uint8Array.of(1))).rejects.toThrow('Quota exceeded');

    expect(copy.mock.contexts[0].exists).toBe(false);
  });

  it('leaves the staging file of an interrupted write to deleteTemporaryFiles', async () => {
    const copy = jest.spyOn(File.prototype, 'copy').mockReturnValue(new Promise(() => {}));
    target.write('backup.json', Uint8Array.of(1));
    const [stagingFile] = copy.mock.contexts;
    expect(stagingFile.exists).toBe(true);

    await createFileSharer().deleteTemporaryFiles();

    expect(stagingFile.exists).toBe(false);
  });
});
