// Workers inherit TZ from this process. scripts/runTimeZoneTests.ts sets TEST_TIME_ZONE.
process.env.TZ = process.env.TEST_TIME_ZONE ?? 'America/New_York';

/** Name prefixes of the packages that publish ES modules or JSX, which Babel must transform. */
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@?react-native',
  '@?expo',
  '@exodus/bytes',
  '@formatjs',
  '@gorhom',
  '@shopify/flash-list',
  'ensure-string',
  'marked',
  'standard-navigation',
  'uuid',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    testMatch,
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    moduleNameMapper: {
      // The package's react-native export is .mjs, which the preset does not transform.
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    createProject('ios', ['**/*.test.{ts,tsx}', '**/*.test.ios.{ts,tsx}']),
    // Tests of pure functions (*.test.ts) are platform-independent and run once, above.
    createProject('android', [
      '**/*.test.tsx',
      '**/*.test.android.{ts,tsx}',
      '**/adapters/**/*.test.ts',
    ]),
  ],
};
