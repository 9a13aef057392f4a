import { useState } from 'react';

import { useServices } from '../contexts/storesContext';

/** One ID for the lifetime of a form, so that a repeated submission cannot create a second record. */
export function useRecordId(existingId) {
  const { createId } = useServices();
  const [recordId] = useState(() => existingId ?? createId());
  return recordId;
}
