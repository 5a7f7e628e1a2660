import { defineConfig } from '@playwright/test';
import browserTestConfig from '../e2e/playwright.config';

export default defineConfig(browserTestConfig, {
  globalSetup: '../e2e/globalSetup.ts',
  timeout: 30 * 60_000,
  projects: ['ar', 'en'].map((language) => ({
    name: language,
    use: { language, locale: language, permissions: ['camera'] },
  })),
});
