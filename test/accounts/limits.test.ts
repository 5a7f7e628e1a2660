import { randomUUID } from 'node:crypto';
import { setUpServer } from '../support/backends';
import { runSql } from '../support/database';
import { createUser } from '../support/factories';
import { readPasswordToken, waitForMail } from '../support/mail';

const RATE_LIMIT_PER_MINUTE = 20;

const server = setUpServer({ settings: { trustedProxyCount: 1, rateLimitPerMinute: RATE_LIMIT_PER_MINUTE } });
let user;
let clientCount = 0;
beforeEach(async () => {
  user = await createUser(server);
});

/** Posts to the test server as its proxy would for a client with an address of its own. */
function createForwardedClient() {
  clientCount += 1;
  const headers = { 'content-type': 'application/json', 'x-forwarded-for': `192.0.2.${clientCount}` };
  const postJson = (path, body) =>
    fetch(server.apiUrl + path, { method: 'POST', headers, body: JSON.stringify(body) });

  /** Sends the requests at once, and resolves with the number of replies of each status. */
  async function countStatuses(requestCount, path, buildBody) {
    const responses = await Promise.all(
      Array.from({ length: requestCount }, () => postJson(path, buildBody())),
    );
    const counts = {};
    for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
    return counts;
  }

  return {
    countStatuses,
    signIn: () => postJson('/auth/sign-in', user.credentials),
    failSignIns: (count) =>
      countStatuses(count, '/auth/sign-in', () => ({ ...user.credentials, password: 'wrong' })),
  };
}

const buildUnknownCredentials = () => ({ email: `${randomUUID()}@example.com`, password: 'wrong' });

describe('failed sign-ins', () => {
  test('a client gets 10 attempts on an account, also in parallel', async () => {
    expect(await createForwardedClient().failSignIns(14)).toEqual({ 401: 10, 429: 4 });
  });

  test('the limit holds for the right password, and says when to retry', async () => {
    const client = createForwardedClient();
    await client.failSignIns(10);
    const response = await client.signIn();

    expect(response.status).toBe(429);
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(60);
  });

  test('a stranger cannot lock the seller out', async () => {
    await createForwardedClient().failSignIns(14);

    expect((await createForwardedClient().signIn()).status).toBe(200);
  });

  test('a success resets the count', async () => {
    const client = createForwardedClient();
    await client.failSignIns(9);
    await client.signIn();

    expect(await client.failSignIns(2)).toEqual({ 401: 2 });
  });

  test('a client gets 100 attempts across accounts', async () => {
    expect(
      await createForwardedClient().countStatuses(102, '/auth/sign-in', buildUnknownCredentials),
    ).toEqual({ 401: 100, 429: 2 });
  });

  test('wrong confirmations of the password are limited too', async () => {
    const confirmWrongly = () =>
      user.captureError('changePassword', { password: 'wrong', newPassword: 'a new password' });
    await Promise.all(Array.from({ length: 10 }, confirmWrongly));

    expect(await confirmWrongly()).toMatchObject({ status: 429 });
  });
});

describe('mails', () => {
  test('a client can ask for 30 an hour', async () => {
    expect(await createForwardedClient().countStatuses(32, '/auth/reset', buildUnknownCredentials)).toEqual({
      202: 30,
      429: 2,
    });
  });

  test("an address gets 5 links an hour, which a stranger's further requests leave valid", async () => {
    const { email, password } = user.credentials;
    expect(
      await createForwardedClient().countStatuses(8, '/auth/reset', () => ({ email, language: 'en' })),
    ).toEqual({ 202: 8 });

    const token = readPasswordToken(await waitForMail(server, email, /Choose a new password/));
    expect(
      await runSql(server.settings.databaseUrl, 'select from password_tokens where email = $1', [email]),
    ).toHaveLength(5);
    expect(await server.anonymous.callRoute('confirmPasswordReset', { token, password })).toMatchObject({
      user: user.user,
    });
  });
});

test('the request rate is limited for each seller alone', async () => {
  await Promise.all(Array.from({ length: RATE_LIMIT_PER_MINUTE }, () => user.callRoute('getAccount')));
  const otherUser = await createUser(server);

  expect(await user.captureError('getAccount')).toMatchObject({
    status: 429,
    code: 'rate_limited',
    retryAfterSeconds: expect.any(Number),
  });
  expect(await otherUser.callRoute('getAccount')).toMatchObject({ user: otherUser.user });
});
