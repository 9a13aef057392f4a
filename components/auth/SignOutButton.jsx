import { useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { useSession } from '../../hooks/useSession';
import { selectUnblockedActions } from '../../offline/actionSelectors';
import { formatCount } from '../../utils/text';
import ActionButton from '../common/ActionButton';

function buildSignOutWarning({ actions, unreadableEntries }, { user, isOnline, hasOpenRollCall }) {
  const isOwnAction = (action) => action.userId === user.id;
  const pendingCount = selectUnblockedActions(actions).filter(isOwnAction).length;
  const rejectedCount = actions.filter(isOwnAction).length - pendingCount;
  const unreadableCount = unreadableEntries.filter((entry) => entry.userId === user.id).length;
  return [
    hasOpenRollCall &&
      'Your roll call is not finished. Its marks are kept, and the next person can join it.',
    pendingCount > 0 &&
      `${formatCount(pendingCount, 'change')} waiting to send will be sent under your name, whoever signs in next.`,
    rejectedCount > 0 &&
      `${formatCount(rejectedCount, 'change')} not sent will stay on this device until you sign in again.`,
    unreadableCount > 0 &&
      `${formatCount(unreadableCount, 'change')} that cannot be read will stay on this device for a supervisor.`,
    !isOnline && 'Nobody can sign in until the connection returns.',
  ]
    .filter(Boolean)
    .join(' ');
}

export default function SignOutButton() {
  const { session, queue, connection, feedback, rollCalls } = useStores();
  const { user } = useSession();

  const [signOut] = useCommand(async () => {
    const message = buildSignOutWarning(queue.getState(), {
      user,
      isOnline: connection.getState().isOnline,
      hasOpenRollCall: Boolean(rollCalls.getOwnRollCall()),
    });
    const isConfirmed =
      !message ||
      (await feedback.requestConfirmation({
        title: 'Sign out?',
        message,
        confirmLabel: 'Sign out',
      }));
    if (isConfirmed) await session.signOut();
  });

  return (
    <ActionButton label="Sign out" variant="secondary" icon="log-out-outline" onPress={signOut} />
  );
}
