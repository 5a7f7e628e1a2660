import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { readSettings } from '@midmak/server/settings';
import { createDeployment } from '../support/deployment/deployment';

let deployment;
beforeAll(async () => {
  deployment = await createDeployment();
});
afterAll(() => deployment.stop());

async function captureStartFailure(overrides) {
  const serverProcess = deployment.spawnInstance(overrides);
  expect(await serverProcess.exitCode).toBe(1);
  return serverProcess.stderrLines.join('\n');
}

test('the server exits and names every missing or invalid setting, without its value', async () => {
  const output = await captureStartFailure({ AUTH_SECRET: 'short-secret', SMTP_URL: undefined });

  expect(output).toBe(
    'Invalid settings:\n  AUTH_SECRET: must have at least 32 characters\n  SMTP_URL: is not set',
  );
});

test('the server exits and names FILES_DIR when it is not a directory', async () => {
  const path = join(deployment.directory, 'regular-file');
  await writeFile(path, '');

  expect(await captureStartFailure({ FILES_DIR: path })).toMatch(/^FILES_DIR is not a writable directory/);
});

test('the server exits and names DATABASE_URL when the database does not exist', async () => {
  const output = await captureStartFailure({
    DATABASE_URL: `${deployment.environment.DATABASE_URL}_missing`,
  });

  expect(output).toMatch(/^Cannot connect to DATABASE_URL: .*_missing/);
});

test.each([
  ['PUBLIC_URL', 'http://sellers.example.com'],
  ['PUBLIC_URL', 'https://example.com/sellers'],
  ['PORT', 'eighty'],
  ['WEBHOOK_URL', 'https://user:password@example.com/webhooks'],
  ['WEBHOOK_SECRET', ''],
  ['WEBHOOK_SECRET', `whsec_${'a'.repeat(33)}`],
])('%s=%s is refused', (name, value) => {
  expect(() => readSettings({ ...deployment.environment, [name]: value })).toThrow(`${name}: `);
});

test('by default the server listens on loopback and trusts no proxy', () => {
  const settings = readSettings({
    ...deployment.environment,
    HOST: undefined,
    TRUSTED_PROXY_COUNT: undefined,
  });

  expect(settings).toMatchObject({ host: 'localhost', trustedProxyCount: 0 });
});
