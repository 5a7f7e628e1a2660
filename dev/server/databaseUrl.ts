import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

const ENV_FILES = [new URL('../../.env', import.meta.url), new URL('../.env.example', import.meta.url)];

/** DATABASE_URL from the environment, else from `.env`, else from `dev/.env.example`. */
export function readDatabaseUrl(): string {
  const fileVariables = ENV_FILES.filter(existsSync).map(
    (file) => parseEnv(readFileSync(file, 'utf8')) as NodeJS.ProcessEnv,
  );
  const databaseUrl = [process.env, ...fileVariables]
    .map((variables) => variables.DATABASE_URL)
    .find(Boolean);
  if (!databaseUrl) throw new Error('DATABASE_URL is not set');
  return databaseUrl;
}

/** The address of another database on the same PostgreSQL server. */
export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${encodeURIComponent(name)}`;
  return url.toString();
}
