import { randomUUID } from 'node:crypto';
import { ApiError, requireRecord } from '@midmak/domain/contract/errors';
import { cleanFileName } from '@midmak/domain/rules/text';
import type { Context, ModuleHandlers } from '../../context';
import type { ApiRequest } from '../../http/handlers';
import { findCompletedWrite, writeOnce } from '../../writes/idempotency';
import { requireOwnRecord } from '../ownership';
import { deleteUploadFiles } from './cleanup';
import { encodeUpload } from './encoding';
import { findUpload, getFileKey } from './queries';
import { describeUpload, isDownloadAllowed, isPublicUpload } from './signedUrls';

/** Writes the files before the row, so that a row always has whole files. It takes no store lock. */
async function storeUpload(context: Context, request: ApiRequest<'createUpload'>): Promise<string> {
  const { input, file, caller } = request;
  const { contentType, files } = await encodeUpload(file.content, input.purpose);
  const id = randomUUID();
  await context.db.insertInto('pendingUploads').values({ id, createdAt: context.getNow() }).execute();
  try {
    for (const { variant, content } of files)
      await context.fileStore.writeFile(getFileKey(id, variant), content);
  } catch (error) {
    await deleteUploadFiles(context, id);
    throw error;
  }

  const fileName = cleanFileName(input.fileName ?? file.name);
  const row = {
    id,
    storeId: caller.storeId,
    purpose: input.purpose,
    contentType,
    fileName,
    lastUsedAt: context.getNow(),
  };
  const storedId = await writeOnce(
    context,
    request,
    async ({ db }) => {
      await db.insertInto('uploads').values(row).execute();
      await db.deleteFrom('pendingUploads').where('id', '=', id).execute();
    },
    { recordId: id },
  );
  if (storedId !== id) await deleteUploadFiles(context, id);
  return storedId;
}

export const uploadHandlers = {
  async createUpload(context, request) {
    const id = (await findCompletedWrite(context, request)) ?? (await storeUpload(context, request));
    const upload = await findUpload(context, id);
    // The key outlives an upload that was cleaned up; the client sends the file again with a new key.
    if (!upload) throw new ApiError('upload_not_found');
    return describeUpload(context, upload);
  },

  async getUpload(context, { input, caller }) {
    return describeUpload(context, requireOwnRecord(await findUpload(context, input.id), caller));
  },

  async getPlatformUpload(context, { input }) {
    return describeUpload(context, requireRecord(await findUpload(context, input.id)));
  },

  async downloadFile(context, { input }) {
    const upload = await findUpload(context, input.id);
    if (!upload || !isDownloadAllowed(context, upload, input)) throw new ApiError('not_found');
    const content = requireRecord(await context.fileStore.readFile(getFileKey(upload.id, input.variant)));
    return { content, contentType: upload.contentType, isPublic: isPublicUpload(upload) };
  },
} satisfies ModuleHandlers;
