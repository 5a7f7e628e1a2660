import type { Mail, Mailer } from '@midmak/server/services';

export interface MemoryMailer extends Mailer {
  /** Oldest first. */
  mails: Mail[];
}

export function createMemoryMailer(): MemoryMailer {
  const mails: Mail[] = [];
  return {
    mails,
    async sendMail(mail) {
      mails.push(mail);
    },
  };
}
