import { randomUUID } from 'node:crypto';
import { startSession } from '../support/actions';
import { setUpServer } from '../support/backends';
import { createTestClient } from '../support/client';
import { dumpTables, runSql } from '../support/database';
import { createUser } from '../support/factories';
import { readPasswordToken, waitForMail } from '../support/mail';

const NEW_PASSWORD = 'كلمة مرور جديدة';

const server = setUpServer();
let user;
let email;
beforeEach(async () => {
  user = await createUser(server);
  email = user.credentials.email;
});

const confirmToken = (token, password = NEW_PASSWORD) =>
  server.anonymous.callRoute('confirmPasswordReset', { token, password });
const signInWith = (password) => server.anonymous.callRoute('signIn', { email, password });

async function requestResetToken(routeName = 'requestPasswordReset') {
  await server.anonymous.callRoute(routeName, { email, language: 'en' });
  return readPasswordToken(await waitForMail(server, email, /Choose a new password/));
}

describe('mailed links', () => {
  test('a sign-up link creates the account and signs in', async () => {
    email = `${randomUUID()}@example.com`;
    await server.anonymous.callRoute('signUp', { email, language: 'en' });
    const session = await confirmToken(readPasswordToken(await waitForMail(server, email)));

    expect(await createTestClient(server.apiUrl, session).callRoute('getAccount')).toMatchObject({
      user: { email, language: 'en' },
      store: null,
    });
  });

  test.each(['requestPasswordReset', 'signUp'])(
    "%s mails a link that replaces a known user's password",
    async (routeName) => {
      await confirmToken(await requestResetToken(routeName));

      expect(await signInWith(NEW_PASSWORD)).toMatchObject({ user: user.user });
      await expect(signInWith(user.credentials.password)).rejects.toMatchObject({ status: 401 });
    },
  );

  test.each(['requestPasswordReset', 'signUp'])(
    '%s answers known and unknown addresses alike',
    async (routeName) => {
      for (const address of [email, `${randomUUID()}@example.com`]) {
        const response = await server.anonymous.sendRequest(routeName, { email: address });
        expect([response.status, await response.text()]).toEqual([202, '']);
      }
    },
  );

  test('a reset for an unknown address issues no token', async () => {
    await server.anonymous.callRoute('requestPasswordReset', { email: 'unknown@example.com' });

    expect(
      await runSql(
        server.settings.databaseUrl,
        "select from password_tokens where email = 'unknown@example.com'",
      ),
    ).toEqual([]);
  });

  test('a link works once', async () => {
    const token = await requestResetToken();
    await confirmToken(token);

    await expect(confirmToken(token)).rejects.toMatchObject({ status: 422, code: 'token_invalid' });
  });

  test('a reset link expires after 2 hours', async () => {
    const token = await requestResetToken();
    server.clock.advanceBy({ hours: 2 });

    await expect(confirmToken(token)).rejects.toMatchObject({ code: 'token_invalid' });
  });

  test('a password that is too short does not use up the link', async () => {
    const token = await requestResetToken();

    await expect(confirmToken(token, '1234567')).rejects.toMatchObject({
      fields: [{ path: 'password', code: 'too_short', limit: 8 }],
    });
    expect(await confirmToken(token)).toMatchObject({ user: user.user });
  });

  test('a reset ends the other sign-ins', async () => {
    await confirmToken(await requestResetToken());

    expect(await user.captureError('getAccount')).toMatchObject({ status: 401 });
  });

  test('the marketplace cannot invite a known address', async () => {
    expect(await server.platform.captureError('inviteSeller', { email })).toMatchObject({
      status: 422,
      code: 'email_taken',
    });
  });
});

describe('changing the password', () => {
  const changePassword = (password = user.credentials.password, options = {}) =>
    user.callRoute('changePassword', { password, newPassword: NEW_PASSWORD }, options);

  test('replaces it', async () => {
    await changePassword();

    expect(await signInWith(NEW_PASSWORD)).toMatchObject({ user: user.user });
    await expect(signInWith(user.credentials.password)).rejects.toMatchObject({ status: 401 });
  });

  test('needs the current one', async () => {
    await expect(changePassword('wrong')).rejects.toMatchObject({ status: 422, code: 'password_incorrect' });
  });

  test('ends the other sign-ins and keeps this one', async () => {
    const otherSession = await startSession(user);
    await changePassword();

    expect(await otherSession.captureError('getAccount')).toMatchObject({ status: 401 });
    expect(await user.callRoute('getAccount')).toMatchObject({ user: user.user });
  });

  test('voids the links that were mailed before', async () => {
    const token = await requestResetToken();
    await changePassword();

    await expect(confirmToken(token)).rejects.toMatchObject({ code: 'token_invalid' });
  });

  test('succeeds again when it is repeated with its key', async () => {
    const options = { idempotencyKey: randomUUID() };
    await changePassword(user.credentials.password, options);

    await expect(changePassword(user.credentials.password, options)).resolves.toBeUndefined();
  });
});

test('the database holds an argon2id hash, and no password or token', async () => {
  const secrets = [await requestResetToken(), user.credentials.password, user.getTokens().refreshToken];
  const dump = await dumpTables(server.settings.databaseUrl);

  expect(dump).toContain('$argon2id$');
  expect(secrets.filter((secret) => dump.includes(secret))).toEqual([]);
});

test('a sign-in that is unused for 90 days needs the password again', async () => {
  server.clock.advanceBy({ days: 90 });

  expect(await user.captureError('getAccount')).toMatchObject({ status: 401 });
});
