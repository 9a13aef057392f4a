export const MAX_PHOTO_SIDE_PX = 1600;
export const MAX_SELFIE_SIDE_PX = 800;

const PHOTO_PATH_PATTERN = /^\/media\/([0-9a-f-]{36})$/;

export function buildPhotoPath(photoId) {
  return `/media/${photoId}`;
}

/**
 * Throws unless `photoPath` matches PHOTO_PATH_PATTERN, since the ID is used in a file name and an
 * authenticated URL.
 */
export function parsePhotoId(photoPath) {
  const match = PHOTO_PATH_PATTERN.exec(photoPath);
  if (!match) throw new Error(`Invalid photoPath: "${photoPath}"`);
  return match[1];
}

/** Scales a size down, never up, until its longer side is at most `maxSidePx`. */
export function calculateScaledSize({ width, height }, maxSidePx) {
  const scale = Math.min(1, maxSidePx / Math.max(width, height));
  const scaleSide = (sidePx) => Math.max(1, Math.round(sidePx * scale));
  return { width: scaleSide(width), height: scaleSide(height) };
}

/**
 * A photo with `queuedAt` comes from a device's queue, where it already looks saved, so a closed
 * `incident` accepts it. Without `queuedAt`, it accepts only the reporter's.
 */
export function canAttachPhoto(user, incident, queuedAt) {
  return incident.status === 'open' || Boolean(queuedAt) || incident.reporterId === user.id;
}
