import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

const PICKER_DIRECTORY_NAME = 'ImagePicker';
const SHARED_DIRECTORY_NAME = 'downloads';
// Listed by name, because the cache directory also holds unsent crash reports and system files.
const DIRECTORY_NAMES = [
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'Print',
  // The disk cache of React Native's Image on Android.
  'image_cache',
  PICKER_DIRECTORY_NAME,
  SHARED_DIRECTORY_NAME,
];
// expo-asset's copies of the bundled fonts.
const ASSET_FILE_PREFIX = 'ExponentAsset-';
// The receiving app can still be reading a file after the share sheet has closed.
const SHARED_FILE_RETENTION_MS = 10 * 60_000;

let sharedFileCount = 0;

/** @param {File | Directory} entry */
export function deleteEntry(entry) {
  try {
    if (entry.exists) entry.delete();
  } catch {
    // The next call of deleteAllFiles retries.
  }
}

/** Ignores a `uri` outside the cache directory, which would be the user's original. */
export function deleteCachedCopy(uri) {
  if (uri.startsWith(Paths.cache.uri)) deleteEntry(new File(uri));
}

/** Where expo-image-picker, and the system camera that it opens, write their files. */
export function getPickerDirectory() {
  return new Directory(Paths.cache, PICKER_DIRECTORY_NAME);
}

/** Returns a File in a new directory, so that its receiver can never read a later file's content. */
export function allocateSharedFile(fileName) {
  sharedFileCount += 1;
  const directoryName = `${Date.now()}-${sharedFileCount}`;
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME, directoryName);
  directory.create({ intermediates: true });
  return new File(directory, fileName);
}

/** Deletes a file of `allocateSharedFile` after SHARED_FILE_RETENTION_MS. */
export function releaseSharedFile(file) {
  setTimeout(() => deleteEntry(file.parentDirectory), SHARED_FILE_RETENTION_MS);
}

export const temporaryFiles = {
  /** Deletes the photos and documents in the cache directory, and the decoded photos in memory. */
  async deleteAllFiles() {
    const isUserData = (entry) =>
      entry instanceof Directory
        ? DIRECTORY_NAMES.includes(entry.name)
        : !entry.name.startsWith(ASSET_FILE_PREFIX);
    Paths.cache.list().filter(isUserData).forEach(deleteEntry);
    await Image.clearMemoryCache();
  },
};
