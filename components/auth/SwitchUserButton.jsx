import { useNavigation } from '@react-navigation/native';

import { useStores } from '../../contexts/storesContext';
import { useSession } from '../../hooks/useSession';
import ActionButton from '../common/ActionButton';

/** Locks the session. A user without a PIN sets one first. */
export default function SwitchUserButton() {
  const navigation = useNavigation();
  const { session } = useStores();
  const { hasPin } = useSession();

  function switchUser() {
    if (hasPin) session.lockSession();
    else navigation.navigate('SetPin', { locksSession: true });
  }

  return <ActionButton label="Switch user" icon="people-outline" onPress={switchUser} />;
}
