const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require('expo/config-plugins');

/** The components that expo-notifications and its Firebase dependency merge into the manifest. */
const PUSH_COMPONENTS_BY_TAG = {
  provider: ['com.google.firebase.provider.FirebaseInitProvider'],
  receiver: ['com.google.firebase.iid.FirebaseInstanceIdReceiver'],
  service: [
    'com.google.firebase.messaging.FirebaseMessagingService',
    'expo.modules.notifications.service.ExpoFirebaseMessagingService',
  ],
};

function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

function withoutFirebaseComponents(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { Manifest } = AndroidConfig;
    const manifest = Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = Manifest.getMainApplicationOrThrow(manifest);
    for (const [tag, names] of Object.entries(PUSH_COMPONENTS_BY_TAG)) {
      application[tag] = [
        ...(application[tag] ?? []).filter(({ $ }) => !names.includes($['android:name'])),
        ...names.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
      ];
    }
    Manifest.addMetaDataItemToMainApplication(
      application,
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return modConfig;
  });
}

/** Removes the push support that expo-notifications and expo-widgets add. List this plugin first. */
module.exports = function withoutPushNotifications(config) {
  return withoutFirebaseComponents(withoutPushEntitlement(config));
};
