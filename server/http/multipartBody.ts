import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import pLimit from 'p-limit';
import { ApiError, createFieldError } from '@midmak/domain/contract/errors';
import { classifyDiskError } from '../adapters/diskFileStore';
import { createStoreQueue } from '../writes/storeQueue';
import { getCaller } from './accessControl';
import type { UploadedFile } from './handlers';

const PART_LIMITS = { files: 1, fields: 10, fieldSize: 64 * 1024 };
const MAX_FILES_IN_MEMORY = 4;

type MultipartReader = <Output>(
  request: Request,
  response: Response,
  handleFile: (file: UploadedFile) => Promise<Output>,
) => Promise<Output>;

function classifyMultipartError(error: Error, maxFileBytes: number): unknown {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return createFieldError('file', 'file_too_large', maxFileBytes);
  }
  if ('syscall' in error) return classifyDiskError(error);
  return new ApiError('malformed_request', {
    message: `The multipart body cannot be parsed: ${error.message}`,
  });
}

/**
 * Spools the file to disk as it arrives, and loads only a few files of the route at a time. Memory thus
 * stays bounded under any number of uploads, and a slow sender delays nobody.
 */
export function createMultipartReader(maxFileBytes: number): MultipartReader {
  const limits = { ...PART_LIMITS, fileSize: maxFileBytes };
  const limitFilesInMemory = pLimit(MAX_FILES_IN_MEMORY);
  const storeQueue = createStoreQueue();

  async function spoolFile(request: Request, response: Response, dest: string): Promise<Express.Multer.File> {
    // multer never calls back for a request that was aborted before it began to read.
    if (request.destroyed) throw new ApiError('malformed_request');
    const readBody = multer({ dest, limits, defParamCharset: 'utf8' }).single('file');
    await promisify(readBody)(request, response).catch((error: Error) => {
      throw classifyMultipartError(error, maxFileBytes);
    });
    if (!request.file) throw createFieldError('file', 'required');
    return request.file;
  }

  return async (request, response, handleFile) => {
    const directory = await mkdtemp(join(tmpdir(), 'midmak-upload-')).catch((error: unknown) => {
      throw classifyDiskError(error);
    });
    try {
      const { originalname, path } = await spoolFile(request, response, directory);
      return await storeQueue.runTask(String(getCaller(response)?.storeId), () =>
        limitFilesInMemory(async () => handleFile({ name: originalname, content: await readFile(path) })),
      );
    } finally {
      await rm(directory, { recursive: true, force: true, maxRetries: 2 });
    }
  };
}
