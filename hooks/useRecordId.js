import { useState } from 'react';

import { useServices } from '../contexts/storesContext';

/** Returns an ID that is stable while mounted, so a resubmission cannot create a second record. */
export function useRecordId(existingId) {
  const { createId } = useServices();
  const [recordId] = useState(() => existingId ?? createId());
  return recordId;
}
