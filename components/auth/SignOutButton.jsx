import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { useLockedUsers, useSession } from '../../hooks/useSession';
import { selectUnblockedActions } from '../../offline/actionSelectors';
import { formatCount } from '../../utils/text';
import ActionButton from '../common/ActionButton';
import ButtonRow from '../common/ButtonRow';
import DialogFrame from '../common/DialogFrame';
import Notice from '../common/Notice';

const PIN_OFFER = 'Coming back to this device? With a PIN you need no password and no signal.';
const PIN_WARNING = 'This removes your PIN from this device. To keep it, use Switch user.';

function describeOfflineSignIn(hasLockedUsers) {
  return `${hasLockedUsers ? 'You cannot' : 'Nobody can'} sign in until the connection returns.`;
}

function buildSignOutWarning(
  { actions, unreadableEntries },
  user,
  { offlineWarning, hasOpenRollCall }
) {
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
    offlineWarning,
  ]
    .filter(Boolean)
    .join(' ');
}

export default function SignOutButton() {
  const navigation = useNavigation();
  const { session, queue, connection, rollCalls } = useStores();
  const { user, site, hasPin } = useSession();
  const hasLockedUsers = useLockedUsers().length > 0;
  const [dialog, setDialog] = useState(null);
  const [signOut] = useCommand(session.signOut);
  const closeDialog = () => setDialog(null);

  function requestSignOut() {
    const offlineWarning = !connection.getState().isOnline && describeOfflineSignIn(hasLockedUsers);
    const hasOpenRollCall = Boolean(rollCalls.getOwnRollCall());
    const message = buildSignOutWarning(queue.getState(), user, {
      offlineWarning,
      hasOpenRollCall,
    });
    // A user without a site cannot have a PIN.
    if (message || site) setDialog({ message });
    else signOut();
  }

  function openPinScreen() {
    closeDialog();
    navigation.navigate('SetPin', { locksSession: true });
  }

  return (
    <>
      <ActionButton
        label="Sign out"
        variant="secondary"
        icon="log-out-outline"
        onPress={requestSignOut}
      />
      {dialog && (
        <DialogFrame
          title="Sign out?"
          message={dialog.message}
          details={site && <Notice tone="grey" text={hasPin ? PIN_WARNING : PIN_OFFER} />}
          onClose={closeDialog}>
          {site && !hasPin && <ActionButton label="Set a PIN" onPress={openPinScreen} />}
          <ButtonRow>
            <ActionButton label="Cancel" variant="secondary" onPress={closeDialog} />
            <ActionButton label="Sign out" variant="destructive" onPress={signOut} />
          </ButtonRow>
        </DialogFrame>
      )}
    </>
  );
}
