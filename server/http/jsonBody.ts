import express, { type RequestHandler } from 'express';
import { ApiError } from '@midmak/domain/contract/errors';
import { LIMITS } from '@midmak/domain/contract/limits';

const readJsonBody = express.json({ limit: LIMITS.jsonBodyBytes });

export const parseJsonBody: RequestHandler = (request, response, next) => {
  const hasOtherContent = request.is('json') === false && request.headers['content-length'] !== '0';
  if (hasOtherContent) throw new ApiError('invalid_json');
  readJsonBody(request, response, (error?: unknown) => {
    if (!error && !Array.isArray(request.body)) return next();
    const isTooLarge = (error as { type?: string } | undefined)?.type === 'entity.too.large';
    next(new ApiError(isTooLarge ? 'body_too_large' : 'invalid_json'));
  });
};
