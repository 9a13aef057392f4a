import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import PhotoView from './PhotoView';
import { encodeJpeg, getPendingPhotos, pickPhotos, takePhoto } from './photoCapture';
import { deleteCachedCopy, deleteEntry, getPickerDirectory } from './temporaryFiles';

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

/** The camera's output file is created empty, and stays so until a photo is taken. */
function listPickerFileUris() {
  const directory = getPickerDirectory();
  const files = directory.exists ? directory.list() : [];
  return files.filter((file) => file.size > 0).map((file) => file.uri);
}

export const photos = {
  PhotoView,

  // Both start with an empty picker directory, so that `recoverPhotos` finds no earlier photo.
  takePhoto() {
    deleteEntry(getPickerDirectory());
    return takePhoto();
  },

  pickPhotos(selectionLimit) {
    deleteEntry(getPickerDirectory());
    return pickPhotos(selectionLimit);
  },

  /**
   * Resolves with the URIs of a `takePhoto` or `pickPhotos` during which the app was closed. Expo
   * stores its request only in the activity's onDestroy, so after Android kills the process there
   * is no pending result, and only the file that the camera wrote.
   */
  async recoverPhotos() {
    const pendingUris = await getPendingPhotos().catch(() => []);
    return pendingUris.length > 0 ? pendingUris : listPickerFileUris();
  },

  /** Also deletes the camera's or picker's full-size file at `sourceUri`. */
  async savePhoto(sourceUri, fileName, maxSidePx) {
    try {
      const jpegUri = await encodeJpeg(sourceUri, maxSidePx);
      await new File(jpegUri).move(getFile(fileName));
    } finally {
      deleteCachedCopy(sourceUri);
    }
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

  loadRemoteSource: async (source) => source,
};
