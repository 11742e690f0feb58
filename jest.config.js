// These packages ship only ES modules or untranspiled source.
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@notifee',
  '@rnmapbox',
  'd3-',
  'is-network-error',
  'nanoid',
  'p-(limit|retry|timeout)',
  'standard-navigation',
  'yocto-queue',
];

const sharedOptions = {
  transformIgnorePatterns: [
    `node_modules/(?!(.*/)?(${UNTRANSPILED_PACKAGES.join('|')}))`,
  ],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  clearMocks: true,
};

module.exports = {
  // Contending transactions take seconds on the emulator.
  testTimeout: 60_000,
  slowTestThreshold: 60,
  projects: [
    {
      ...sharedOptions,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      transform: { '\\.mjs$': 'babel-jest' },
      testMatch: ['<rootDir>/test/app/**/*.test.{ts,tsx}'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpApp.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'functions',
      testMatch: ['<rootDir>/test/{functions,client,dev}/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpFunctions.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'rules',
      testMatch: ['<rootDir>/test/rules/**/*.test.ts'],
    },
  ],
};
