import { useRoute } from '@react-navigation/native';
import { useState } from 'react';

import { useStores } from '../contexts/storesContext';

/**
 * For a form that writes through the outbox. With the route parameter `actionId`, the form corrects
 * that rejected action: `correctedAction` holds its content, and `submitAction` replaces it.
 */
export function useActionSubmitter() {
  const { queue, outbox } = useStores();
  const actionId = useRoute().params?.actionId;
  const findAction = (predicate) => queue.getState().actions.find(predicate);
  const [correctedAction] = useState(() => findAction((action) => action.id === actionId));

  function submitAction(actionInput) {
    if (!correctedAction) return outbox.submitAction(actionInput);
    // Each correction assigns a new `id`, so the action is found by its `sequence`.
    const currentAction = findAction((action) => action.sequence === correctedAction.sequence);
    return outbox.correctAction(currentAction ?? correctedAction, actionInput);
  }

  return { correctedAction, submitAction };
}
