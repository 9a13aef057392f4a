import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices, useStores } from '../../contexts/storesContext';
import { createRollCallStore } from '../../stores/rollCallStore';
import { getErrorMessage } from '../../utils/errors';

/** Opens the user's roll call and merges `peopleOnSite` into it. `rollCall` is initially null. */
export function useOpenRollCall(peopleOnSite) {
  const stores = useStores();
  const services = useServices();
  const [store] = useState(() => createRollCallStore(stores, services));
  const rollCall = useStore(store, (state) => state.rollCall);
  const isOpen = rollCall !== null;

  useEffect(() => {
    store.openRollCall().catch((error) => stores.feedback.showWarning(getErrorMessage(error)));
  }, [store, stores]);

  useEffect(() => {
    if (isOpen) store.mergePeople(peopleOnSite);
  }, [store, isOpen, peopleOnSite]);

  const { toggleMark, finishRollCall, discardRollCall } = store;
  return { rollCall, toggleMark, finishRollCall, discardRollCall };
}
