import type { Mailer } from '../../server/mail/mailer';

export const terminalMailer: Mailer = {
  async send({ to, subject }) {
    console.log(`\n  Mail to ${to}: ${subject}\n`);
  },
};
