import { PNG } from 'pngjs';

/** @param {(x: number, y: number) => number[]} getColor RGB for coordinates from 0 to 1. */
export function drawPng(width, height, getColor) {
  const png = new PNG({ width, height });
  for (let row = 0; row < height; row += 1) {
    for (let column = 0; column < width; column += 1) {
      png.data.set([...getColor(column / width, row / height), 255], (row * width + column) * 4);
    }
  }
  return PNG.sync.write(png);
}

/** A chain-link fence with a hole in it. */
export function getFenceColor(x, y) {
  const isPost = Math.abs(Math.abs(x - 0.5) - 0.38) < 0.012 && y > 0.12 && y < 0.88;
  const isWire = (x + y) % 0.07 < 0.007 || (1 + x - y) % 0.07 < 0.007;
  const isHole = Math.hypot(x - 0.55, (y - 0.68) * 0.7) < 0.15;
  if (isPost || (isWire && !isHole && y > 0.16 && y < 0.85)) return [71, 85, 105];
  return y < 0.62 ? [150 + y * 110, 200 + y * 60, 245] : [150 - y * 70, 200 - y * 70, 95];
}

/** Oil on the floor of a parking bay. */
export function getSpillColor(x, y) {
  const angle = Math.atan2(y - 0.55, x - 0.5);
  const spillRadius = 0.2 + 0.03 * Math.sin(3 * angle) + 0.02 * Math.cos(5 * angle);
  if (Math.hypot(x - 0.5, y - 0.55) < spillRadius) return [35 + x * 30, 32, 40 + y * 30];
  const isLine = Math.abs(Math.abs(x - 0.5) - 0.28 - y * 0.16) < 0.014;
  return isLine ? [250, 204, 21] : [140 + y * 45, 143 + y * 45, 148 + y * 45];
}

/**
 * Uploads through an API session, and returns the photo's path.
 *
 * @param {{incidentId: string} | {timeEntryId: string}} owner
 * @param {Buffer} png
 */
export async function uploadPhoto(user, owner, png) {
  const formData = new FormData();
  for (const [name, id] of Object.entries(owner)) formData.append(name, id);
  formData.append('file', new Blob([png]), 'photo.png');
  const { path } = await user.post('/media', formData);
  return path;
}
