const transformed = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'htmlparser2',
  'entities',
  'dom',
];

const shared = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['**/*.test.ts?(x)'],
  modulePathIgnorePatterns: ['<rootDir>/(dist|ios|android)/'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${transformed.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  setupFiles: ['<rootDir>/testing/nativeMocks.ts'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...shared, displayName: 'node' },
    {
      ...shared,
      displayName: 'hermes-like',
      setupFiles: ['<rootDir>/testing/imitateHermes.ts', ...shared.setupFiles],
    },
  ],
};
