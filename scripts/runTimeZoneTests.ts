import { execFileSync } from 'node:child_process';

/**
 * Lord Howe shifts by 30 minutes and Santiago shifts at midnight.
 * The main Jest run covers America/New_York.
 */
const TIME_ZONES = ['Australia/Lord_Howe', 'America/Santiago'];

for (const timeZone of TIME_ZONES) {
  console.log(`Time zone: ${timeZone}`);
  execFileSync(
    process.execPath,
    [require.resolve('jest/bin/jest'), '\\.zones\\.test\\.', '--selectProjects', 'ios'],
    { stdio: 'inherit', env: { ...process.env, TEST_TIME_ZONE: timeZone } },
  );
}
