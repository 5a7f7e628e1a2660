import { randomUUID } from 'node:crypto';
import { open, unlink, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { classifyDiskError } from '../adapters/diskFileStore';
import type { FileStream } from '../services';

/**
 * Has `write` fill a temporary file, which is gone once the returned stream closes. A download thus takes no
 * memory, a slow one holds no database connection, and a failure is known before the first byte is sent.
 */
export async function spoolFile(write: (file: FileHandle) => Promise<void>): Promise<FileStream> {
  const path = join(tmpdir(), `midmak-export-${randomUUID()}`);
  let file: FileHandle | undefined;
  try {
    file = await open(path, 'wx+', 0o600);
    await unlink(path);
    await write(file);
    return { size: (await file.stat()).size, stream: file.createReadStream({ start: 0 }) };
  } catch (error) {
    await file?.close();
    throw classifyDiskError(error);
  }
}
