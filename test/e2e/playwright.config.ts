import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getLaunchOptions, PHONE_VIEWPORT } from '../support/browser';

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './globalSetup.ts',
  outputDir: '../../test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(availableParallelism(), 3),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: PHONE_VIEWPORT,
    launchOptions: getLaunchOptions(),
    actionTimeout: 30_000,
    // Each test starts with an empty cache, for which the server would compress 6 MB of scripts and fonts.
    extraHTTPHeaders: { 'Accept-Encoding': 'identity' },
    screenshot: 'only-on-failure',
  },
});
