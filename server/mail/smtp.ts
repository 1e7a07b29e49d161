import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

// Short, so that the app hears of a silent mail server before its own request times out.
const TIMEOUTS = { connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 10_000 };

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  // Given an address, nodemailer reads its options from that alone.
  const url = new URL(smtpUrl);
  for (const [name, ms] of Object.entries(TIMEOUTS)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(ms));
  }
  const transport = createTransport(url.href, { from });
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}
