import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../contexts/storesContext';
import { isUploadAction } from '../offline/actionSelectors';

const FAILED_STATE = { source: null, hasFailed: true };

/** @returns {'pending' | 'rejected' | undefined} Undefined when the photo is not in the queue. */
export function useUploadStatus(photoPath) {
  const isPhotoUpload = (action) =>
    isUploadAction(action) && action.payload.photoPath === photoPath;
  return useStore(useStores().queue, ({ actions }) => actions.find(isPhotoUpload)?.status);
}

/** Resolves the Image `source` of `photoPath`. After `reportFailure`, the next sync retries. */
export function usePhotoSource(photoPath, isThumbnail) {
  const { photoStore, sync } = useStores();
  // The local file is deleted when its upload ends, so the source is resolved again.
  const isQueued = Boolean(useUploadStatus(photoPath));
  const [{ source, hasFailed }, setState] = useState({ source: null, hasFailed: false });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    photoStore.loadImageSource(photoPath, { isThumbnail }).then(
      (loadedSource) => isCurrent && setState({ source: loadedSource, hasFailed: false }),
      () => isCurrent && setState(FAILED_STATE)
    );
    return () => {
      isCurrent = false;
    };
  }, [photoStore, photoPath, isThumbnail, isQueued, retryCount]);

  useEffect(
    () => (hasFailed ? sync.subscribe(() => setRetryCount((count) => count + 1)) : undefined),
    [sync, hasFailed]
  );

  const reportFailure = useCallback(() => setState(FAILED_STATE), []);
  return { source, hasFailed, reportFailure };
}
