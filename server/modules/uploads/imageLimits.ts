import type { Metadata } from 'sharp';
import { ApiError } from '@midmak/domain/contract/errors';
import { LIMITS } from '@midmak/domain/contract/limits';

/** The decoder buffers a few hundred whole rows. */
const MAX_WIDTH_PIXELS = 20_000;
/** A progressive JPEG or an interlaced PNG is held whole in memory; other images are decoded in strips. */
const MAX_PROGRESSIVE_BYTES = 150_000_000;

function getDecodedBytesPerPixel({ format, channels, depth, chromaSubsampling }: Metadata): number {
  const samplesPerPixel = chromaSubsampling === '4:2:0' ? channels / 2 : channels;
  return samplesPerPixel * (format === 'jpeg' || depth === 'ushort' ? 2 : 1);
}

function assertWithinLimit(pixelCount: number, limit: number, subject: string): void {
  if (pixelCount <= limit) return;
  throw new ApiError('image_too_large', {
    message: `${subject} exceeds ${limit} pixels`,
    fields: [{ path: 'file', code: 'image_too_large', limit }],
  });
}

/** Refuses, from its header alone, an image that would take too much memory to decode. */
export function assertDecodable(metadata: Metadata): void {
  const pixelCount = metadata.width * metadata.height;
  assertWithinLimit(pixelCount, LIMITS.uploadPixels, 'The image');
  assertWithinLimit(metadata.width, MAX_WIDTH_PIXELS, 'The width of the image');
  if (metadata.isProgressive) {
    const limit = Math.floor(MAX_PROGRESSIVE_BYTES / getDecodedBytesPerPixel(metadata));
    assertWithinLimit(pixelCount, limit, 'The progressive or interlaced image');
  }
}
