import { useState } from 'react';

import ScannedVisitCard from './ScannedVisitCard';
import { RESCAN_TIMEOUT_MS, usePassLookup } from './usePassLookup';
import { useServices, useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { useSiteTime } from '../../hooks/useSiteTime';
import { getErrorMessage } from '../../utils/errors';
import ActionButton from '../common/ActionButton';
import ButtonRow from '../common/ButtonRow';
import Notice from '../common/Notice';
import QrScanner from '../common/QrScanner';
import Screen from '../common/Screen';
import { useCheckOut } from '../visits/useCheckOut';

const IDLE_NOTICE = {
  tone: 'indigo',
  icon: 'qr-code-outline',
  text: 'Point the camera at a pass or badge',
};
const LOOKUP_NOTICE = { tone: 'grey', icon: 'hourglass-outline', text: 'Finding the visit…' };

/** Stays mounted during each check-in and check-out that it starts, and then resumes scanning. */
export default function PassScannerScreen({ navigation }) {
  const { clock } = useStores();
  const { haptics } = useServices();
  const { formatTimestamp } = useSiteTime();
  const getPassVisit = usePassLookup();
  const checkOutVisit = useCheckOut();
  const [notice, setNotice] = useState(IDLE_NOTICE);
  const [scannedVisit, setScannedVisit] = useState(null);

  function showScanError(text) {
    haptics.playError();
    setNotice({ tone: 'red', text });
  }

  function isRecentCheckIn({ status, checkInAt }) {
    const elapsedMs = Date.parse(clock.getTimestamp()) - Date.parse(checkInAt);
    // `elapsedMs` is negative when the clock of the device that set `checkInAt` was ahead.
    return status === 'on_site' && Math.abs(elapsedMs) < RESCAN_TIMEOUT_MS;
  }

  async function openVisit(visit) {
    const { fullName } = visit.visitor;
    setScannedVisit(visit);
    if (visit.status === 'cancelled') {
      showScanError(`The booking for ${fullName} was cancelled`);
    } else if (visit.status === 'completed') {
      showScanError(`${fullName} has already left (${formatTimestamp(visit.checkOutAt)})`);
    } else if (isRecentCheckIn(visit)) {
      const text = `${fullName} has just checked in. Scan the next pass.`;
      setNotice({ tone: 'green', text });
    } else {
      haptics.playSuccess();
      setNotice(IDLE_NOTICE);
      if (visit.status === 'expected') navigation.navigate('CheckIn', { visit });
      else await checkOutVisit(visit);
    }
  }

  const [handleScan] = useCommand(async (qrValue) => {
    setNotice(LOOKUP_NOTICE);
    setScannedVisit(null);
    try {
      const visit = await getPassVisit(qrValue);
      // The screen can lose focus while the lookup is pending.
      if (navigation.isFocused()) await openVisit(visit);
      else setNotice(IDLE_NOTICE);
    } catch (error) {
      showScanError(getErrorMessage(error));
    }
  });

  return (
    <Screen title="Scan a pass">
      <QrScanner
        onScan={handleScan}
        permissionHint="Allow the camera to scan passes and badges, or go back and use Search.">
        {scannedVisit && <ScannedVisitCard scannedVisit={scannedVisit} />}
        <Notice {...notice} />
        <ButtonRow>
          <ActionButton
            label="Search"
            icon="search-outline"
            variant="secondary"
            onPress={() => navigation.navigate('Search')}
          />
          <ActionButton
            label="Walk-in"
            icon="person-add-outline"
            variant="secondary"
            onPress={() => navigation.navigate('WalkIn')}
          />
        </ButtonRow>
      </QrScanner>
    </Screen>
  );
}
