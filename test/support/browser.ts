import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

/** The headless shell comes first: with no window to set up, it runs the tests in about half the time. */
const BROWSER_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];
const MOBILE_DIRECTORY = fileURLToPath(new URL('../../mobile', import.meta.url));

export const WEB_APP_DIRECTORY = join(MOBILE_DIRECTORY, 'dist');
export const PHONE_VIEWPORT = { width: 390, height: 844 };

function findChromium() {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const candidates = BROWSER_NAMES.flatMap((name) => directories.map((directory) => join(directory, name)));
  const path = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!path) throw new Error(`None of ${BROWSER_NAMES.join(', ')} is on PATH; set CHROMIUM_PATH`);
  return path;
}

export function getLaunchOptions() {
  return {
    executablePath: findChromium(),
    args: [
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      '--disable-gpu',
      '--font-render-hinting=none',
    ],
  };
}

/** Exports the release browser app to WEB_APP_DIRECTORY. */
export function buildWebApp() {
  // Metro's default leaves one core idle, so on two cores it would use one.
  execSync(`npm run build -- --max-workers ${Math.min(availableParallelism(), 4)}`, {
    cwd: MOBILE_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
