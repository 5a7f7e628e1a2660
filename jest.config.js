/** The app's own tests need React Native's presets, and run from `mobile/jest.config.js`. */
module.exports = {
  roots: ['domain', 'server', 'dev', 'test', 'bench'],
  testMatch: ['**/*.test.ts'],
  extensionsToTreatAsEsm: ['.ts'],
  transform: { '\\.ts$': '@swc/jest' },
  testTimeout: 60_000,
  // Workers often wait for PostgreSQL, so three keep two cores busy. Each takes up to 20 of its 100 connections.
  maxWorkers: 3,
  workerIdleMemoryLimit: '1GB',
};
