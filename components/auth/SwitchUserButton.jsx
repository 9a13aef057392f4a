import { useNavigation } from '@react-navigation/native';

import { useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { useSession } from '../../hooks/useSession';
import ActionButton from '../common/ActionButton';

const LOCKOUT_CONFIRMATION = {
  title: 'Your PIN no longer works',
  message: 'If you switch user now, you cannot get back in without a connection.',
  confirmLabel: 'Switch user',
  isDestructive: true,
};

/** Locks the session. A user without a PIN sets one first. */
export default function SwitchUserButton() {
  const navigation = useNavigation();
  const { feedback, pins, session } = useStores();
  const { user, hasPin } = useSession();

  const [lockSession] = useCommand(async () => {
    const isConfirmed =
      (await pins.isPinUsable(user.id)) ||
      (await feedback.requestConfirmation(LOCKOUT_CONFIRMATION));
    if (isConfirmed) await session.lockSession();
  });

  function switchUser() {
    if (hasPin) lockSession();
    else navigation.navigate('SetPin', { locksSession: true });
  }

  return <ActionButton label="Switch user" icon="people-outline" onPress={switchUser} />;
}
