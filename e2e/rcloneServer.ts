import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { TEST_LOGIN } from '../dev/fakes/testLogin';

const ADDRESS_PATTERN = /http:\/\/127\.0\.0\.1:\d+\//;

function waitForAddress(serverProcess) {
  return new Promise((resolve, reject) => {
    let output = '';
    serverProcess.stderr.on('data', (chunk) => {
      output += chunk;
      const match = ADDRESS_PATTERN.exec(output);
      if (match) {
        resolve(match[0]);
      }
    });
    serverProcess.on('error', reject);
    serverProcess.on('exit', () => reject(new Error(`rclone exited: ${output}`)));
  });
}

/** Serves a new temporary directory on a free loopback port. `fetch` records to `requests`. */
export async function startRcloneServer(extraArguments = []) {
  const { userName, password } = TEST_LOGIN;
  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'privy-webdav-'));
  const serverProcess = spawn('rclone', [
    ...['serve', 'webdav', rootDirectory, '--addr', '127.0.0.1:0', '--config', ''],
    ...['--user', userName, '--pass', password, ...extraArguments],
  ]);
  const requests = [];
  return {
    credentials: { address: await waitForAddress(serverProcess), userName, password },
    requests,
    fetch(url, init) {
      requests.push({ method: init.method, byteCount: init.body?.length ?? 0 });
      return fetch(url, init);
    },
    async readSyncFiles() {
      const directory = path.join(rootDirectory, 'Privy/sync');
      const names = await readdir(directory);
      return Promise.all(names.map((name) => readFile(path.join(directory, name), 'utf8')));
    },
    async stopServer() {
      if (serverProcess.kill()) {
        await once(serverProcess, 'exit');
      }
      await rm(rootDirectory, { recursive: true, force: true });
    },
  };
}
