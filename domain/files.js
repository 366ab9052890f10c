import { AppError } from './errors.js';

const KB = 1024;
const MB = KB * KB;

export const MAX_FILE_BYTES = 64 * MB;

export function checkFileSize(sizeBytes) {
  if (sizeBytes > MAX_FILE_BYTES) throw new AppError('file/too-large', { megabytes: MAX_FILE_BYTES / MB });
}

export const formatSize = (bytes) =>
  bytes < MB ? `${Math.ceil(bytes / KB)} KB` : `${Number((bytes / MB).toFixed(1))} MB`;

/** The longest edge in pixels and the JPEG quality for each use of a photo. */
export const PHOTO_SIZES = {
  full: { edge: 1280, quality: 0.7 },
  dataSaver: { edge: 800, quality: 0.45 },
  thumbnail: { edge: 320, quality: 0.5 },
};

/** The one side to set so that a photo fits `edge`, or null if it already does. */
export function shrinkToFit({ width, height }, edge) {
  if (Math.max(width, height) <= edge) return null;
  return width >= height ? { width: edge } : { height: edge };
}
