import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import type { Logger } from 'winston';

export const REQUEST_ID_HEADER = 'X-Request-Id';

/** Logs no query, header or body: they carry tokens, passwords and IBANs. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const requestId = randomUUID();
    const startTime = performance.now();
    const { method, path } = request;
    response.setHeader(REQUEST_ID_HEADER, requestId);
    response.on('close', () => {
      const durationMs = Math.round(performance.now() - startTime);
      logger.log({
        level: 'info',
        message: 'Request',
        requestId,
        method,
        path,
        // Null when the client closed the connection before the answer.
        status: response.headersSent ? response.statusCode : null,
        durationMs,
      });
    });
    next();
  };
}
