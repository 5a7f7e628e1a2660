import { skipToken, useQuery } from '@tanstack/react-query';
import { useRuntime } from '@/context/RuntimeContext';
import { useSession } from '@/context/SessionContext';
import { isLocalFileId } from '@/services/offline/localFiles';
import type { FileVariant } from '@midmak/domain/contract/uploads';
import { buildFileUrl } from '@midmak/domain/contract/urls';

/** Shorter than the lifetime of a signed address. */
const SIGNED_URL_REFRESH_MS = 10 * 60_000;

export function useLocalFileUri(fileId: string | undefined): string | undefined {
  const { fileStore } = useRuntime().services;
  // Uploaded files share one idle query, so that a scrolling list creates none.
  const localId = fileId && isLocalFileId(fileId) ? fileId : null;
  const queryFn = localId ? (): Promise<string | null> => fileStore.getFileUri(localId) : skipToken;
  return (
    useQuery({ queryKey: ['localFile', localId], queryFn, staleTime: Infinity, gcTime: 0 }).data ?? undefined
  );
}

/** The address of a product photo, whether or not it is uploaded yet. */
export function usePhotoUri(photoId: string | undefined, variant: FileVariant): string | undefined {
  const { apiUrl } = useRuntime().services;
  const localUri = useLocalFileUri(photoId);
  return photoId && !isLocalFileId(photoId) ? buildFileUrl(apiUrl, photoId, variant) : localUri;
}

/** The signed address of a proof or an attachment. */
export function useSignedUrl(uploadId: string): string | undefined {
  const { api } = useSession();
  return useQuery({
    queryKey: ['signedUrl', uploadId],
    queryFn: () => api.callRoute('getUpload', { id: uploadId }),
    refetchInterval: SIGNED_URL_REFRESH_MS,
    gcTime: 0,
  }).data?.url;
}
