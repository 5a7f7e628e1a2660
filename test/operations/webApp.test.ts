import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startTestServer } from '../support/server';

const PAGE = '<!doctype html><script src="/_expo/app.js"></script>';
const SCRIPT = 'console.log("Midmak");\n'.repeat(200);

let server, webAppDirectory;
beforeAll(async () => {
  webAppDirectory = await mkdtemp(join(tmpdir(), 'midmak-test-'));
  await mkdir(join(webAppDirectory, '_expo'));
  await writeFile(join(webAppDirectory, 'index.html'), PAGE);
  await writeFile(join(webAppDirectory, '_expo/app.js'), SCRIPT);
  server = await startTestServer({ webAppDirectory });
});
afterAll(async () => {
  await server.stop();
  await rm(webAppDirectory, { recursive: true });
});

test.each(['gzip', 'br'])('a script is served with %s compression', async (encoding) => {
  const response = await fetch(`${server.origin}/_expo/app.js`, { headers: { 'accept-encoding': encoding } });

  expect(response.headers.get('content-encoding')).toBe(encoding);
  expect(await response.text()).toBe(SCRIPT);
});

test('a script is cached for good, and the page is revalidated', async () => {
  const [script, page] = [await fetch(`${server.origin}/_expo/app.js`), await fetch(server.origin)];

  expect(script.headers.get('cache-control')).toContain('immutable');
  expect(page.headers.get('cache-control')).toContain('max-age=0');
});

test.each(['/', '/set-password?token=a.b'])(
  '%s gets the page, under a policy that allows only its own scripts',
  async (path) => {
    const response = await fetch(server.origin + path);

    expect(await response.text()).toBe(PAGE);
    expect(response.headers.get('content-security-policy').split(';')).toEqual(
      expect.arrayContaining([
        "default-src 'self'",
        "script-src 'self' 'wasm-unsafe-eval'",
        "object-src 'none'",
        "base-uri 'none'",
        "frame-ancestors 'none'",
      ]),
    );
  },
);

test.each(['/_expo/missing.js', '/api/missing'])('%s answers 404 and not the page', async (path) => {
  const response = await fetch(server.origin + path);

  expect([response.status, (await response.json()).code]).toEqual([404, 'not_found']);
});
