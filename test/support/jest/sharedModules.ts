import { jest } from '@jest/globals';

/**
 * Jest loads every module anew for each test file, which for the server takes seconds. These modules and
 * their imports are the real ones, loaded once per worker instead. A test's mocks do not reach into them.
 * Do not list a library whose errors the product catches: in the sandbox they fail `instanceof Error`.
 */
const SHARED_MODULES = [
  '../actions',
  '../backendHost',
  '../client',
  '../database',
  '../deployment/deployment',
  '../deployment/instance',
  '../factories',
  '../openApi',
  '../server',
  '@midmak/dev/fake/application',
  '@midmak/dev/launcher/servers',
  '@midmak/domain/contract/errors',
  '@midmak/server/jobs/cleanup',
  'fast-check',
  'sharp',
  'socket.io-client',
  'zod',
];

for (const specifier of SHARED_MODULES) {
  jest.unstable_mockModule(specifier, () => globalThis.importOutsideSandbox(specifier));
}
