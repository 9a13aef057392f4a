import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import ActionButton from './ActionButton';
import ButtonRow from './ButtonRow';
import DialogFrame from './DialogFrame';
import { useStores } from '../../contexts/storesContext';
import { useInputDelay } from '../../hooks/useInputDelay';

/** Renders the dialog of `feedback.requestConfirmation`. App mounts it once. */
export default function ConfirmDialog() {
  const { feedback } = useStores();
  const confirmation = useStore(feedback, (state) => state.confirmation);
  const isInputDelayed = useInputDelay(confirmation?.hasInputDelay && confirmation);

  useEffect(() => {
    if (confirmation) Keyboard.dismiss();
  }, [confirmation]);

  if (!confirmation) return null;
  const {
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
    title,
    highlight,
    message,
  } = confirmation;
  const cancelRequest = () => feedback.answerConfirmation(false);

  return (
    <DialogFrame title={title} highlight={highlight} message={message} onClose={cancelRequest}>
      <ButtonRow>
        <ActionButton label={cancelLabel} variant="secondary" onPress={cancelRequest} />
        <ActionButton
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          disabled={isInputDelayed}
          onPress={() => feedback.answerConfirmation(true)}
        />
      </ButtonRow>
    </DialogFrame>
  );
}
