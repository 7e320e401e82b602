import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAndroidProject } from './native-config/checkAndroidProject';
import { checkIosProject } from './native-config/checkIosProject';
import { runTool } from './native-config/nativeProject';

/** Prebuild rewrites package.json and creates ios/ and android/, so it runs on a copy of these. */
const PREBUILD_INPUTS = [
  'app.config.ts',
  'assets',
  'package.json',
  'plugins',
  'react-native.config.js',
  'src/i18n/locales',
];
const TEST_MAPS_KEY = 'test-maps-key';

function checkPublicConfig(projectDirectory: string): void {
  for (const mapsKey of [TEST_MAPS_KEY, '']) {
    const output = runTool(['expo', 'config', '--type', 'public', '--json'], projectDirectory, {
      GOOGLE_MAPS_API_KEY: mapsKey,
    });
    assert.equal(JSON.parse(output).extra.hasGoogleMapsKey, mapsKey !== '');
    assert.ok(!output.includes(TEST_MAPS_KEY), 'The public configuration contains the Maps key');
  }
}

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'privy-native-'));
try {
  for (const inputPath of PREBUILD_INPUTS) {
    cpSync(inputPath, path.join(projectDirectory, inputPath), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runTool(['expo', 'prebuild', '--no-install'], projectDirectory, {
    GOOGLE_MAPS_API_KEY: TEST_MAPS_KEY,
  });
  checkIosProject(projectDirectory);
  checkAndroidProject(projectDirectory, TEST_MAPS_KEY);
  checkPublicConfig(projectDirectory);
  console.log('The iOS and Android projects have the expected configuration');
} finally {
  rmSync(projectDirectory, { recursive: true, force: true });
}
