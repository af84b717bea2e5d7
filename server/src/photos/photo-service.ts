import { secondsInHour } from 'date-fns/constants';
import pLimit from 'p-limit';
import type { Pool } from 'pg';
import sharp from 'sharp';
import { ApiError } from '../http/api-error.js';
import { consumeRateLimit, type RateLimit } from '../http/rate-limit.js';
import { insertPhoto } from './photo-repository.js';
import type { Photo } from './photo-schemas.js';

const MAX_INPUT_PIXEL_COUNT = 50_000_000;
const MAX_OUTPUT_SIDE_PIXELS = 1280;
const SUPPORTED_FORMATS = ['jpeg', 'png', 'webp', 'gif'];
const UPLOADS_PER_USER: RateLimit = {
  name: 'photo_uploads_per_user',
  maxCount: 60,
  windowSeconds: secondsInHour,
};

/** Each concurrent encoding takes tens of megabytes, and one of the 4 threads that DNS lookups share. */
const runSerially = pLimit(1);
// No upload is decoded twice, so sharp's cache would only retain memory.
sharp.cache(false);

function throwInvalidPhoto(): never {
  throw new ApiError('photo_invalid', `photo does not decode as ${SUPPORTED_FORMATS.join(', ')}`);
}

/** sharp writes no metadata by default, so the result has no EXIF position. */
async function encodeJpeg(inputBytes: Buffer): Promise<Buffer> {
  if (inputBytes.length === 0) throwInvalidPhoto();
  // The pixel count is checked below, from the header, to give it an error code of its own.
  const image = sharp(inputBytes, { autoOrient: true, limitInputPixels: false });
  const { format, width, height } = await image.metadata().catch(throwInvalidPhoto);
  if (!SUPPORTED_FORMATS.includes(format)) throwInvalidPhoto();
  if (width * height > MAX_INPUT_PIXEL_COUNT) {
    throw new ApiError(
      'photo_too_large',
      `photo (${width}x${height}) exceeds ${MAX_INPUT_PIXEL_COUNT} pixels`,
    );
  }
  return image
    .resize(MAX_OUTPUT_SIDE_PIXELS, MAX_OUTPUT_SIDE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(throwInvalidPhoto);
}

export async function uploadPhoto(pool: Pool, userId: string, inputBytes: Buffer): Promise<Photo> {
  await consumeRateLimit(pool, UPLOADS_PER_USER, userId);
  return insertPhoto(pool, userId, await runSerially(encodeJpeg, inputBytes), new Date());
}
