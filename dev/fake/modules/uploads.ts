import { ApiError, createFieldError, requireRecord } from '@midmak/domain/contract/errors';
import type { UploadPurpose } from '@midmak/domain/contract/uploads';
import { cleanFileName } from '@midmak/domain/rules/text';
import { encodeUpload } from '@midmak/server/modules/uploads/encoding';
import { describeUpload, isDownloadAllowed, isPublicUpload } from '@midmak/server/modules/uploads/signedUrls';
import type { FakeHandlers, UploadRow } from '../context';
import { writeOnce, type FakeWrite } from '../writes';

export function requireUploads(
  { db, storeId }: FakeWrite,
  uploadIds: readonly string[],
  purpose: UploadPurpose,
  path: string,
): UploadRow[] {
  return uploadIds.map((id) => {
    const upload = db.uploads.findRow(id, { storeId, purpose });
    if (!upload) throw createFieldError(path, 'upload_not_found');
    return upload;
  });
}

export const uploadHandlers = {
  getUpload: (context, { input, caller: { storeId } }) =>
    describeUpload(context, context.db.uploads.getRow(input.id, { storeId })),
  getPlatformUpload: (context, { input }) => describeUpload(context, context.db.uploads.getRow(input.id)),

  async createUpload(context, request) {
    const { input, file, caller } = request;
    const encoded = await encodeUpload(file.content, input.purpose);
    const fileName = cleanFileName(input.fileName ?? file.name);
    const uploadId = writeOnce(context, request, (id) => {
      context.db.uploads.saveRow({
        ...encoded,
        id,
        storeId: caller.storeId,
        purpose: input.purpose,
        fileName,
      });
    });
    return describeUpload(context, context.db.uploads.getRow(uploadId));
  },

  downloadFile(context, { input }) {
    const upload = context.db.uploads.getRow(input.id);
    if (!isDownloadAllowed(context, upload, input)) throw new ApiError('not_found');
    const { content } = requireRecord(upload.files.find((file) => file.variant === input.variant));
    return { content, contentType: upload.contentType, isPublic: isPublicUpload(upload) };
  },
} satisfies FakeHandlers;
