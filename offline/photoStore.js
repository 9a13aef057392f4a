import { buildPhotoPath, parsePhotoId } from '@gatebook/domain/media';

import { isUploadAction } from './actionSelectors';
import { ignoreError } from '../utils/async';
import { UserFacingError } from '../utils/errors';

/** Has `isRejection`, since no retry can succeed and the later uploads would stay blocked. */
class MissingPhotoError extends UserFacingError {
  code = 'photo_missing';
  isRejection = true;
}

function getFileName(photoPath) {
  return `${parsePhotoId(photoPath)}.jpg`;
}

function selectQueuedPhotoPaths({ actions }) {
  return actions.filter(isUploadAction).map((action) => action.payload.photoPath);
}

/**
 * The photo files on this device. A photo is identified by the path that it has, or will have, on
 * the server. Its file is kept while a form or draft has staged it or its upload is in the queue.
 */
export function createPhotoStore({ services, queue, session, credentials }) {
  const { apiUrl, createId, photos } = services;
  const stagedPaths = new Set();

  function getLocalPaths() {
    return [...stagedPaths, ...selectQueuedPhotoPaths(queue.getState())];
  }

  /** Ignores failures, since deleteOrphanedFiles retries at the next launch. */
  async function deleteUnusedFiles(fileNames) {
    const usedFileNames = new Set(getLocalPaths().map(getFileName));
    const unusedFileNames = fileNames.filter((fileName) => !usedFileNames.has(fileName));
    await Promise.allSettled(unusedFileNames.map((fileName) => photos.deletePhoto(fileName)));
  }

  queue.subscribe((_state, previousState) =>
    deleteUnusedFiles(selectQueuedPhotoPaths(previousState).map(getFileName))
  );

  return {
    /** Re-encodes and stores the image at `sourceUri`, and returns the new photo's path. */
    async stagePhoto(sourceUri, maxSidePx) {
      const photoPath = buildPhotoPath(createId());
      try {
        await photos.savePhoto(sourceUri, getFileName(photoPath), maxSidePx);
      } catch (cause) {
        if (cause instanceof UserFacingError) throw cause;
        throw new UserFacingError('This photo could not be saved. Try again, or free some space.', {
          cause,
        });
      }
      stagedPaths.add(photoPath);
      return photoPath;
    },

    /** Stages the photos that `stagePhoto` stored before this launch. */
    restoreStagedPhotos(photoPaths) {
      photoPaths.forEach((photoPath) => stagedPaths.add(photoPath));
    },

    unstagePhotos(photoPaths) {
      photoPaths.forEach((photoPath) => stagedPaths.delete(photoPath));
      return deleteUnusedFiles(photoPaths.map(getFileName));
    },

    /** Deletes the files that no draft or queued upload refers to. Call it after loading both. */
    async deleteOrphanedFiles() {
      if (queue.getState().unreadableEntries.length > 0) return;
      await photos.listFileNames().then(deleteUnusedFiles, ignoreError);
    },

    shareFile: (photoPath) => photos.sharePhoto(getFileName(photoPath)),

    async createUploadPart(photoPath) {
      const part = await photos.createUploadPart(getFileName(photoPath));
      if (!part) throw new MissingPhotoError('This photo is no longer on this device');
      return part;
    },

    /** Resolves with the `source` of a PhotoView: the local file if there is one, or the server's. */
    async loadImageSource(photoPath, { isThumbnail }) {
      if (getLocalPaths().includes(photoPath))
        return photos.loadLocalSource(getFileName(photoPath));
      // The URL is built from the parsed ID, so no stored path can send the token to another host.
      const photoUrl = apiUrl + buildPhotoPath(parsePhotoId(photoPath));
      const token = credentials.getToken(session.getState().user?.id);
      return photos.loadRemoteSource({
        uri: isThumbnail ? `${photoUrl}/thumbnail` : photoUrl,
        headers: { Authorization: `Bearer ${token}` },
      });
    },
  };
}
