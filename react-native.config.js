module.exports = {
  dependencies: {
    // Only Android's live timer uses it. On iOS, expo-notifications owns the notification delegate.
    'react-native-notify-kit': { platforms: { ios: null } },
  },
};
