const untranspiledPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gluestack-ui',
  '@gorhom',
  '@shopify/flash-list',
  '@tanstack',
  'lucide-react-native',
  'nativewind',
  'react-freeze',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/test'],
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  resolver: '<rootDir>/test/jestResolver.js',
  transform: {'^.+\\.(mjs|jsx)$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/jestSetup.ts'],
  // A worker's heap grows with each file. A large one exits too slowly, and Jest kills it.
  workerIdleMemoryLimit: '700MB',
  testTimeout: 120_000,
};
