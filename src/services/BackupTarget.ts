/** A directory of named files. */
export interface BackupTarget {
  write(name: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to null only when the file does not exist. Any other failure rejects. */
  read(name: string): Promise<Uint8Array | null>;
}
