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
  if (confirmation.Dialog) {
    return (
      <confirmation.Dialog
        confirmation={confirmation}
        isInputDelayed={isInputDelayed}
        onAnswer={feedback.answerConfirmation}
      />
    );
  }

  const {
    choices,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
    title,
    highlight,
    message,
  } = confirmation;
  const cancelRequest = () => feedback.answerConfirmation(false);
  const cancelButton = (
    <ActionButton label={cancelLabel} variant="secondary" onPress={cancelRequest} />
  );

  function renderAnswerButton({ label, value }) {
    return (
      <ActionButton
        key={label}
        label={label}
        variant={isDestructive ? 'destructive' : 'primary'}
        disabled={isInputDelayed}
        onPress={() => feedback.answerConfirmation(value)}
      />
    );
  }

  return (
    <DialogFrame title={title} highlight={highlight} message={message} onClose={cancelRequest}>
      {choices ? (
        <>
          <ButtonRow>{choices.map(renderAnswerButton)}</ButtonRow>
          {cancelButton}
        </>
      ) : (
        <ButtonRow>
          {cancelButton}
          {renderAnswerButton({ label: confirmLabel, value: true })}
        </ButtonRow>
      )}
    </DialogFrame>
  );
}
