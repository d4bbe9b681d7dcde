/** Packages that publish source which Node cannot run as it is. */
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@notifee',
  '@shopify/flash-list',
  'standard-navigation',
  'toastify-react-native',
  'uuid',
];

function createProjects(platform) {
  const sharedOptions = {
    preset: `jest-expo/${platform}`,
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/support/mockNativeModules.ts',
      '<rootDir>/test/support/configureGlobals.ts',
    ],
  };
  return [
    { ...sharedOptions, displayName: platform, testMatch: ['<rootDir>/test/*.test.{ts,tsx}'] },
    // A project of its own, so that the other tests run without the demo backend.
    {
      ...sharedOptions,
      displayName: `${platform} routes`,
      testMatch: ['<rootDir>/test/routes/*.test.tsx'],
      globalSetup: '<rootDir>/test/routes/startDemoBackend.js',
      globalTeardown: '<rootDir>/test/routes/stopDemoBackend.js',
    },
  ];
}

module.exports = { projects: ['ios', 'android'].flatMap(createProjects), testTimeout: 120_000 };
