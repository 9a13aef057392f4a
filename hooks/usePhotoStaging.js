import { useEffect, useRef } from 'react';

import { useStores } from '../contexts/storesContext';
import { ignoreError } from '../utils/async';

/** @param {?Promise<string>} pathPromise May be pending, when a form closes during encoding. */
function unstagePhoto(photoStore, pathPromise) {
  pathPromise?.then((photoPath) => photoStore.unstagePhotos([photoPath]), ignoreError);
}

/**
 * For a form that takes one photo and keeps no draft. Returns `stagePhoto(sourceUri, maxSidePx)`,
 * which resolves with a path for the `photoPaths` of the form's action. Unless it is queued, a
 * photo is deleted by the next call and on unmount.
 */
export function usePhotoStaging() {
  const { photoStore } = useStores();
  const pathPromiseRef = useRef(null);

  useEffect(() => () => unstagePhoto(photoStore, pathPromiseRef.current), [photoStore]);

  return function stagePhoto(sourceUri, maxSidePx) {
    unstagePhoto(photoStore, pathPromiseRef.current);
    pathPromiseRef.current = photoStore.stagePhoto(sourceUri, maxSidePx);
    return pathPromiseRef.current;
  };
}
