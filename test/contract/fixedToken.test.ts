import { FIXED_ACCESS_TOKEN } from '@midmak/dev/fake/modules/sessions';
import { setUpFake } from '../support/backends';
import { createTestClient } from '../support/client';
import { createUser } from '../support/factories';

const credentials = { email: 'fixed@example.com', password: 'a test password' };
const fake = setUpFake({ testUserEmail: credentials.email });

beforeAll(async () => {
  const { token } = await fake.platform.callRoute('inviteSeller', credentials);
  await fake.anonymous.callRoute('confirmPasswordReset', { ...credentials, token });
});

test('the test user signs in with the fixed token', async () => {
  expect(await fake.anonymous.callRoute('signIn', credentials)).toMatchObject({
    accessToken: FIXED_ACCESS_TOKEN,
  });
});

test('the fixed token stays with the test user when another user signs in', async () => {
  await createUser(fake);
  const client = createTestClient(fake.apiUrl, { accessToken: FIXED_ACCESS_TOKEN });

  expect(await client.callRoute('getAccount')).toMatchObject({ user: { email: credentials.email } });
});
