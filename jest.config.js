const { availableParallelism } = require('node:os');
const screens = require('./app/jest.config');

const SLOWER = '\\.(full|release)\\.test\\.ts$';

const SHIPPED_AS_ESM = `(${['@exodus/bytes', '@noble/ciphers', '@noble/hashes', '@peculiar/utils', 'asn1js', 'brotli', 'bytestreamjs', 'dfa', 'dom(-serializer|elementtype|handler|utils)', 'ensure-string', 'entities', 'htmlparser2', 'fast-png', 'fontkit', 'iobuffer', 'linebreak', 'pkijs', 'png-js', 'qr', 'restructure', 'unicode-properties', 'unicode-trie'].join('|')})`;

const onNode = (displayName, testMatch, more) => ({
  displayName,
  testMatch: testMatch.map(pattern => `<rootDir>/${pattern}`),
  testPathIgnorePatterns: [SLOWER],
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  transform: {
    [`\\.(ts|sql)$|drizzle.migrations\\.js$|${SHIPPED_AS_ESM}/.*\\.js$`]:
      '<rootDir>/scripts/jest-transform.js',
  },
  transformIgnorePatterns: [`node_modules/(?!${SHIPPED_AS_ESM}/)`],
  ...more,
});

const withServices = {
  globalSetup: '<rootDir>/scripts/services/start.js',
  globalTeardown: '<rootDir>/scripts/services/stop.js',
};

const onSharedStorage = {
  ...withServices,
  globals: { ON_SHARED_STORAGE: true },
};

const slower = name =>
  onNode(name, [`**/*.${name}.test.ts`], { testPathIgnorePatterns: [] });

/** The acceptance checks through one platform's component tree and adapters. */
const onPhone = platform => ({
  ...screens,
  displayName: platform,
  testMatch: ['<rootDir>/e2e/native/*.test.tsx'],
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  globals: { PHONE_OS: platform },
  setupFilesAfterEnv: [
    ...screens.setupFilesAfterEnv,
    '<rootDir>/e2e/native/fakes/install.ts',
  ],
});

module.exports = {
  testTimeout: 180_000,
  // Many tests spend their time waiting for a server or a browser.
  maxWorkers: Math.min(6, availableParallelism() + 1),
  projects: [
    onNode('node', [
      '{domain,server,app}/**/*.test.ts',
      'e2e/{devices,formats,operations}/*.test.ts',
    ]),
    '<rootDir>/app/jest.config.js',
    onPhone('ios'),
    onPhone('android'),
    onNode('acceptance', ['e2e/acceptance/*.test.ts']),
    onNode('browser', ['e2e/journeys/*.test.ts']),
    slower('full'),
    // Every screen that a feature declares, on the native component tree.
    {
      ...screens,
      displayName: 'sweeps',
      testMatch: ['<rootDir>/e2e/sweeps/*.test.tsx'],
      modulePathIgnorePatterns: ['<rootDir>/dist/'],
    },
    // The API tests again, and those that need it, on PostgreSQL and an S3 store.
    onNode(
      'postgres',
      ['server/**/*.test.ts', 'e2e/postgres/*.test.ts'],
      onSharedStorage,
    ),
    // The API tests again, just after a restore.
    onNode('restored', ['server/**/*.test.ts'], {
      globals: { ON_RESTORED_SERVER: true },
    }),
    onNode('smoke', ['e2e/smoke/*.test.ts'], onSharedStorage),
    { ...slower('release'), ...withServices },
  ],
};
