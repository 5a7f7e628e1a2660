import nodemailer from 'nodemailer';
import type { Mailer } from '../services';

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = nodemailer.createTransport(smtpUrl);
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
