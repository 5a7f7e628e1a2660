import { ApiError } from '@midmak/domain/contract/errors';

/** No response came from the API. A write may or may not have been applied. */
export class NetworkError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'NetworkError';
  }
}

/** Whether the server examined the request and rejected it, so that sending it again cannot help. */
export function isRejection(error: unknown): error is ApiError {
  return (
    error instanceof ApiError && error.status < 500 && error.status !== 429 && error.code !== 'unauthorized'
  );
}

export function hasErrorCode(error: unknown, code: ApiError['code']): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** A rejection handler that turns a 404 into null. */
export function resolveNotFound(error: unknown): null {
  if (hasErrorCode(error, 'not_found')) return null;
  throw error;
}
