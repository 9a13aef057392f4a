import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { encodeJpeg, pickPhotos, takePhoto } from './photoCapture';

// The system clears the cache directory, and iOS moves the document directory on an update. So
// photos are kept in the document directory, and callers store only their file names.
function getPhotoDirectory() {
  const directory = new Directory(Paths.document, 'photos');
  directory.create({ idempotent: true });
  return directory;
}

function getFile(fileName) {
  return new File(getPhotoDirectory(), fileName);
}

export const photos = {
  takePhoto,
  pickPhotos,

  async savePhoto(sourceUri, fileName, maxSidePx) {
    const jpegUri = await encodeJpeg(sourceUri, maxSidePx);
    await new File(jpegUri).move(getFile(fileName));
  },

  async listFileNames() {
    return getPhotoDirectory()
      .list()
      .map((file) => file.name);
  },

  async deletePhoto(fileName) {
    getFile(fileName).delete();
  },

  async sharePhoto(fileName) {
    await shareAsync(getFile(fileName).uri, { mimeType: 'image/jpeg' });
  },

  /** Resolves with a FormData value, or with null when the file is missing. */
  async createUploadPart(fileName) {
    const { exists, uri } = getFile(fileName);
    return exists ? { uri, name: fileName, type: 'image/jpeg' } : null;
  },

  async loadLocalSource(fileName) {
    return { uri: getFile(fileName).uri };
  },

  /** Android's Image drops `headers` unless the source is an array. */
  async loadRemoteSource({ uri, headers }) {
    return [{ uri, headers }];
  },
};
