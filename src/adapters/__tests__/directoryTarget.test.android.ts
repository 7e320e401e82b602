import { Directory, File, Paths } from 'expo-file-system';
import { createDirectoryTarget } from '../directoryTarget';

function createOpaqueTarget(displayNames) {
  const directory = new Directory(Paths.document, 'tree');
  directory.create({ idempotent: true });
  new File(directory, 'document-1').write(Uint8Array.of(1));
  new File(directory, 'document-2').write(Uint8Array.of(2));
  jest.spyOn(directory, 'info').mockReturnValue({ exists: true, files: displayNames });
  return createDirectoryTarget(directory);
}

it('finds a file with an opaque URI by its display name', async () => {
  const target = createOpaqueTarget(['backup.md', 'backup.json']);

  expect(await target.read('backup.json')).toEqual(Uint8Array.of(2));
});

it('reads null when no display name matches', async () => {
  const target = createOpaqueTarget(['notes.txt', 'photo.jpg']);

  expect(await target.read('backup.json')).toBeNull();
});

it('rejects when the two listings differ in length', async () => {
  const target = createOpaqueTarget([]);

  await expect(target.read('backup.json')).rejects.toThrow('changed while it was listed');
});

describe.each(['primary%3ADocuments%2F', '1A2B-3C4D%3A'])('on local storage under %s', (prefix) => {
  function createLocalDirectory() {
    const treeUri = 'content://com.android.externalstorage.documents/tree/root';
    const file = new File(`${treeUri}/document/${prefix}backup.json`);
    jest.spyOn(file, 'bytes').mockResolvedValue(Uint8Array.of(1));
    return { exists: true, list: () => [file], info: jest.fn() };
  }

  it.each([
    ['backup.json', Uint8Array.of(1)],
    ['backup.previous.json', null],
  ])('looks %s up without info(), which walks all subdirectories', async (name, expectedBytes) => {
    const directory = createLocalDirectory();

    expect(await createDirectoryTarget(directory).read(name)).toEqual(expectedBytes);
    expect(directory.info).not.toHaveBeenCalled();
  });
});
