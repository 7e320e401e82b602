const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Raises AsyncStorage's total size limit on Android from 6 MB to `sizeInMegabytes`. */
module.exports = function withAsyncStorageSize(config, { sizeInMegabytes }) {
  return withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeInMegabytes),
    );
    return modConfig;
  });
};
