import type { FilePicker } from '../services/FilePicker';

export function createFilePicker(): FilePicker {
  return {};
}
