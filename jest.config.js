const SLOWER = '\\.(full|release)\\.test\\.ts$';

const SHIPPED_AS_ESM = '(ensure-string|@exodus/bytes)';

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

const slower = name =>
  onNode(name, [`**/*.${name}.test.ts`], { testPathIgnorePatterns: [] });

module.exports = {
  testTimeout: 120_000,
  projects: [
    onNode('node', [
      '{domain,server,app}/**/*.test.ts',
      'e2e/devices/*.test.ts',
    ]),
    '<rootDir>/app/jest.config.js',
    onNode('browser', ['e2e/{acceptance,journeys}/*.test.ts']),
    slower('full'),
    slower('release'),
  ],
};
