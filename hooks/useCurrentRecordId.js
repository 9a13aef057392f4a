import { useEffect, useState } from 'react';

import { useStores } from '../contexts/storesContext';

/** Returns `recordId`, or the ID under which the server has since stored a queued action on it. */
export function useCurrentRecordId(recordId) {
  const { outbox } = useStores();
  const [newIdByRecordId, setNewIdByRecordId] = useState({});

  useEffect(
    () =>
      outbox.subscribeToRecordId(recordId, (newId) => setNewIdByRecordId({ [recordId]: newId })),
    [outbox, recordId]
  );

  return newIdByRecordId[recordId] ?? recordId;
}
