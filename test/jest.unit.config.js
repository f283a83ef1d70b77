const nodeConfig = require('./jest.node.config');

module.exports = {
  rootDir: nodeConfig.rootDir,
  testTimeout: 120_000,
  projects: [
    {
      ...nodeConfig,
      displayName: 'unit',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/test/backend/'],
    },
    {
      displayName: 'native',
      rootDir: nodeConfig.rootDir,
      roots: ['src', 'device'],
      testMatch: ['**/*.test.tsx', '**/device/**/*.test.ts'],
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['./test/support/nativeSetup.js'],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [
        'node_modules/(?!(@?react-native[^/]*|@react-navigation|@gorhom|@notifee|@noble|@?firebase|nanoid|p-timeout|quick-lru|d3-[^/]+|internmap)/)',
      ],
    },
  ],
};
