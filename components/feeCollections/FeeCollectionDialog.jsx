import { useState } from 'react';

import ActionButton from '../common/ActionButton';
import ButtonRow from '../common/ButtonRow';
import DialogFrame from '../common/DialogFrame';
import ReasonDialog from '../common/ReasonDialog';

/** A confirmation's `Dialog`, whose answer is `{method, waiverReason?}`. */
export default function FeeCollectionDialog({ confirmation, isInputDelayed, onAnswer }) {
  const { title, highlight, message } = confirmation;
  const [isWaiving, setIsWaiving] = useState(false);
  const cancelRequest = () => onAnswer(false);

  if (isWaiving) {
    return (
      <ReasonDialog
        title="Waive this fee?"
        message={highlight}
        confirmLabel="Waive"
        onSubmit={(waiverReason) => onAnswer({ method: 'waived', waiverReason })}
        onClose={() => setIsWaiving(false)}
      />
    );
  }

  return (
    <DialogFrame title={title} highlight={highlight} message={message} onClose={cancelRequest}>
      <ButtonRow>
        <ActionButton
          label="Cash"
          icon="cash-outline"
          disabled={isInputDelayed}
          onPress={() => onAnswer({ method: 'cash' })}
        />
        <ActionButton
          label="Card"
          icon="card-outline"
          disabled={isInputDelayed}
          onPress={() => onAnswer({ method: 'card' })}
        />
      </ButtonRow>
      <ButtonRow>
        <ActionButton label="Cancel" variant="secondary" onPress={cancelRequest} />
        <ActionButton label="Waive" variant="secondary" onPress={() => setIsWaiving(true)} />
      </ButtonRow>
    </DialogFrame>
  );
}
