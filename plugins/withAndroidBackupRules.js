const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const EXCLUSION = '<exclude domain="sharedpref" path="SecureStore.xml"/>';

/** Android 11 and earlier read the first resource; later versions read the second. */
const RULE_RESOURCES = [
  {
    attribute: 'android:fullBackupContent',
    name: 'backup_rules',
    xml: `<full-backup-content>${EXCLUSION}</full-backup-content>`,
  },
  {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: `<data-extraction-rules>
  <cloud-backup>${EXCLUSION}</cloud-backup>
  <device-transfer>${EXCLUSION}</device-transfer>
</data-extraction-rules>`,
  },
];

function withRuleFiles(config) {
  return withDangerousMod(config, [
    'android',
    (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      mkdirSync(directory, { recursive: true });
      for (const { name, xml } of RULE_RESOURCES) {
        writeFileSync(path.join(directory, `${name}.xml`), `${xml}\n`);
      }
      return modConfig;
    },
  ]);
}

/**
 * Backs up everything except expo-secure-store's values. That library's own rules include only
 * shared preferences, which would omit AsyncStorage's database and the documents directory.
 */
module.exports = function withAndroidBackupRules(config) {
  return withAndroidManifest(withRuleFiles(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const { attribute, name } of RULE_RESOURCES) {
      application.$[attribute] = `@xml/${name}`;
    }
    return modConfig;
  });
};
