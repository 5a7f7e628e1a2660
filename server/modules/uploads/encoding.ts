import { fileTypeFromBuffer } from 'file-type';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { createFieldError } from '@midmak/domain/contract/errors';
import type { FileVariant, UploadPurpose } from '@midmak/domain/contract/uploads';
import { assertDecodable } from './imageLimits';

const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const PDF_TYPE = 'application/pdf';
const FULL_SIZE_PIXELS = 1600;
const THUMBNAIL_PIXELS = 240;

// Decoding a large image takes a few hundred megabytes, so: one image at a time, one thread, no cache.
const limitDecoding = pLimit(1);
sharp.cache(false);
sharp.concurrency(1);

export interface EncodedUpload {
  contentType: string;
  files: { variant: FileVariant; content: Buffer }[];
}

function rejectContent(): never {
  throw createFieldError('file', 'unsupported_file_type');
}

/** sharp writes no metadata unless asked, so the output loses the camera's EXIF and location. */
async function encodeImage(content: Buffer): Promise<EncodedUpload> {
  assertDecodable(await sharp(content, { limitInputPixels: false }).metadata().catch(rejectContent));

  const full = await sharp(content, { autoOrient: true })
    .resize(FULL_SIZE_PIXELS, FULL_SIZE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(rejectContent);
  const thumbnail = await sharp(full)
    .resize(THUMBNAIL_PIXELS, THUMBNAIL_PIXELS)
    .jpeg({ quality: 75 })
    .toBuffer();
  return {
    contentType: 'image/jpeg',
    files: [
      { variant: 'full', content: full },
      { variant: 'thumbnail', content: thumbnail },
    ],
  };
}

/** Judges a file by its content, never by its name or declared type. */
export async function encodeUpload(content: Buffer, purpose: UploadPurpose): Promise<EncodedUpload> {
  const detectedType = (await fileTypeFromBuffer(content).catch(rejectContent))?.mime ?? '';
  if (IMAGE_TYPES.includes(detectedType)) return limitDecoding(() => encodeImage(content));
  if (detectedType === PDF_TYPE && purpose === 'ticket')
    return { contentType: PDF_TYPE, files: [{ variant: 'full', content }] };
  return rejectContent();
}
