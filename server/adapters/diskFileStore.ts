import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { ApiError } from '@midmak/domain/contract/errors';
import type { FileStore } from '../services';

function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return codes.includes((error as NodeJS.ErrnoException).code ?? '');
}

async function syncDirectory(path: string): Promise<void> {
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

/** Keys start with a UUID; its first two characters name a subdirectory. A key is written only once. */
export function createDiskFileStore(rootDirectory: string): FileStore {
  const getPath = (key: string): string => join(rootDirectory, key.slice(0, 2), key);

  return {
    async writeFile(key, content) {
      const path = getPath(key);
      try {
        await mkdir(dirname(path), { recursive: true });
        await writeFile(path, content, { flush: true });
        // Windows cannot open a directory, and makes its entries durable with the file.
        if (process.platform !== 'win32') await syncDirectory(dirname(path));
      } catch (error) {
        await rm(path, { force: true });
        throw hasErrorCode(error, 'ENOSPC', 'EDQUOT') ? new ApiError('storage_full') : error;
      }
    },
    async readFile(key) {
      try {
        return await readFile(getPath(key));
      } catch (error) {
        if (hasErrorCode(error, 'ENOENT')) return null;
        throw error;
      }
    },
    deleteFile: (key) => rm(getPath(key), { force: true }),
  };
}
