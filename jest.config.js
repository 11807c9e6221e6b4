const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native(-community)?',
  'expo(nent)?',
  '@expo(nent)?',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
];

/** Screens and Expo adapters run once for each phone platform. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: ['**/*.test.tsx', '**/platform/expo/**/*.test.ts'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.tsx'],
    transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      // Jest's sandbox resolves globals through a proxy, which dominates numerical loops.
      sandboxInjectedGlobals: ['Math', 'Number', 'Float64Array'],
      roots: ['<rootDir>'],
      modulePathIgnorePatterns: ['<rootDir>/server/'],
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/platform/expo/', '<rootDir>/e2e/'],
      transform: { '\\.tsx?$': 'babel-jest' },
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
