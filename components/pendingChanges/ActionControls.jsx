import { isSiteMember } from '@gatebook/domain/roles';
import { useNavigation } from '@react-navigation/native';

import SendForAuthorButton from './SendForAuthorButton';
import { useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { useSession } from '../../hooks/useSession';
import { getActionType } from '../../offline/actionTypes';
import { selectDependentUploads } from '../../offline/outbox/uploadActions';
import { formatCount } from '../../utils/text';
import ActionButton from '../common/ActionButton';
import ButtonRow from '../common/ButtonRow';

/**
 * Only the author changes an action. A supervisor can discard one that its author left, and send it
 * if `isAccessLost`.
 */
export default function ActionControls({ action, isAuthor, isAccessLost }) {
  const navigation = useNavigation();
  const { outbox, queue, feedback } = useStores();
  const { user, site } = useSession();
  const { describeAction, getCorrection } = getActionType(action.type);

  const [retryAction] = useCommand(() => outbox.retryAction(action));
  const [rejectAction] = useCommand(async () => {
    const isConfirmed = await feedback.requestConfirmation({
      title: 'Stop sending this change?',
      message:
        'It stays on this device until you correct, retry or discard it. Other changes are still sent.',
      confirmLabel: 'Stop sending',
      cancelLabel: 'Keep trying',
      isDestructive: true,
    });
    if (isConfirmed) await outbox.rejectAction(action);
  });
  const [discardAction] = useCommand(async () => {
    const photoCount = selectDependentUploads(queue.getState().actions, action).length;
    const photoText = photoCount > 0 ? ` and its ${formatCount(photoCount, 'photo')}` : '';
    const isConfirmed = await feedback.requestConfirmation({
      title: 'Discard this change?',
      message: `"${describeAction(action).title}"${photoText} will be removed from this device and never sent.`,
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) await outbox.discardAction(action);
  });

  if (isAuthor && action.status === 'pending') {
    return (
      action.attempts > 0 && (
        <ActionButton
          label="Move to Not sent"
          variant="secondary"
          isCompact
          onPress={rejectAction}
        />
      )
    );
  }

  const canCorrect = isAuthor && site && isSiteMember(user, action.siteId);
  const correction = canCorrect ? getCorrection?.(action) : null;
  return (
    <ButtonRow>
      {correction && (
        <ActionButton
          label={correction.label}
          isCompact
          onPress={() =>
            navigation.navigate(correction.screen, {
              actionId: action.id,
              viewedSiteId: action.siteId,
            })
          }
        />
      )}
      {isAuthor && (
        <ActionButton label="Retry" variant="secondary" isCompact onPress={retryAction} />
      )}
      {!isAuthor && isAccessLost && <SendForAuthorButton action={action} />}
      <ActionButton label="Discard" variant="destructive" isCompact onPress={discardAction} />
    </ButtonRow>
  );
}
