import { TEST_LOGIN } from '../../../dev/fakes/testLogin';
import { TEST_NOW } from '../../../test/buildEntry';
import { advanceClock, enterText, pressButton, pressControl } from '../../../test/userActions';
import { buildJsonExport } from '../../import-export/jsonExport';
import { DEBOUNCE_MS } from '../BackupScheduler';

export function readFileText({ filesByName }, name) {
  return new TextDecoder().decode(filesByName.get(name));
}

export function countBackupEntries(target) {
  return JSON.parse(readFileText(target, 'backup.json')).entries.length;
}

export function storeFileText({ filesByName }, name, text) {
  filesByName.set(name, new TextEncoder().encode(text));
}

export function storeBackup(target, entries, name = 'backup.json') {
  storeFileText(target, name, buildJsonExport(entries, TEST_NOW));
}

export async function enableBackup(destinationLabel = 'Choose a folder') {
  await pressControl('tab', 'Settings');
  await pressControl('switch', /^Cloud-drive backup/);
  await pressButton(destinationLabel);
}

export async function connectServer() {
  await enterText('WebDAV address', TEST_LOGIN.address);
  await enterText('User name', TEST_LOGIN.userName);
  await enterText('Password', TEST_LOGIN.password);
  await pressButton('Connect');
}

export async function addEntry() {
  await pressControl('tab', 'Home');
  await pressButton('Add entry');
  await pressButton('Save');
}

export function runScheduledJobs() {
  return advanceClock(DEBOUNCE_MS);
}
