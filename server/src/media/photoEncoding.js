import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from '@gatebook/domain/limits';
import { MAX_PHOTO_SIDE_PX } from '@gatebook/domain/media';
import pLimit from 'p-limit';

import sharp from 'sharp';

import { ApiError } from '../http/errors.js';
import { runWithMemory } from '../http/memoryBudget.js';

const THUMBNAIL_SIDE_PX = 320;

// A progressive JPEG or an interlaced PNG is decoded whole.
const MAX_BYTES_PER_PIXEL = 8;
// The app scales its photos, so they have their own queue and never wait for a large one.
const MAX_SCALED_PIXEL_COUNT = MAX_PHOTO_SIDE_PX ** 2;
const limitScaledPhotos = pLimit(2);
const limitLargePhotos = pLimit(1);

// The operation cache would keep the decoders of finished photos in memory.
sharp.cache(false);

/** The `upload` of a route that calls `encodePhoto`. */
export const PHOTO_UPLOAD = {
  maxBytes: MAX_PHOTO_BYTES,
  sizeMessage: `A photo can be at most ${MAX_PHOTO_BYTES / 1024 / 1024} MB`,
};

// libvips chooses a decoder by content. Blocking the others keeps uploads out of its SVG, TIFF and
// HEIF parsers.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});

function throwUnreadableError() {
  throw new ApiError('photo_unreadable');
}

async function readPixelCount(file) {
  const { width, height } = await sharp(file, { limitInputPixels: false }).metadata();
  return width * height;
}

/** sharp writes no metadata unless asked to, so the output has no EXIF position or device name. */
export function encodeJpeg(file, sidePx, fit) {
  // Some phone cameras write JPEGs that decode with a warning, which sharp rejects by default.
  return sharp(file, { autoOrient: true, failOn: 'error' })
    .resize(sidePx, sidePx, { fit, withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer();
}

async function encodeImages(file, maxSidePx) {
  const content = await encodeJpeg(file, maxSidePx, 'inside').catch(throwUnreadableError);
  return { content, thumbnail: await encodeJpeg(content, THUMBNAIL_SIDE_PX, 'cover') };
}

/** Converts an uploaded file to an upright JPEG of at most `maxSidePx`, and its thumbnail. */
export async function encodePhoto(file, maxSidePx) {
  const pixelCount = await readPixelCount(file).catch(throwUnreadableError);
  if (pixelCount > MAX_PHOTO_PIXELS) throw new ApiError('photo_resolution_too_high');
  const encodeFile = () => encodeImages(file, maxSidePx);
  if (pixelCount <= MAX_SCALED_PIXEL_COUNT) return limitScaledPhotos(encodeFile);

  const sizeMb = Math.ceil((pixelCount * MAX_BYTES_PER_PIXEL) / 1_000_000);
  const reservation = { sizeMb, errorCode: 'uploads_busy', priority: -1 };
  return limitLargePhotos(() => runWithMemory(reservation, encodeFile));
}
