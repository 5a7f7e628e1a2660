import { startSession } from '../support/actions';
import { describeBackends } from '../support/backends';
import { createTestClient } from '../support/client';
import { createUser } from '../support/factories';

describeBackends((server) => {
  let user;
  beforeEach(async () => {
    user = await createUser(server);
  });

  const refreshTokens = ({ refreshToken }) => server.anonymous.callRoute('refreshTokens', { refreshToken });
  const getAccessStatus = async ({ accessToken }) =>
    (await createTestClient(server.apiUrl, { accessToken }).sendRequest('getAccount')).status;

  test('sign-in ignores the case and outer spaces of the email', async () => {
    const credentials = { ...user.credentials, email: ` ${user.credentials.email.toUpperCase()} ` };

    expect(await server.anonymous.callRoute('signIn', credentials)).toMatchObject({ user: user.user });
  });

  test('a wrong password and an unknown address get the same answer', async () => {
    const wrongPassword = await server.anonymous.captureError('signIn', {
      ...user.credentials,
      password: 'wrong',
    });
    const unknownAddress = await server.anonymous.captureError('signIn', {
      ...user.credentials,
      email: 'unknown@example.com',
    });

    expect(wrongPassword).toMatchObject({ status: 401, code: 'invalid_credentials' });
    expect(unknownAddress.toJSON()).toEqual(wrongPassword.toJSON());
  });

  test('an access token expires after 15 minutes, and a refresh replaces it', async () => {
    server.clock.advanceBy({ seconds: 15 * 60 });

    expect(await getAccessStatus(user.getTokens())).toBe(401);
    expect(await getAccessStatus(await refreshTokens(user.getTokens()))).toBe(200);
  });

  test('a repeated refresh gives the same successor', async () => {
    const { refreshToken } = await refreshTokens(user.getTokens());

    expect(refreshToken).not.toBe(user.getTokens().refreshToken);
    expect(await refreshTokens(user.getTokens())).toMatchObject({ refreshToken });
  });

  test('a reuse after the successor was used ends the sign-in', async () => {
    const latestTokens = await refreshTokens(await refreshTokens(user.getTokens()));

    await expect(refreshTokens(user.getTokens())).rejects.toMatchObject({ status: 401 });
    await expect(refreshTokens(latestTokens)).rejects.toMatchObject({ status: 401 });
    expect(await getAccessStatus(latestTokens)).toBe(401);
  });

  test('an altered refresh token is refused and ends no sign-in', async () => {
    await expect(refreshTokens({ refreshToken: `${user.getTokens().refreshToken}x` })).rejects.toMatchObject({
      status: 401,
    });
    expect(await getAccessStatus(user.getTokens())).toBe(200);
  });

  test('sign-out ends that sign-in at once and no other', async () => {
    const tokens = (await startSession(user)).getTokens();
    await server.anonymous.callRoute('signOut', tokens);

    expect(await getAccessStatus(tokens)).toBe(401);
    await expect(refreshTokens(tokens)).rejects.toMatchObject({ status: 401 });
    expect(await getAccessStatus(user.getTokens())).toBe(200);
  });

  describe('with cookie: true', () => {
    async function postWithCookie(path, setCookie = '', fields = {}) {
      const response = await fetch(server.apiUrl + path, {
        method: 'POST',
        headers: { 'content-type': 'application/json', cookie: setCookie.split(';')[0] },
        body: JSON.stringify({ ...fields, cookie: true }),
      });
      return {
        status: response.status,
        body: await response.text(),
        setCookie: response.headers.get('set-cookie'),
      };
    }

    let signIn;
    beforeEach(async () => {
      signIn = await postWithCookie('/auth/sign-in', '', user.credentials);
    });

    test('the refresh token is an HttpOnly, SameSite cookie and in no body', () => {
      expect(signIn.setCookie).toMatch(/; Path=\/api\/auth;.*; HttpOnly; SameSite=Strict$/);
      expect(signIn.body).not.toContain('refreshToken');
    });

    test('a refresh rotates the cookie', async () => {
      const refresh = await postWithCookie('/auth/refresh', signIn.setCookie);

      expect(JSON.parse(refresh.body)).toEqual({ accessToken: expect.any(String) });
      expect(refresh.setCookie.split(';')[0]).not.toBe(signIn.setCookie.split(';')[0]);
    });

    test('sign-out clears the cookie and voids its token', async () => {
      const signOut = await postWithCookie('/auth/sign-out', signIn.setCookie);

      expect(signOut.setCookie).toMatch(/^midmak_refresh=;/);
      expect(await postWithCookie('/auth/refresh', signIn.setCookie)).toMatchObject({ status: 401 });
    });
  });

  describe('store setup', () => {
    const fields = { name: 'مؤسسة البناء', crNumber: '١٠١٠ ١٢٣٤٥٦', city: 'الرياض' };

    test('the store defaults to SAR in Riyadh, and comes with the next sign-in', async () => {
      const store = await user.callRoute('createStore', fields);

      expect(store).toMatchObject({ crNumber: '1010123456', currency: 'SAR', timeZone: 'Asia/Riyadh' });
      expect(await server.anonymous.callRoute('signIn', user.credentials)).toMatchObject({ store });
    });

    test('an update cannot change the currency', async () => {
      await user.callRoute('createStore', { ...fields, currency: 'AED' });

      expect(await user.captureError('updateStore', { ...fields, currency: 'SAR' })).toMatchObject({
        code: 'currency_fixed',
      });
      expect(await user.callRoute('updateStore', { ...fields, city: 'دبي' })).toMatchObject({
        city: 'دبي',
        currency: 'AED',
        timeZone: 'Asia/Dubai',
      });
    });

    test('a second store is refused', async () => {
      await user.callRoute('createStore', fields);

      expect(await user.captureError('createStore', fields)).toMatchObject({ code: 'store_exists' });
    });
  });
});
