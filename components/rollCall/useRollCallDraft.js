import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices, useStores } from '../../contexts/storesContext';
import { createRollCallStore } from '../../stores/rollCallStore';
import { getErrorMessage } from '../../utils/errors';

/** Opens the user's roll call and adds `peopleOnSite` to it. `draft` is null until it has loaded. */
export function useRollCallDraft(peopleOnSite) {
  const stores = useStores();
  const services = useServices();
  const [store] = useState(() => createRollCallStore(stores, services));
  const draft = useStore(store, (state) => state.draft);
  const isOpen = draft !== null;

  useEffect(() => {
    store.openDraft().catch((error) => stores.feedback.showWarning(getErrorMessage(error)));
  }, [store, stores]);

  useEffect(() => {
    if (isOpen) store.mergePeople(peopleOnSite);
  }, [store, isOpen, peopleOnSite]);

  const { toggleMark, finishDraft, discardDraft } = store;
  return { draft, toggleMark, finishDraft, discardDraft };
}
