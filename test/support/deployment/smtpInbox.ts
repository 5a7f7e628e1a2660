import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export async function startSmtpInbox() {
  const mails = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, _session, acknowledge) {
      simpleParser(stream).then((mail) => {
        mails.push(mail);
        acknowledge();
      }, acknowledge);
    },
  });
  // A killed instance resets its connections.
  smtpServer.on('error', () => undefined);
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    listMails: (recipient) => mails.filter((mail) => mail.to.text === recipient),
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
