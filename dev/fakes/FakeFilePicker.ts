import type { FilePicker } from '../../src/services/FilePicker';

export type FakeFilePicker = FilePicker;

export function createFakeFilePicker(): FakeFilePicker {
  return {};
}
