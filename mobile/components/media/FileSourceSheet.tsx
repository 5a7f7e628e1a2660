import { Camera } from 'expo-camera';
import { requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useSession } from '@/context/SessionContext';
import { useAction } from '@/hooks/useAction';
import { compressImage, pickDocument, pickImages, type PickedImage } from '@/services/device/media';
import { showToast } from '@/services/feedback';
import { createFieldError } from '@midmak/domain/contract/errors';
import { LIMITS } from '@midmak/domain/contract/limits';
import type { Attachment } from '@midmak/domain/contract/tickets';
import { Column } from '../Layout';
import { MenuRow } from '../MenuRow';
import { Sheet } from '../overlays/Sheet';
import { Spinner } from '../states/Spinner';
import { CameraSheet } from './CameraSheet';
import { PermissionHint, type MediaPermission } from './PermissionHint';

const PDF_TYPE = 'application/pdf';

interface FileSourceSheetProps {
  title: string;
  maxCount: number;
  allowsPdf?: boolean;
  /** Receives files that are already in persistent storage, by their local ids. */
  onAdd: (files: Attachment[]) => void;
  onClose: () => void;
}

/** Offers the camera, the library and PDFs. A permission is requested only when its source is chosen. */
export function FileSourceSheet({
  title,
  maxCount,
  allowsPdf,
  onAdd,
  onClose,
}: FileSourceSheetProps): ReactNode {
  const { t } = useTranslation();
  const { localFiles } = useSession();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [deniedPermission, setDeniedPermission] = useState<MediaPermission | null>(null);
  const { run, isPending } = useAction((step: () => Promise<void>) => step());

  // The composer's keyboard would stay open over the camera.
  useEffect(() => Keyboard.dismiss(), []);

  async function addImages(images: PickedImage[]): Promise<void> {
    setIsCameraOpen(false);
    if (images.length === 0) return;
    if (images.length > maxCount)
      showToast({ tone: 'amber', title: t('media.tooMany', { limit: maxCount }) });
    const files: Attachment[] = [];
    for (const image of images.slice(0, maxCount)) {
      const uri = await compressImage(image).catch(() => null);
      if (uri)
        files.push({ id: await localFiles.saveFile(uri), fileName: 'photo.jpg', contentType: 'image/jpeg' });
      else showToast({ tone: 'red', title: t('errors.unsupported_file_type') });
    }
    onAdd(files);
    onClose();
  }

  async function openCamera(): Promise<void> {
    if ((await Camera.requestCameraPermissionsAsync()).granted) setIsCameraOpen(true);
    else setDeniedPermission('camera');
  }

  async function openLibrary(): Promise<void> {
    if ((await requestMediaLibraryPermissionsAsync()).granted) await addImages(await pickImages(maxCount));
    else setDeniedPermission('library');
  }

  async function addPdf(): Promise<void> {
    const document = await pickDocument(PDF_TYPE);
    if (!document) return;
    if (document.sizeBytes > LIMITS.uploadBytes)
      throw createFieldError('file', 'file_too_large', LIMITS.uploadBytes);
    onAdd([{ id: await localFiles.saveFile(document.uri), fileName: document.name, contentType: PDF_TYPE }]);
    onClose();
  }

  if (isCameraOpen)
    return <CameraSheet onCapture={(image) => run(() => addImages([image]))} onClose={onClose} />;
  return (
    <Sheet title={title} onClose={onClose}>
      <Column>
        <MenuRow
          icon="camera-outline"
          title={t('media.takePhoto')}
          disabled={isPending}
          onPress={() => run(openCamera)}
        />
        <MenuRow
          icon="images-outline"
          title={t('media.chooseFromLibrary')}
          disabled={isPending}
          onPress={() => run(openLibrary)}
        />
        {allowsPdf && (
          <MenuRow
            icon="document-text-outline"
            title={t('media.choosePdf')}
            disabled={isPending}
            onPress={() => run(addPdf)}
          />
        )}
      </Column>
      {isPending && <Spinner />}
      {deniedPermission && <PermissionHint permission={deniedPermission} />}
    </Sheet>
  );
}
