import { useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { selectDelegableActions } from '../../offline/outbox/waitReasons';
import { formatCount, getFirstName } from '../../utils/text';
import ActionButton from '../common/ActionButton';

export default function SendForAuthorButton({ action }) {
  const { outbox, queue, feedback } = useStores();

  const [sendActions, isSending] = useCommand(async () => {
    const actionCount = selectDelegableActions(queue.getState().actions, action).length;
    const isConfirmed = await feedback.requestConfirmation({
      title: `Send ${formatCount(actionCount, 'change')} for ${action.userName}?`,
      message: 'The records show their name. The audit log shows theirs and yours.',
      confirmLabel: 'Send',
    });
    if (isConfirmed) await outbox.sendAsDelegate(action);
  });

  return (
    <ActionButton
      label={`Send for ${getFirstName(action.userName)}`}
      isCompact
      disabled={isSending}
      onPress={sendActions}
    />
  );
}
