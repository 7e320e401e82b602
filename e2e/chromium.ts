import { execFileSync } from 'node:child_process';

/** Launch options for the Chromium on PATH, or the one that CHROMIUM_PATH names. */
export function getLaunchOptions() {
  return {
    executablePath:
      process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
    args: ['--disable-gpu', '--disable-quic'],
  };
}
