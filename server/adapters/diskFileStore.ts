import { access, constants, mkdir, open, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { ApiError } from '@midmak/domain/contract/errors';
import type { FileStore } from '../services';

function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return codes.includes((error as NodeJS.ErrnoException).code ?? '');
}

export function classifyDiskError(error: unknown): unknown {
  return hasErrorCode(error, 'ENOSPC', 'EDQUOT') ? new ApiError('storage_full') : error;
}

export async function assertWritableDirectory(filesDirectory: string): Promise<void> {
  try {
    await mkdir(filesDirectory, { recursive: true });
    await access(filesDirectory, constants.W_OK);
  } catch (error) {
    throw new Error(`FILES_DIR is not a writable directory: ${(error as Error).message}`);
  }
}

async function syncDirectory(path: string): Promise<void> {
  // Windows cannot open a directory, and makes its entries durable with the file.
  if (process.platform === 'win32') return;
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

/** Keys start with a UUID; its first two characters name a subdirectory. */
export function getFilePath(rootDirectory: string, key: string): string {
  return join(rootDirectory, key.slice(0, 2), key);
}

/** A key is written only once. */
export function createDiskFileStore(rootDirectory: string): FileStore {
  const getPath = (key: string): string => getFilePath(rootDirectory, key);

  return {
    async writeFile(key, content) {
      const path = getPath(key);
      try {
        if (await mkdir(dirname(path), { recursive: true })) await syncDirectory(rootDirectory);
        await writeFile(path, content, { flush: true });
        await syncDirectory(dirname(path));
      } catch (error) {
        await rm(path, { force: true });
        throw classifyDiskError(error);
      }
    },
    async readFile(key) {
      try {
        const { size } = await stat(getPath(key));
        return { size, stream: (await open(getPath(key))).createReadStream() };
      } catch (error) {
        if (hasErrorCode(error, 'ENOENT')) return null;
        throw error;
      }
    },
    deleteFile: (key) => rm(getPath(key), { force: true }),
  };
}
