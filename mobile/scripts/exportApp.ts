import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

export const MOBILE_DIRECTORY = join(__dirname, '..');
export const PHONE_OUTPUT_DIRECTORY = join(MOBILE_DIRECTORY, 'dist-phone');

/** Exports release bundles from the production entry, each with its source map. Exits if Expo fails. */
export function exportApp(outputDirectory: string, flags: readonly string[]): void {
  const { status } = spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--output-dir', outputDirectory, ...flags, '--source-maps'],
    { cwd: MOBILE_DIRECTORY, stdio: 'inherit' },
  );
  if (status !== 0) process.exit(status ?? 1);
}
