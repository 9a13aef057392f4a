import { useEffect, useState } from 'react';

import { useStores } from '../contexts/storesContext';

/**
 * For a form that takes photos. Returns `savePhoto(sourceUri, maxSidePx)`, which resolves with a
 * path for the `photoPaths` of the form's action. Photos that were not queued are deleted on unmount.
 */
export function usePhotoDrafts() {
  const { photoStore } = useStores();
  const [draftPaths] = useState(() => new Set());

  useEffect(
    () => () => {
      photoStore.releaseDrafts([...draftPaths]);
    },
    [photoStore, draftPaths]
  );

  return async function savePhoto(sourceUri, maxSidePx) {
    const photoPath = await photoStore.saveDraft(sourceUri, maxSidePx);
    draftPaths.add(photoPath);
    return photoPath;
  };
}
