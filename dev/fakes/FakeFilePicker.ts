import type { FilePicker, PickedFile } from '../../src/services/FilePicker';

export interface FakeFilePicker extends FilePicker {
  /** Sets the result of pickFile. Null is a cancelled picker. */
  setPickedFile(file: PickedFile | null): void;
}

export function createPickedFile(name: string, content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
}

export function createFakeFilePicker(): FakeFilePicker {
  let pickedFile: PickedFile | null = null;
  return {
    pickFile: async () => pickedFile,
    setPickedFile(file) {
      pickedFile = file;
    },
  };
}
