import { useEffect, useState } from 'react';

import ClockSteps from './ClockSteps';
import { useColleagues, VERIFICATION_TIMEOUT_MS } from './useColleagues';
import { useStores } from '../../contexts/storesContext';
import { useSession } from '../../hooks/useSession';
import { loadColleagueShift } from '../../offline/colleagueShift';
import { getFirstName } from '../../utils/text';
import UserPinForm from '../auth/UserPinForm';
import AppText from '../common/AppText';
import Screen from '../common/Screen';

/** A locked user clocks in or out with their PIN, and the active user stays active. */
export default function ColleagueClockScreen() {
  const stores = useStores();
  const { user, site } = useSession();
  const colleagues = useColleagues();
  const [verifiedUserId, setVerifiedUserId] = useState(null);
  const [shift, setShift] = useState(null);
  const colleague = colleagues.find(({ id }) => id === verifiedUserId);

  useEffect(() => {
    if (!verifiedUserId) return undefined;
    const timer = setTimeout(() => setVerifiedUserId(null), VERIFICATION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [verifiedUserId]);

  async function loadShift(userId) {
    setShift(await loadColleagueShift(stores, userId, site));
  }

  async function verifyColleague(userId, pin) {
    await stores.pins.verifyPin(userId, pin);
    await loadShift(userId);
    setVerifiedUserId(userId);
  }

  if (colleague) {
    return (
      <ClockSteps
        initialKind={shift?.isOpen ? 'out' : 'in'}
        colleague={colleague}
        shift={shift}
        onRejection={() => Promise.all([stores.sync.syncWithServer(), loadShift(colleague.id)])}
      />
    );
  }

  return (
    <Screen title="Clock in or out">
      <UserPinForm users={colleagues} onSubmit={verifyColleague}>
        <AppText variant="secondary" numberOfLines={3}>
          {`For colleagues with a PIN on this device. ${getFirstName(user.displayName)} stays signed in.`}
        </AppText>
      </UserPinForm>
    </Screen>
  );
}
