import { z } from 'zod';
import { createTextField, idField } from './fields';
import { LIMITS } from './limits';
import { fileOutput, idInput, type RouteTable } from './route';

const UPLOAD_PURPOSES = ['product', 'proof', 'ticket'] as const;
export type UploadPurpose = (typeof UPLOAD_PURPOSES)[number];

export const FILE_VARIANTS = ['full', 'thumbnail'] as const;
export type FileVariant = (typeof FILE_VARIANTS)[number];

const uploadSchema = z
  .object({ id: idField, url: z.string(), contentType: z.string() })
  .meta({ id: 'Upload' });
export type Upload = z.output<typeof uploadSchema>;

export const uploadRoutes = {
  createUpload: {
    method: 'POST',
    path: '/uploads',
    access: 'store',
    status: 201,
    summary: 'Upload a photo, or a PDF for a ticket',
    maxFileBytes: LIMITS.uploadBytes,
    input: z.object({
      purpose: z.enum(UPLOAD_PURPOSES),
      fileName: createTextField(1, LIMITS.fileNameLength).optional(),
    }),
    output: uploadSchema,
  },
  getUpload: {
    method: 'GET',
    path: '/uploads/{id}',
    access: 'store',
    summary: 'Get the address of a file, freshly signed if the file is private',
    input: idInput,
    output: uploadSchema,
  },
  getPlatformUpload: {
    method: 'GET',
    path: '/platform/uploads/{id}',
    access: 'platform',
    summary: 'Get the signed address of a proof or an attachment',
    input: idInput,
    output: uploadSchema,
  },
  downloadFile: {
    method: 'GET',
    path: '/files/{id}/{variant}',
    access: 'public',
    summary: 'Download a product photo, or a private file by its signed address',
    input: idInput.extend({
      variant: z.enum(FILE_VARIANTS),
      expires: z.string().max(20).optional(),
      signature: z.string().max(100).optional(),
    }),
    output: fileOutput,
  },
} satisfies RouteTable;
