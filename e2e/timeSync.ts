import { generateLog } from '../dev/samples/sampleLogs';
import { groupItems } from '../src/utils/groupItems';
import { buildEntry, TEST_NOW } from '../test/buildEntry';
import { TestDevice } from '../test/sync/testDevice';
import { startRcloneServer } from './rcloneServer';

const ENTRY_COUNTS = [1000, 10_000];
const SEEDS = [70, 71, 72, 73, 74];

async function connectDevice({ fetch, credentials }, entries) {
  const device = await new TestDevice({ fetch, entries }).launchApp();
  await device.engine.connectAccount(credentials);
  await device.engine.setSyncOn(true);
  return device;
}

async function measureSync(name, device, { requests }) {
  requests.length = 0;
  const startTime = performance.now();
  await device.engine.syncNow();
  if (device.getErrorCode() !== null) {
    throw new Error(`"${name}" failed with "${device.getErrorCode()}"`);
  }
  return {
    name,
    entryCount: device.getEntries().length,
    durationMs: Math.round(performance.now() - startTime),
    requestCount: requests.length,
    uploadedBytes: requests.reduce((sum, { byteCount }) => sum + byteCount, 0),
  };
}

async function measureLog(entries) {
  const server = await startRcloneServer();
  try {
    const phone = await connectDevice(server, entries);
    const results = [await measureSync('first upload', phone, server)];
    results.push(await measureSync('first download', await connectDevice(server, []), server));
    results.push(await measureSync('nothing to do', phone, server));
    await phone.entryStore.saveEntry(buildEntry());
    return [...results, await measureSync('one new entry', phone, server)];
  } finally {
    await server.stopServer();
  }
}

async function printMedianRuns() {
  for (const entryCount of ENTRY_COUNTS) {
    const results = [];
    for (const seed of SEEDS) {
      const entries = generateLog({ entryCount, dailyCounts: [1, 2, 3, 5], seed }, TEST_NOW);
      results.push(...(await measureLog(entries)));
    }
    results.sort((first, second) => first.durationMs - second.durationMs);
    const runGroups = [...groupItems(results, ({ name }) => name).values()];
    console.table(runGroups.map((runs) => runs[Math.floor(runs.length / 2)]));
  }
}

printMedianRuns();
