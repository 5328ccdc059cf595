// A zone with daylight-saving time, so that date tests cover both offsets.
process.env.TZ = 'America/New_York';

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@shopify/flash-list',
  '@noble',
  'mobx',
  'p-map',
  'p-timeout',
  'pretty-bytes',
  'react-error-boundary',
  'standard-navigation',
];

module.exports = {
  preset: 'jest-expo',
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/e2e/'],
  modulePathIgnorePatterns: ['<rootDir>/.cache/'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
  ],
  moduleNameMapper: {
    // The React Native build of the icons is `.mjs`, which Jest does not load.
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  setupFiles: ['<rootDir>/test/setup/mockNativeModules.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/failOnConsoleOutput.js'],
  testTimeout: 60_000,
};
