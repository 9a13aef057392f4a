import { useEffect, useEffectEvent } from 'react';

import { useRecordReader } from './useRecordReader';

// Few enough that a batch takes about one frame.
const BATCH_SIZE = 200;

/**
 * After the mount, calls the memoized `compute` for each record of `collection`, in batches. The
 * first keystroke of a search then finds its results cached.
 */
export function usePrecomputation(collection, compute) {
  const getRecords = useEffectEvent(useRecordReader());

  useEffect(() => {
    const remainingRecords = [...getRecords(collection).values()];
    const intervalId = setInterval(() => {
      for (const record of remainingRecords.splice(0, BATCH_SIZE)) compute(record);
      if (remainingRecords.length === 0) clearInterval(intervalId);
    }, 0);
    return () => clearInterval(intervalId);
  }, [collection, compute]);
}
