import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_PATH_PATTERN = /^\/?(dev|test|e2e|bench|scripts|src\/.*__tests__)\//;
const BYTES_PER_MEGABYTE = 1_000_000;

/** Prints the size of the platform's bundle and throws if it contains a development file. */
function checkBundle(outputDirectory: string, platform: string): void {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const bundleName = readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc'));
  if (bundleName === undefined) {
    throw new Error(`No Hermes bundle in ${bundleDirectory}`);
  }
  const bundlePath = path.join(bundleDirectory, bundleName);
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const sourcePaths = sourceMap.sources.map((source) => source.replace(process.cwd(), ''));
  if (!sourcePaths.some((source) => /^\/?src\/Root\.tsx$/.test(source))) {
    throw new Error(`The ${platform} source map does not list src/Root.tsx`);
  }
  const developmentPaths = sourcePaths.filter((source) => DEVELOPMENT_PATH_PATTERN.test(source));
  if (developmentPaths.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentPaths.join(', ')}`);
  }
  const megabytes = (statSync(bundlePath).size / BYTES_PER_MEGABYTE).toFixed(2);
  console.log(`${platform}: ${megabytes} MB, ${sourcePaths.length} modules, no development file`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'privy-bundles-'));
try {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'npx',
    ['expo', 'export', ...platformArguments, '--source-maps', '--output-dir', outputDirectory],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  PLATFORMS.forEach((platform) => checkBundle(outputDirectory, platform));
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
