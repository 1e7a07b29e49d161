import { existsSync } from 'node:fs';
import path from 'node:path';
import { createApp } from './app';
import type { Context } from './context';
import { createPool } from './database';
import { createAppStoreVerifier } from './entitlement/appStore';
import type { ReceiptVerifier } from './entitlement/verifier';
import { DEFAULT_LIMITS } from './limits';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/smtp';
import { migrate } from './migrate';
import { reasonOf, runProgram, untilAskedToStop } from './program';
import { serve } from './serve';
import { MEGABYTE, readSettings, serverSettings, type Settings } from './settings';

// This file runs as dist/server/main.js.
const WEB_FOLDER = path.join(__dirname, '../web');

function verifiersFor(settings: Settings): ReceiptVerifier[] {
  const {
    APP_STORE_ROOT_CERTIFICATE: root,
    APP_STORE_BUNDLE_ID: bundleId,
    APP_STORE_PRODUCT_IDS: productIds,
    APP_STORE_ENVIRONMENTS: environments,
  } = settings;
  return root && bundleId && productIds
    ? [createAppStoreVerifier({ root, bundleId, productIds, environments })]
    : [];
}

runProgram(async () => {
  const settings = readSettings(serverSettings, process.env);
  const { DATABASE_URL: databaseUrl, HOST: host } = settings;
  const logger = createLogger(settings.LOG_LEVEL);

  const migrations = await migrate(databaseUrl).catch((cause) => {
    throw new Error(`The database at DATABASE_URL cannot be used: ${reasonOf(cause)}`, { cause });
  });
  if (migrations.length > 0) logger.info({ migrations }, 'Migrated the database');

  const context: Context = {
    pool: createPool(databaseUrl, logger, settings.DATABASE_CONNECTIONS),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    verifiers: verifiersFor(settings),
    clock: Date.now,
    logger,
    authSecret: settings.AUTH_SECRET,
    limits: { ...DEFAULT_LIMITS, storageBytes: settings.STORAGE_QUOTA_MB * MEGABYTE },
  };

  const webFolder = existsSync(WEB_FOLDER) ? WEB_FOLDER : undefined;
  if (!webFolder) logger.warn('The web app has not been built, so only the API is served');
  const app = createApp(context, { webFolder, trustedProxies: settings.TRUSTED_PROXIES });

  const stopRequest = untilAskedToStop();
  const server = await serve(app, context, host, settings.PORT).catch((cause) => {
    throw new Error(`HOST and PORT cannot be used: ${reasonOf(cause)}`, { cause });
  });
  logger.info({ host, port: server.port }, 'Listening');

  await stopRequest;
  logger.info('Stopping');
  await server.close();
});
