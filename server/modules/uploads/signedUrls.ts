import type { Upload, UploadPurpose } from '@midmak/domain/contract/uploads';
import { buildFileUrl } from '@midmak/domain/contract/urls';
import type { SigningContext } from '../../context';
import { isSameSecret, signText } from '../../crypto';

const SIGNATURE_LIFETIME_MS = 15 * 60_000;

interface StoredUpload {
  id: string;
  purpose: UploadPurpose;
  contentType: string;
}

export function isPublicUpload(upload: StoredUpload): boolean {
  return upload.purpose === 'product';
}

function signFileAccess(context: SigningContext, uploadId: string, expires: string): string {
  return signText(context.settings.authSecret, 'file-access', `${uploadId}.${expires}`);
}

export function describeUpload(context: SigningContext, upload: StoredUpload): Upload {
  const { id, contentType } = upload;
  const url = buildFileUrl(context.apiUrl, id, 'full');
  if (isPublicUpload(upload)) return { id, url, contentType };
  const expires = String(Date.parse(context.getNow()) + SIGNATURE_LIFETIME_MS);
  return {
    id,
    url: `${url}?expires=${expires}&signature=${signFileAccess(context, id, expires)}`,
    contentType,
  };
}

export function isDownloadAllowed(
  context: SigningContext,
  upload: StoredUpload,
  query: { expires?: string; signature?: string },
): boolean {
  if (isPublicUpload(upload)) return true;
  const { expires = '', signature = '' } = query;
  return (
    isSameSecret(signature, signFileAccess(context, upload.id, expires)) &&
    Number(expires) > Date.parse(context.getNow())
  );
}
