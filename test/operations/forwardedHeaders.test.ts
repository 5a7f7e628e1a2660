import { randomUUID } from 'node:crypto';
import { startTestServer } from '../support/server';

const ALLOWED_FAILURE_COUNT = 10;

let server, email;
beforeEach(() => {
  email = `${randomUUID()}@example.com`;
});

async function failSignIn(forwardedFor) {
  const response = await fetch(`${server.apiUrl}/auth/sign-in`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-forwarded-for': forwardedFor },
    body: JSON.stringify({ email, password: 'incorrect' }),
  });
  return (await response.json()).code;
}

async function exhaustSignInLimit(forwardedFor) {
  for (let attempt = 0; attempt < ALLOWED_FAILURE_COUNT; attempt += 1) await failSignIn(forwardedFor);
}

describe('with no trusted proxy', () => {
  beforeAll(async () => {
    server = await startTestServer();
  });
  afterAll(() => server.stop());

  test('a client cannot reset its limit with X-Forwarded-For', async () => {
    await exhaustSignInLimit('192.0.2.1');

    expect(await failSignIn('192.0.2.2')).toBe('rate_limited');
  });
});

describe('behind one trusted proxy', () => {
  beforeAll(async () => {
    server = await startTestServer({ settings: { trustedProxyCount: 1 } });
  });
  afterAll(() => server.stop());

  test('each client has a limit of its own', async () => {
    await exhaustSignInLimit('192.0.2.1');

    expect(await failSignIn('192.0.2.2')).toBe('invalid_credentials');
  });

  test("an entry that the client put before the proxy's is ignored", async () => {
    await exhaustSignInLimit('192.0.2.1');

    expect(await failSignIn('192.0.2.2, 192.0.2.1')).toBe('rate_limited');
  });
});
