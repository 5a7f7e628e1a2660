/** The app's own tests need React Native's presets, and run from `mobile/jest.config.js`. */
module.exports = {
  roots: ['domain', 'server', 'dev', 'test', 'bench'],
  testMatch: ['**/*.test.ts'],
  extensionsToTreatAsEsm: ['.ts'],
  transform: { '\\.ts$': '@swc/jest' },
  testEnvironment: '<rootDir>/test/support/jest/environment.js',
  setupFilesAfterEnv: ['<rootDir>/test/support/jest/sharedModules.ts'],
  globalSetup: '<rootDir>/test/support/jest/createTemplate.js',
  globalTeardown: '<rootDir>/test/support/jest/dropTemplate.js',
  testTimeout: 60_000,
  // Each worker's server takes up to ten of PostgreSQL's default hundred connections.
  maxWorkers: Math.min(require('node:os').availableParallelism(), 4),
  workerIdleMemoryLimit: '1GB',
};
