import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

// Short, so that the app hears of a silent mail server before its own request times out.
const TIMEOUTS = { connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 10_000 };

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({ url, ...TIMEOUTS }, { from });
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}
