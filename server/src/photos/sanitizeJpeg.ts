import sharp from 'sharp';
import { ApiError } from '../errors.js';

export const MAX_PHOTO_EDGE_PX = 1280;
const JPEG_QUALITY = 82;

// Uploads are untrusted, so every decoder except the JPEG one is disabled for this process.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer'] });
// No image is processed twice, so the operation cache would only retain memory.
sharp.cache(false);

/** Re-encodes `upload` without metadata, after applying its EXIF orientation to the pixels. */
export async function sanitizeJpeg(upload: Buffer): Promise<Buffer> {
  const { width, height } = await readDimensions(upload);
  if (Math.max(width, height) > MAX_PHOTO_EDGE_PX) {
    throw new ApiError(
      'invalid_photo',
      `Photo is ${width}x${height} px; the long edge must be at most ${MAX_PHOTO_EDGE_PX} px`,
    );
  }
  try {
    return await sharp(upload).autoOrient().jpeg({ quality: JPEG_QUALITY }).toBuffer();
  } catch (cause) {
    throw new ApiError('invalid_photo', 'JPEG data is truncated or corrupt', { cause });
  }
}

/** Reads only the header, so an oversized image is rejected before any pixel is decoded. */
async function readDimensions(upload: Buffer): Promise<{ width: number; height: number }> {
  try {
    return await sharp(upload, { limitInputPixels: false }).metadata();
  } catch (cause) {
    throw new ApiError('invalid_photo', 'Request body is not a JPEG, or its header is truncated', {
      cause,
    });
  }
}
