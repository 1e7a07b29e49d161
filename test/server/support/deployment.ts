import { codeIn } from '../../support/server';
import { createTestDatabase } from '../../support/serverDatabase';
import { buildProduction } from '../../support/serverProcess';
import { startSmtp } from './smtp';

/** The production build with a database and a mail server, for any number of processes. */
export async function deploy() {
  const build = buildProduction();
  const database = await createTestDatabase();
  const smtp = await startSmtp();
  const settings = { DATABASE_URL: database.url, SMTP_URL: smtp.url };
  return {
    folder: build.folder,
    databaseUrl: database.url,
    mails: smtp.mails,
    admin: (...args: string[]) => build.admin(args, { DATABASE_URL: database.url }),
    start: async (overrides: Record<string, string> = {}) => ({
      ...(await build.start({ ...settings, ...overrides })),
      codeFor: (email: string) => codeIn(smtp.mails, email),
    }),
    async stop() {
      build.remove();
      await Promise.all([smtp.stop(), database.drop()]);
    },
  };
}
