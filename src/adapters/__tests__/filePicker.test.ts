import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { createFilePicker } from '../filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

const ASSET = { name: 'diary.csv', uri: 'file:///cache/DocumentPicker/1.csv', size: null };
const readBytes = jest.fn();

beforeEach(() => {
  readBytes.mockReset();
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });
  File.mockImplementation(() => ({ size: 3, bytes: readBytes }));
});

it('offers every file type and requests a readable copy', async () => {
  await createFilePicker().pickFile();

  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
  expect(File).toHaveBeenCalledWith(ASSET.uri);
});

it('returns the size of the copy without reading it', async () => {
  expect(await createFilePicker().pickFile()).toMatchObject({ name: 'diary.csv', sizeBytes: 3 });
  expect(readBytes).not.toHaveBeenCalled();
});

it('reads the content as bytes', async () => {
  readBytes.mockResolvedValue(Uint8Array.of(1, 2, 3));

  const file = await createFilePicker().pickFile();

  expect(await file.readBytes()).toEqual(Uint8Array.of(1, 2, 3));
});

it('resolves to null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await createFilePicker().pickFile()).toBeNull();
});

it('rejects when the picker fails', async () => {
  getDocumentAsync.mockRejectedValue(new Error('Copy failed'));

  await expect(createFilePicker().pickFile()).rejects.toThrow('Copy failed');
});
