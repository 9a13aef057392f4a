import { getUnscannedCheckpoints } from '@gatebook/domain/patrols';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import CheckpointScanner from './CheckpointScanner';
import { usePatrolSession } from './usePatrolSession';
import Screen from '../common/Screen';

function canScanCheckpoints(session) {
  return Boolean(session) && !session.endedAt && getUnscannedCheckpoints(session).length > 0;
}

/** Stays mounted between scans, and navigates back once `canScanCheckpoints` is false. */
export default function PatrolScannerScreen({ navigation, route }) {
  const [session] = usePatrolSession(route.params.patrolSessionId).items;
  const isScanning = canScanCheckpoints(session);

  useFocusEffect(
    useCallback(() => {
      if (!isScanning) navigation.goBack();
    }, [isScanning, navigation])
  );

  return (
    <Screen title="Scan checkpoint" hasEmergencyButton>
      {isScanning && <CheckpointScanner session={session} />}
    </Screen>
  );
}
