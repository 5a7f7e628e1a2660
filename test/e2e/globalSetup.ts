import { buildWebApp } from '../support/browser';

export default function setUpBrowserTests() {
  // Saves the export when only tests have changed since the last run.
  if (!process.env.SKIP_WEB_BUILD) buildWebApp();
}
