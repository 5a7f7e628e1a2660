import type { Request, RequestHandler, Response } from 'express';
import { rateLimit } from 'express-rate-limit';
import { ApiError } from '@midmak/domain/contract/errors';
import type { Access } from '@midmak/domain/contract/route';
import { isSameSecret } from '../crypto';
import type { Settings } from '../settings';
import type { Backend, UserCaller } from './handlers';

export type AccessSettings = Pick<Settings, 'platformApiKey' | 'rateLimitPerMinute'>;

function readBearerToken(request: Request): string {
  const token = /^Bearer +(.+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new ApiError('unauthorized');
  return token;
}

export function getCaller(response: Response): UserCaller | null {
  return (response.locals.caller as UserCaller | undefined) ?? null;
}

/** The middleware for each kind of access. It runs before the body is read. */
export function createAccessControl<Context>(
  backend: Backend<Context>,
  settings: AccessSettings,
): Record<Access, RequestHandler[]> {
  const requirePlatformKey: RequestHandler = (request, _response, next) => {
    if (!isSameSecret(readBearerToken(request), settings.platformApiKey)) throw new ApiError('unauthorized');
    next();
  };
  const requireUser: RequestHandler = async (request, response, next) => {
    response.locals.caller = await backend.authenticateUser(backend.context, readBearerToken(request));
    next();
  };
  const requireStore: RequestHandler = (_request, response, next) => {
    if (!getCaller(response)?.storeId) throw new ApiError('store_required');
    next();
  };
  const limitRate = rateLimit({
    windowMs: 60_000,
    limit: settings.rateLimitPerMinute,
    legacyHeaders: false,
    standardHeaders: 'draft-7',
    keyGenerator: (_request, response) => String(getCaller(response)?.userId),
    handler: (_request, response, next) =>
      next(new ApiError('rate_limited', { retryAfterSeconds: Number(response.getHeader('Retry-After')) })),
  });

  return {
    public: [],
    platform: [requirePlatformKey],
    user: [requireUser, limitRate],
    store: [requireUser, limitRate, requireStore],
  };
}
