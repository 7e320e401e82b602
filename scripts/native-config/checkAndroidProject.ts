import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import {
  COMPONENT_TAGS,
  mergeElementNames,
  readLibraryManifests,
  readManifest,
  readXmlFile,
  type Manifest,
  type ManifestElement,
} from './androidManifests';
import { getLanguageCode, listLanguages } from './nativeProject';

const EXPECTED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'DETECT_SCREEN_CAPTURE',
  'HIGH_SAMPLING_RATE_SENSORS',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WAKE_LOCK',
].map((name) => `android.permission.${name}`);

/** The adapters refer to these by name, which no compiler checks. */
const EXPECTED_RESOURCES = [
  'drawable-xxhdpi/notification_icon.png',
  'mipmap-anydpi-v26/shortcut_add_entry.xml',
  'mipmap-anydpi-v26/shortcut_start_timer.xml',
];

/** Stands in for the manifests of Firebase, a Maven dependency that only Gradle downloads. */
const FIREBASE_MANIFEST: Manifest = {
  'uses-permission': [{ name: 'com.google.android.c2dm.permission.RECEIVE' }],
  application: {
    provider: [{ name: 'com.google.firebase.provider.FirebaseInitProvider' }],
    receiver: [{ name: 'com.google.firebase.iid.FirebaseInstanceIdReceiver' }],
    service: [{ name: 'com.google.firebase.messaging.FirebaseMessagingService' }],
  },
};

function checkMergedManifest(manifests: Manifest[]): void {
  const permissions = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []);
  assert.deepEqual(mergeElementNames(permissions), EXPECTED_PERMISSIONS);

  const components = manifests.flatMap(({ application }) =>
    COMPONENT_TAGS.flatMap((tag) => application?.[tag] ?? []),
  );
  const firebaseComponents = mergeElementNames(components).filter((name) => /firebase/i.test(name));
  assert.deepEqual(firebaseComponents, []);
}

/** Any <include> rule would omit every other file from the backup, the log's database too. */
function checkBackupRules(sourceDirectory: string, { application }: Manifest): void {
  const readRules = (reference = ''): unknown =>
    readXmlFile(path.join(sourceDirectory, 'res', `${reference.replace('@', '')}.xml`));
  const expectedRules = { exclude: { domain: 'sharedpref', path: 'SecureStore.xml' } };

  assert.equal(application?.allowBackup, 'true');
  assert.deepEqual(readRules(application.fullBackupContent), {
    'full-backup-content': expectedRules,
  });
  assert.deepEqual(readRules(application.dataExtractionRules), {
    'data-extraction-rules': { 'cloud-backup': expectedRules, 'device-transfer': expectedRules },
  });
}

function checkLocales(sourceDirectory: string): void {
  const document = readXmlFile<{
    'locale-config': { locale: ManifestElement | ManifestElement[] };
  }>(path.join(sourceDirectory, 'res/xml/locales_config.xml'));
  const locales = [document['locale-config'].locale].flat();
  assert.deepEqual(
    locales.map(({ name }) => getLanguageCode(name)),
    listLanguages(),
  );
}

function checkResources(sourceDirectory: string): void {
  const missingResources = EXPECTED_RESOURCES.filter(
    (resourcePath) => !existsSync(path.join(sourceDirectory, 'res', resourcePath)),
  );
  assert.deepEqual(missingResources, []);
}

function getMetaDataValue({ application }: Manifest, key: string): string | undefined {
  return application?.['meta-data']?.find(({ name }) => name === key)?.value;
}

export function checkAndroidProject(projectDirectory: string, expectedMapsKey: string): void {
  const sourceDirectory = path.join(projectDirectory, 'android/app/src/main');
  const manifest = readManifest(path.join(sourceDirectory, 'AndroidManifest.xml'));
  checkMergedManifest([manifest, ...readLibraryManifests(), FIREBASE_MANIFEST]);
  checkBackupRules(sourceDirectory, manifest);
  checkLocales(sourceDirectory);
  checkResources(sourceDirectory);
  assert.equal(manifest.application?.usesCleartextTraffic, undefined);
  assert.equal(getMetaDataValue(manifest, 'com.google.android.geo.API_KEY'), expectedMapsKey);
  assert.equal(getMetaDataValue(manifest, 'firebase_messaging_auto_init_enabled'), 'false');
  assert.match(
    readFileSync(path.join(projectDirectory, 'android/gradle.properties'), 'utf8'),
    /^AsyncStorage_db_size_in_MB=256$/m,
  );
}
