import express, { type RequestHandler } from 'express';
import multer from 'multer';
import { ApiError, createFieldError } from '@midmak/domain/contract/errors';
import { LIMITS } from '@midmak/domain/contract/limits';
import type { Route } from '@midmak/domain/contract/route';

const MAX_MULTIPART_FIELDS = 10;

const readJsonBody = express.json({ limit: LIMITS.jsonBodyBytes });

const parseJsonBody: RequestHandler = (request, response, next) => {
  const hasOtherContent = request.is('json') === false && request.headers['content-length'] !== '0';
  if (hasOtherContent) throw new ApiError('invalid_json');
  readJsonBody(request, response, (error?: unknown) => {
    if (!error && !Array.isArray(request.body)) return next();
    const isTooLarge = (error as { type?: string } | undefined)?.type === 'entity.too.large';
    next(new ApiError(isTooLarge ? 'body_too_large' : 'invalid_json'));
  });
};

function createMultipartParser(maxFileBytes: number): RequestHandler {
  const readMultipartBody = multer({
    defParamCharset: 'utf8',
    limits: {
      fileSize: maxFileBytes,
      files: 1,
      fields: MAX_MULTIPART_FIELDS,
      fieldSize: LIMITS.jsonBodyBytes,
    },
  }).single('file');

  return (request, response, next) => {
    readMultipartBody(request, response, (error?: unknown) => {
      if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
        return next(createFieldError('file', 'file_too_large', maxFileBytes));
      }
      if (error)
        return next(new ApiError('malformed_request', { message: 'The multipart body cannot be parsed' }));
      next(request.file ? undefined : createFieldError('file', 'required'));
    });
  };
}

export function createBodyParsers(route: Route): RequestHandler[] {
  if (route.method === 'GET') return [];
  return [route.maxFileBytes ? createMultipartParser(route.maxFileBytes) : parseJsonBody];
}
