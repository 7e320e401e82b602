const { getDefaultConfig } = require('expo/metro-config');

/** Returns Expo's configuration with inlineRequires, so that launch evaluates only the modules it uses. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
