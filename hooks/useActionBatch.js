import { useIsOnline } from './useIsOnline';
import { useStores } from '../contexts/storesContext';

/**
 * Returns `submitActions(actionInputs)`, whose result is for `showSuccessMessage`. A single action
 * is submitted as a form's is. Several are only stored, so that no rejection stops the others.
 */
export function useActionBatch() {
  const { outbox } = useStores();
  const isOnline = useIsOnline();

  return async function submitActions(actionInputs) {
    if (actionInputs.length === 1) return outbox.submitAction(actionInputs[0]);
    await outbox.enqueueActions(actionInputs);
    return isOnline ? {} : { status: 'queued' };
  };
}
