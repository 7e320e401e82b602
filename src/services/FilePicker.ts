export interface PickedFile {
  name: string;
  /** Available without reading the content. */
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Opens the system's file picker. Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
