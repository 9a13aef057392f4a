import { useEffect, useState } from 'react';

import { useStores } from '../contexts/storesContext';
import { ignoreError } from '../utils/async';

/**
 * Returns `[isDismissed, saveDismissal]` for a hint that a device shows until it is dismissed.
 * `isDismissed` is true until `storageKey` has been read.
 */
export function useDismissal(storageKey) {
  const { storage } = useStores();
  const [isDismissed, setIsDismissed] = useState(true);

  useEffect(() => {
    storage.getItem(storageKey).then((value) => setIsDismissed(value === 'true'), ignoreError);
  }, [storage, storageKey]);

  function saveDismissal() {
    setIsDismissed(true);
    storage.setItem(storageKey, 'true').catch(ignoreError);
  }

  return [isDismissed, saveDismissal];
}
