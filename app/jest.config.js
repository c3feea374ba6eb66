const SHIPPED_UNCOMPILED = [
  '(jest-)?react-native[^/]*',
  '@noble/ciphers',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'dom(-serializer|elementtype|handler|utils)',
  'ensure-string',
  'entities',
  'expo[^/]*',
  'fast-png',
  'htmlparser2',
  'iobuffer',
  'lucide-react-native',
  'nativewind',
  'qr',
  'standard-navigation',
  'uuid',
];

/** Component tests: the native tree, on real SQLite. */
module.exports = {
  displayName: 'screens',
  preset: '@react-native/jest-preset',
  testEnvironment: `${__dirname}/src/testing/environment.js`,
  testMatch: ['<rootDir>/**/*.test.tsx'],
  transform: {
    '\\.(m?js|tsx?)$': [
      'babel-jest',
      { configFile: `${__dirname}/babel.config.js` },
    ],
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${SHIPPED_UNCOMPILED.join('|')})/)`,
  ],
  moduleNameMapper: { '^fflate$': require.resolve('fflate') },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: [`${__dirname}/src/testing/fakeHardware.tsx`],
};
