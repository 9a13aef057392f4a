import { useDeferredValue } from 'react';

const INITIAL_ROW_COUNT = 8;

/**
 * For rows that are not in a virtualized list. The first render gets about a screenful of `rows`,
 * and a background render then adds the others.
 */
export function useDeferredRows(rows) {
  const initialLimit = rows.length > INITIAL_ROW_COUNT ? INITIAL_ROW_COUNT : undefined;
  return rows.slice(0, useDeferredValue(Infinity, initialLimit));
}
