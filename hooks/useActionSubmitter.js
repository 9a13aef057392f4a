import { useRoute } from '@react-navigation/native';
import { useState } from 'react';

import { useStores } from '../contexts/storesContext';
import { getActionType } from '../offline/actionTypes';
import { buildLateCorrection } from '../offline/correctedCreates';

/**
 * For a form that writes through the outbox. With the route parameter `actionId`, the form corrects
 * that rejected action: `correctedAction` holds its content, and `submitAction` replaces it.
 */
export function useActionSubmitter() {
  const { queue, outbox } = useStores();
  const actionId = useRoute().params?.actionId;
  const findAction = (predicate) => queue.getState().actions.find(predicate);
  const [correctedAction] = useState(() => findAction((action) => action.id === actionId));

  async function submitAction(actionInput) {
    if (!correctedAction) return outbox.submitAction(actionInput);
    // Each correction assigns a new `id`, so the action is found by its `sequence`.
    const currentAction = findAction((action) => action.sequence === correctedAction.sequence);
    if (!currentAction && getActionType(correctedAction.type).isCorrectedByEdit) {
      await outbox.enqueueAction(buildLateCorrection(correctedAction, actionInput));
      return { status: 'queued' };
    }
    return outbox.correctAction(currentAction ?? correctedAction, actionInput);
  }

  return { correctedAction, submitAction };
}
