import { attachFakeApplication } from '@midmak/dev/fake/application';
import { startBackendHost } from './backendHost';
import { startTestServer } from './server';

async function startFakeServer({ testUserEmail = 'test-user@example.com', ...overrides } = {}) {
  const host = await startBackendHost(overrides);
  const { settings, services } = host;
  const application = attachFakeApplication(host.httpServer, { settings, services, testUserEmail });
  return { ...host, stop: application.close };
}

/** Runs a backend for the enclosing block of tests. The returned object is filled before the first one. */
function setUpBackend(startBackend) {
  const backend = {};
  beforeAll(async () => Object.assign(backend, await startBackend()));
  afterEach(() => backend.clock.reset());
  afterAll(() => backend.stop());
  return backend;
}

export function setUpServer(overrides) {
  return setUpBackend(() => startTestServer(overrides));
}

export function setUpFake(overrides) {
  return setUpBackend(() => startFakeServer(overrides));
}

/** Defines the same tests for the server and for the in-memory fake. */
export function describeBackends(defineTests, overrides) {
  describe('server', () => defineTests(setUpServer(overrides)));
  describe('fake', () => defineTests(setUpFake(overrides)));
}
