import cors from 'cors';
import express from 'express';
import { createApp } from '../../server/app';
import type { Context } from '../../server/context';
import { createPool } from '../../server/database';
import type { Listener } from '../../server/http/listen';
import { DEFAULT_LIMITS } from '../../server/limits';
import { createLogger } from '../../server/logger';
import { migrate } from '../../server/migrate';
import { serve } from '../../server/serve';
import { devStoreVerifier } from '../store/verifier';
import { createDatabaseIfMissing, localDatabaseUrl } from './postgres';
import { terminalMailer } from './terminalMailer';

/** The real server with stand-ins for mail and the store. Metro serves the app from `appOrigins`. */
export async function startDevServer(
  host: string,
  port: number,
  appOrigins: string[],
): Promise<Listener> {
  const databaseUrl = await localDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await migrate(databaseUrl);

  const logger = createLogger('warn');
  const context: Context = {
    pool: createPool(databaseUrl, logger),
    mailer: terminalMailer,
    verifiers: [devStoreVerifier],
    clock: Date.now,
    logger,
    authSecret: 'a secret that only development uses',
    limits: DEFAULT_LIMITS,
  };
  const crossOrigin = cors({ origin: appOrigins, exposedHeaders: 'Retry-After', maxAge: 600 });
  return serve(express().use(crossOrigin, createApp(context)), context, host, port);
}
