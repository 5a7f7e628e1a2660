import { execFile } from 'node:child_process';
import { cp, symlink } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url));

/** Builds a copy of the server in `directory`, so that tests run the production bundle and share no output. */
export async function buildInstallation(directory) {
  const isSource = (path) => !['node_modules', 'dist'].includes(basename(path));
  for (const path of ['package.json', 'tsconfig.base.json', 'server']) {
    await cp(join(PROJECT_DIRECTORY, path), join(directory, path), { recursive: true, filter: isSource });
  }
  for (const path of ['node_modules', 'server/node_modules']) {
    await symlink(join(PROJECT_DIRECTORY, path), join(directory, path), 'junction');
  }
  await promisify(execFile)(process.execPath, ['build.mjs'], { cwd: join(directory, 'server') });
}
