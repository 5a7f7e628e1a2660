import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { createSmtpMailer } from '@midmak/server/adapters/smtpMailer';
import { createUser } from '../support/factories';
import { readPasswordToken } from '../support/mail';
import { startTestServer } from '../support/server';
import { waitUntil } from '../support/waitUntil';

const receivedMails = [];
let isListenerDown = false;
let refusedConnectionCount = 0;
let server;

const listener = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onConnect(_session, callback) {
    if (!isListenerDown) return callback();
    refusedConnectionCount += 1;
    callback(Object.assign(new Error('Service not available'), { responseCode: 421 }));
  },
  onData(stream, _session, callback) {
    simpleParser(stream).then((mail) => {
      receivedMails.push(mail);
      callback();
    }, callback);
  },
});

function waitForDelivery(email, subjectPattern = /./) {
  return waitUntil(() =>
    receivedMails.find((mail) => mail.to.text === email && subjectPattern.test(mail.subject)),
  );
}

beforeAll(async () => {
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  const mailer = createSmtpMailer(
    `smtp://127.0.0.1:${listener.server.address().port}`,
    'Midmak <no-reply@example.com>',
  );
  server = await startTestServer({ services: { mailer } });
});

afterAll(async () => {
  await server.stop();
  await new Promise((resolve) => listener.close(resolve));
});

test.each([
  [undefined, 'أهلاً بك في مدماك', 'rtl'],
  ['en', 'Welcome to Midmak', 'ltr'],
])('a sign-up with the language %p is mailed as %s', async (language, subject, direction) => {
  const email = `${randomUUID()}@example.com`;
  await server.anonymous.callRoute('signUp', { email, language });

  expect(await waitForDelivery(email)).toMatchObject({
    subject,
    from: { value: [{ name: 'Midmak', address: 'no-reply@example.com' }] },
    text: expect.stringContaining(`${server.origin}/set-password?token=`),
    html: expect.stringContaining(`dir="${direction}"><p>`),
  });
});

test('an invitation mails the token that the marketplace was given', async () => {
  const email = `${randomUUID()}@example.com`;
  const { token } = await server.platform.callRoute('inviteSeller', { email });

  expect(readPasswordToken(await waitForDelivery(email))).toBe(token);
});

test("a reset is mailed in the user's saved language", async () => {
  const user = await createUser(server);
  const { email } = user.credentials;
  await waitForDelivery(email);
  await user.callRoute('updateProfile', { language: 'en' });
  await server.anonymous.callRoute('requestPasswordReset', { email });

  expect((await waitForDelivery(email, /password/)).subject).toBe('A new password for your Midmak account');
});

test('a mail server that is down delays the mail, whose link then works', async () => {
  const email = `${randomUUID()}@example.com`;
  isListenerDown = true;
  await server.anonymous.callRoute('signUp', { email });
  await waitUntil(() => refusedConnectionCount > 0);
  isListenerDown = false;

  const token = readPasswordToken(await waitForDelivery(email));
  expect(
    await server.anonymous.callRoute('confirmPasswordReset', { token, password: randomUUID() }),
  ).toMatchObject({ user: { email } });
});
