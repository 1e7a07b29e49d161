import compression from 'compression';
import express, { type Express } from 'express';
import { authRoutes } from './auth/routes';
import type { Context } from './context';
import { entitlementRoutes } from './entitlement/routes';
import { answerErrors, notFound } from './http/errors';
import { logRequests } from './http/requestLog';
import { securityHeaders } from './http/securityHeaders';
import { webApp } from './http/webApp';
import { syncRoutes } from './sync/routes';

export interface AppOptions {
  /** The exported web app. Without it, only the API is served. */
  webFolder?: string;
  /** How many proxies stand in front. With none, `X-Forwarded-For` is ignored. */
  trustedProxies?: number;
}

export function createApp(
  context: Context,
  { webFolder, trustedProxies = 0 }: AppOptions = {},
): Express {
  const app = express().set('trust proxy', trustedProxies).disable('etag');

  app.use(logRequests(context.logger), securityHeaders, compression());
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.use(syncRoutes(context), authRoutes(context), entitlementRoutes(context));
  app.get('/health', async (_request, response) => {
    await context.pool.query('SELECT 1');
    response.json({ status: 'ok' });
  });
  app.use(['/auth', '/sync', '/entitlement'], notFound);

  if (webFolder) app.use(webApp(webFolder));
  app.use(notFound, answerErrors(context.logger));
  return app;
}
