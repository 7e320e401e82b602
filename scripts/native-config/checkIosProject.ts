import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import { getLanguageCode, listLanguages, LOCALES_DIRECTORY, runAutolinking } from './nativeProject';

type PropertyList = Record<string, unknown>;

/** Maps each expected usage description to its key in permissions.json. */
const EXPECTED_USAGE_DESCRIPTIONS = {
  NSFaceIDUsageDescription: 'faceId',
  NSHealthShareUsageDescription: 'healthRead',
  NSHealthUpdateUsageDescription: 'healthWrite',
  NSLocalNetworkUsageDescription: 'localNetwork',
  NSLocationWhenInUseUsageDescription: 'location',
  NSMotionUsageDescription: 'motion',
};
const APP_GROUP = 'group.app.privy.log';
const APP_GROUP_ENTITLEMENT = { 'com.apple.security.application-groups': [APP_GROUP] };
const ORIENTATION_COUNT = 4;

function readPropertyList(iosDirectory: string, relativePath: string): PropertyList {
  // The parser's dictionaries have no prototype, so they would never equal an object literal.
  return structuredClone(plist.parse(readFileSync(path.join(iosDirectory, relativePath), 'utf8')));
}

function readExpectedDescriptions(language: string): [key: string, text: string][] {
  const filePath = path.join(LOCALES_DIRECTORY, language, 'permissions.json');
  const texts = JSON.parse(readFileSync(filePath, 'utf8'));
  return Object.entries(EXPECTED_USAGE_DESCRIPTIONS).map(([key, textKey]) => [key, texts[textKey]]);
}

function checkEntitlements(iosDirectory: string): void {
  assert.deepEqual(readPropertyList(iosDirectory, 'Privy/Privy.entitlements'), {
    ...APP_GROUP_ENTITLEMENT,
    'com.apple.developer.healthkit': true,
  });
  assert.deepEqual(
    readPropertyList(iosDirectory, 'ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements'),
    APP_GROUP_ENTITLEMENT,
  );
}

function checkInfoPlist(info: PropertyList): void {
  const descriptions = Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'));
  assert.deepEqual(descriptions.sort(), readExpectedDescriptions('en'));

  const expectedValues = {
    ExpoWidgetsAppGroupIdentifier: APP_GROUP,
    ExpoWidgets_EnablePushNotifications: false,
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    NSSupportsLiveActivities: true,
    RCTAsyncStorageExcludeFromBackup: false,
    UIBackgroundModes: undefined,
    UIFileSharingEnabled: undefined,
    UIRequiresFullScreen: false,
  };
  const values = Object.fromEntries(Object.keys(expectedValues).map((key) => [key, info[key]]));
  assert.deepEqual(values, expectedValues);

  for (const key of ['UISupportedInterfaceOrientations', 'UISupportedInterfaceOrientations~ipad']) {
    assert.equal((info[key] as string[]).length, ORIENTATION_COUNT, `${key} lacks an orientation`);
  }
}

/** Prebuild does not escape InfoPlist.strings, so a text with a straight quote fails here. */
function checkLocalizations(iosDirectory: string, languageTags: string[]): void {
  assert.deepEqual(languageTags.map(getLanguageCode), listLanguages());
  for (const tag of languageTags) {
    const filePath = path.join(iosDirectory, `Privy/Supporting/${tag}.lproj/InfoPlist.strings`);
    const expectedLines = readExpectedDescriptions(getLanguageCode(tag)).map(
      ([key, text]) => `${key} = ${JSON.stringify(text)};`,
    );
    assert.deepEqual(readFileSync(filePath, 'utf8').trim().split('\n'), expectedLines);
  }
}

export function checkIosProject(projectDirectory: string): void {
  const iosDirectory = path.join(projectDirectory, 'ios');
  const info = readPropertyList(iosDirectory, 'Privy/Info.plist');
  checkEntitlements(iosDirectory);
  checkInfoPlist(info);
  checkLocalizations(iosDirectory, info.CFBundleLocalizations as string[]);

  const { dependencies } = runAutolinking<{ dependencies: object }>('react-native-config', 'ios');
  assert.ok(!('react-native-notify-kit' in dependencies), 'iOS links react-native-notify-kit');
}
