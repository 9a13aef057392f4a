import { useEffect, useState } from 'react';

import { useStores } from '../contexts/storesContext';

/**
 * Returns `stagePhoto(sourceUri, maxSidePx)`, which resolves with a path for the `photoPaths` of a
 * form's action. Staged photos without a queued upload are deleted on unmount.
 */
export function usePhotoStaging() {
  const { photoStore } = useStores();
  const [stagedPaths] = useState(() => new Set());

  useEffect(
    () => () => {
      photoStore.unstagePhotos([...stagedPaths]);
    },
    [photoStore, stagedPaths]
  );

  return async function stagePhoto(sourceUri, maxSidePx) {
    const photoPath = await photoStore.stagePhoto(sourceUri, maxSidePx);
    stagedPaths.add(photoPath);
    return photoPath;
  };
}
