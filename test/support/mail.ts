import { waitUntil } from './waitUntil';

function listMails(server, address) {
  return server.mailer.mails.filter((mail) => mail.to === address);
}

export function waitForMail(server, address, textPattern = /./) {
  return waitUntil(() => listMails(server, address).findLast((mail) => textPattern.test(mail.text)));
}

export function readPasswordToken(mail) {
  return /set-password\?token=(\S+)/.exec(mail.text)[1];
}
