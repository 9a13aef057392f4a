import { MINUTE_MS } from '@gatebook/domain/time';
import { useState } from 'react';

import OpenRollCall from './OpenRollCall';
import RollCallStart from './RollCallStart';
import { useEvacuationState } from './useEvacuations';
import { useStores } from '../../contexts/storesContext';
import { useNow } from '../../hooks/useSiteTime';
import { isEvacuationStale } from '../../offline/evacuations';

// The marks of an older roll call may belong to an earlier emergency.
const MAX_UNCONFIRMED_AGE_MS = 15 * MINUTE_MS;

/** With the route parameter `isNew`, an open roll call of any age needs a confirmation. */
export default function RollCallScreen({ route }) {
  const { clock } = useStores();
  const evacuationState = useEvacuationState();
  const { ownRollCall, ownEvacuation, evacuationToJoin } = evacuationState;
  const now = useNow();
  const [openedAt] = useState(clock.getTimestamp);
  const [confirmation, setConfirmation] = useState(null);

  function needsChoice() {
    if (!ownRollCall) return true;
    // This screen keeps the device awake, so it can still be open from an earlier drill.
    if (isEvacuationStale(ownEvacuation, now, confirmation?.confirmedAt)) return true;
    if (evacuationToJoin) return confirmation?.offeredEvacuationId !== evacuationToJoin.id;
    const ageMs = Date.parse(openedAt) - Date.parse(ownRollCall.startedAt);
    return !confirmation && ageMs > (route.params?.isNew ? 0 : MAX_UNCONFIRMED_AGE_MS);
  }

  function confirmChoice() {
    setConfirmation({
      offeredEvacuationId: evacuationToJoin?.id,
      confirmedAt: clock.getTimestamp(),
    });
  }

  return needsChoice() ? (
    <RollCallStart
      key={ownRollCall?.id}
      evacuationState={evacuationState}
      onConfirm={confirmChoice}
    />
  ) : (
    <OpenRollCall key={ownRollCall.id} rollCall={ownRollCall} evacuation={ownEvacuation} />
  );
}
