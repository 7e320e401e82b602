const { withPlugins } = require('expo/config-plugins');

/**
 * Passes GOOGLE_MAPS_API_KEY to react-native-maps. As a plugin option in app.config.ts, the key
 * would also be embedded in the public configuration of both platforms.
 */
module.exports = function withGoogleMapsKey(config) {
  return withPlugins(config, [
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY }],
  ]);
};
