import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import type { Logger } from 'winston';
import { ApiError } from '@midmak/domain/contract/errors';
import type { Settings } from '../settings';
import { createApiRouter } from './apiRouter';
import { createErrorHandler } from './errorHandler';
import type { Backend } from './handlers';
import { createRequestLogger } from './requestLogger';
import { createSecurityHeaders } from './securityHeaders';
import { createWebAppRouter } from './webApp';

export type HttpSettings = Pick<
  Settings,
  'publicUrl' | 'appUrl' | 'platformApiKey' | 'rateLimitPerMinute' | 'trustedProxyCount'
>;

interface ExpressAppOptions<Context> {
  backend: Backend<Context>;
  settings: HttpSettings;
  logger: Logger;
  webAppDirectory?: string;
}

function rejectUnknownRoute(): never {
  throw new ApiError('not_found', { message: 'The route does not exist' });
}

export function createExpressApp<Context>({
  backend,
  settings,
  logger,
  webAppDirectory,
}: ExpressAppOptions<Context>): Express {
  const app = express();
  app.set('trust proxy', settings.trustedProxyCount);
  app.set('etag', false);
  app.disable('x-powered-by');

  app.use(createRequestLogger(logger), createSecurityHeaders(settings.publicUrl), compression());
  if (settings.appUrl !== settings.publicUrl) {
    const exposedHeaders = ['Retry-After', 'Content-Disposition'];
    app.use(cors({ origin: [settings.appUrl], credentials: true, exposedHeaders, maxAge: 7200 }));
  }
  app.use('/api', createApiRouter(backend, settings), rejectUnknownRoute);
  if (webAppDirectory) app.use(createWebAppRouter(webAppDirectory));
  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(logger));
  return app;
}
