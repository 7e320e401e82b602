import type { ParsedRows } from '../import-export/parsedRows';
import type { BackupTarget } from '../services/BackupTarget';
import type { IncrementalTask } from '../utils/incrementalTask';
import { areBytesEqual } from './areBytesEqual';
import { parseBackupText } from './parseBackupText';
import { runIncrementalTask } from './runIncrementalTask';

export const CURRENT_FILE_NAME = 'backup.json';
const PREVIOUS_FILE_NAME = 'backup.previous.json';
const MARKDOWN_FILE_NAME = 'backup.md';

interface BackupFile {
  bytes: Uint8Array;
  /** Null when the file is unreadable. */
  rows: ParsedRows | null;
}

export interface StoredBackup {
  /** The content of the newest readable generation, or null if there is none. */
  rows: ParsedRows | null;
  /** True when the newest generation exists and is unreadable. */
  isUnreadable: boolean;
  /** The bytes to keep as the previous generation when backup.json is overwritten. */
  retainedBytes: Uint8Array | null;
}

export interface BackupContent {
  json: Uint8Array;
  markdown: Uint8Array;
}

function* parseBackupBytes(bytes: Uint8Array): IncrementalTask<ParsedRows | null> {
  const text = new TextDecoder().decode(bytes);
  yield 0;
  return yield* parseBackupText(text);
}

async function readBackupFile(target: BackupTarget, name: string): Promise<BackupFile | null> {
  const bytes = await target.read(name);
  return bytes && { bytes, rows: await runIncrementalTask(parseBackupBytes(bytes)) };
}

export async function readStoredBackup(target: BackupTarget): Promise<StoredBackup> {
  const current = await readBackupFile(target, CURRENT_FILE_NAME);
  if (current?.rows) {
    return { rows: current.rows, isUnreadable: false, retainedBytes: current.bytes };
  }
  const previous = await readBackupFile(target, PREVIOUS_FILE_NAME);
  if (previous?.rows) {
    return { rows: previous.rows, isUnreadable: current !== null, retainedBytes: null };
  }
  return {
    rows: null,
    isUnreadable: current !== null || previous !== null,
    retainedBytes: current?.bytes ?? null,
  };
}

async function writeVerifiedFile(
  target: BackupTarget,
  name: string,
  bytes: Uint8Array,
): Promise<void> {
  await target.write(name, bytes);
  const storedBytes = await target.read(name);
  if (storedBytes === null || !(await runIncrementalTask(areBytesEqual(bytes, storedBytes)))) {
    throw new Error(`"${name}" differs from the ${bytes.length} bytes that were written`);
  }
}

/** Writes a new generation. At every step, one of the two JSON files is complete. */
export async function writeBackupFiles(
  target: BackupTarget,
  { retainedBytes }: StoredBackup,
  { json, markdown }: BackupContent,
): Promise<void> {
  if (retainedBytes !== null) {
    await writeVerifiedFile(target, PREVIOUS_FILE_NAME, retainedBytes);
  }
  await writeVerifiedFile(target, CURRENT_FILE_NAME, json);
  await target.write(MARKDOWN_FILE_NAME, markdown);
}
