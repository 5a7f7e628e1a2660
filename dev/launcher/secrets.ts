import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import type { Settings } from '@midmak/server/settings';

type Secrets = Pick<Settings, 'authSecret' | 'platformApiKey'>;

function generateSecrets(): Secrets {
  return { authSecret: randomBytes(32).toString('hex'), platformApiKey: randomBytes(32).toString('hex') };
}

/** Creates the file on the first call, readable by its owner alone. */
export function loadSecrets(filePath: string): Secrets {
  if (!existsSync(filePath)) {
    mkdirSync(dirname(filePath), { recursive: true, mode: 0o700 });
    writeFileSync(filePath, JSON.stringify(generateSecrets(), null, 2), { mode: 0o600, flush: true });
  }
  return JSON.parse(readFileSync(filePath, 'utf8')) as Secrets;
}
