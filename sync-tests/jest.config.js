module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/sync-tests'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  testEnvironment: 'node',
  // A global is slow to look up in Jest's sandbox, and Drizzle uses these for every SQL fragment.
  sandboxInjectedGlobals: ['Array', 'Object', 'Promise', 'Symbol'],
  testTimeout: 120_000,
};
