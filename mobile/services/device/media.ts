import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { getFileSize } from './fileSize';

const MAX_PHOTO_PIXELS = 1200;
const JPEG_QUALITY = 0.8;

export interface PickedImage {
  uri: string;
  width: number;
  height: number;
}

export interface PickedDocument {
  uri: string;
  name: string;
  sizeBytes: number;
}

/** Resolves with no image if the user cancels. A browser ignores the limit, so the caller applies it again. */
export async function pickImages(selectionLimit: number): Promise<PickedImage[]> {
  const result = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: selectionLimit > 1,
    selectionLimit,
  });
  return result.assets ?? [];
}

/** Resolves with the temporary address of a small JPEG, whatever the source's format. */
export async function compressImage({ uri, width, height }: PickedImage): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_PHOTO_PIXELS) {
    context.resize(width >= height ? { width: MAX_PHOTO_PIXELS } : { height: MAX_PHOTO_PIXELS });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return result.uri;
}

export async function pickDocument(mimeType: string): Promise<PickedDocument | null> {
  const asset = (await getDocumentAsync({ type: mimeType, base64: false })).assets?.[0];
  return asset ? { uri: asset.uri, name: asset.name, sizeBytes: await getFileSize(asset.uri) } : null;
}
