import type { FileVariant } from './uploads';

/** The address of a file's bytes. A private file also needs a signature in the query. */
export function buildFileUrl(apiUrl: string, uploadId: string, variant: FileVariant): string {
  return `${apiUrl}/files/${uploadId}/${variant}`;
}

/** The permanent address that records carry for a private file. It answers with a signed one. */
export function buildUploadUrl(apiUrl: string, uploadId: string): string {
  return `${apiUrl}/uploads/${uploadId}`;
}
