import { test as base, expect } from '@playwright/test';
import { createAppPage } from '../support/appPage';
import { WEB_APP_DIRECTORY } from '../support/browser';
import { createSeller } from '../support/factories';

/** Chromium itself logs these for a 4xx response or a dropped connection, which tests cause on purpose. */
const NETWORK_LOG = /^(Failed to load resource|WebSocket connection to)/;

export const test = base.extend({
  language: ['ar', { option: true }],

  workerServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern
    async ({}, use) => {
      // The process that lists the tests also loads this file, and needs no server.
      const { startTestServer } = await import('../support/server');
      const server = await startTestServer({ webAppDirectory: WEB_APP_DIRECTORY });
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  async server({ workerServer }, use) {
    await use(workerServer);
    workerServer.clock.reset();
  },

  async seller({ server }, use) {
    await use(await createSeller(server));
  },

  /** Fails the test if any page logs an error. */
  async app({ context, page, server, language }, use) {
    const errors = [];
    context.on('weberror', (error) => errors.push(error.error().stack));
    context.on('console', (message) => {
      if (message.type() === 'error' && !NETWORK_LOG.test(message.text())) errors.push(message.text());
    });
    await use(createAppPage(page, server.origin, language));
    expect(errors).toEqual([]);
  },
});

export { expect };
