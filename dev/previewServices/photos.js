import { downloadBlob } from './sharing.js';
import PhotoView from '../../services/PhotoView';
import { encodeJpeg, pickPhotos, takePhoto } from '../../services/photoCapture';

// The browser's drag of an <img> would cancel a swipe in the photo viewer.
document.addEventListener('dragstart', (event) => event.preventDefault());

// Cache Storage holds the files, since a blob URL does not survive a reload.
function openFileCache() {
  return caches.open('photos');
}

async function readFile(fileName) {
  const response = await (await openFileCache()).match(`/${fileName}`);
  return response?.blob() ?? null;
}

export const photos = {
  PhotoView,
  takePhoto,
  pickPhotos,
  // A reload also closes the browser's file dialog.
  recoverPhotos: async () => [],
  createUploadPart: readFile,

  async savePhoto(sourceUri, fileName, maxSidePx) {
    const response = await fetch(await encodeJpeg(sourceUri, maxSidePx));
    await (await openFileCache()).put(`/${fileName}`, response);
  },

  async listFileNames() {
    const requests = await (await openFileCache()).keys();
    return requests.map(({ url }) => new URL(url).pathname.slice(1));
  },

  async deletePhoto(fileName) {
    await (await openFileCache()).delete(`/${fileName}`);
  },

  async sharePhoto(fileName) {
    downloadBlob(await readFile(fileName), fileName);
  },

  async loadLocalSource(fileName) {
    return { uri: URL.createObjectURL(await readFile(fileName)) };
  },

  /** An <img> sends no headers, so the photo is fetched first. */
  async loadRemoteSource({ uri, headers }) {
    const response = await fetch(uri, { headers });
    if (!response.ok) throw new Error(`GET ${uri} returned ${response.status}`);
    return { uri: URL.createObjectURL(await response.blob()) };
  },
};
