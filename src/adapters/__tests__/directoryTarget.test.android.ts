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
