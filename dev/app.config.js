module.exports = {
  name: 'Privy',
  slug: 'privy',
  scheme: 'privy',
  version: require('../package.json').version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  plugins: [['expo-router', { sitemap: false }]],
};
