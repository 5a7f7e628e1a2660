import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'winston';
import { ApiError } from '@midmak/domain/contract/errors';
import { DatabaseUnavailableError } from '../db/pool';
import { REQUEST_ID_HEADER } from './requestLogger';

const DEFAULT_RETRY_AFTER_SECONDS = 5;

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof DatabaseUnavailableError) return new ApiError('unavailable');
  // Express marks a request that it cannot route or serve, such as a broken percent escape, with a 4xx status.
  const { status } = error as { status?: number };
  return new ApiError(status !== undefined && status < 500 ? 'malformed_request' : 'internal_error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: Error, _request, response, _next) => {
    const apiError = convertToApiError(error);
    if (apiError.status >= 500) {
      // Only the stack: the other properties of a PostgreSQL error quote row values.
      logger.error('Request failed', {
        requestId: response.getHeader(REQUEST_ID_HEADER),
        error: error.stack,
      });
    }
    if (response.headersSent) return void response.destroy();
    if (apiError.status === 429 || apiError.status === 503) {
      response.setHeader('Retry-After', apiError.retryAfterSeconds ?? DEFAULT_RETRY_AFTER_SECONDS);
    }
    response.status(apiError.status).json(apiError);
  };
}
