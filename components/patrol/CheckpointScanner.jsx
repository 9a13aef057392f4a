import { createPatrolFields } from '@gatebook/domain/patrolFields';
import {
  findCheckpointByHash,
  findScan,
  getUnscannedCheckpoints,
  NOT_ON_ROUTE_MESSAGE,
} from '@gatebook/domain/patrols';
import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { z } from 'zod';

import PatrolProgress from './PatrolProgress';
import ReportProblemButton from './ReportProblemButton';
import { createPatrolRoutesQuery } from '../../caching/patrolQueries';
import { useServices, useStores } from '../../contexts/storesContext';
import { useCachedRecords } from '../../hooks/useCachedRecords';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  buildScanAction,
  buildUnverifiedScanAction,
  listUnverifiedQrValues,
} from '../../offline/patrolActions';
import { getErrorMessage, UserFacingError } from '../../utils/errors';
import Notice from '../common/Notice';
import QrScanner from '../common/QrScanner';

// A scan's Notice expires, so that it is not mistaken for the result of the next scan.
const RESULT_DURATION_MS = 8000;

const qrValueSchema = createPatrolFields(z).checkpointShape.qrValue;

/** Queues the scans of the open `session`. It does not await the server's response. */
export default function CheckpointScanner({ session }) {
  const { haptics, hashSha256 } = useServices();
  const { outbox, queue, clock } = useStores();
  const { siteId } = session;
  const routes = useCachedRecords(useMemo(() => createPatrolRoutesQuery({ id: siteId }), [siteId]));
  const isOnline = useIsOnline();
  const [resultNotice, setResultNotice] = useState(null);
  const [nextCheckpoint] = getUnscannedCheckpoints(session);

  useEffect(() => {
    if (!resultNotice) return undefined;
    AccessibilityInfo.announceForAccessibility(resultNotice.text);
    const timer = setTimeout(() => setResultNotice(null), RESULT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [resultNotice]);

  /** Skips a `qrValue` that is already queued, or that no checkpoint can have. */
  async function queueUnverifiedScan(scan) {
    const isQueued = listUnverifiedQrValues(queue.getState().actions, session).includes(
      scan.qrValue
    );
    if (isQueued || !qrValueSchema.safeParse(scan.qrValue).success) return;
    await outbox.enqueueAction(buildUnverifiedScanAction(session, scan));
  }

  /** Resolves with the props of a Notice. */
  async function recordScan(qrValue) {
    const scannedAt = clock.getTimestamp();
    const qrHash = await hashSha256(qrValue);
    const currentCheckpoints = routes.flatMap((route) => route.checkpoints);
    const checkpoint = findCheckpointByHash(session, qrHash, currentCheckpoints);
    if (!checkpoint) {
      await queueUnverifiedScan({ qrValue, scannedAt });
      throw new UserFacingError(NOT_ON_ROUTE_MESSAGE);
    }
    if (findScan(session, checkpoint.id)) {
      return { tone: 'grey', icon: 'checkmark-done', text: `Already scanned: ${checkpoint.name}` };
    }
    await outbox.enqueueAction(buildScanAction(session, checkpoint, { qrValue, scannedAt }));
    haptics.playSuccess();
    return { tone: 'green', text: `Scanned: ${checkpoint.name}` };
  }

  async function handleScan(qrValue) {
    try {
      setResultNotice(await recordScan(qrValue));
    } catch (error) {
      haptics.playError();
      setResultNotice({ tone: 'red', text: getErrorMessage(error) });
    }
  }

  const mayBeNewLabel = !isOnline && resultNotice?.text === NOT_ON_ROUTE_MESSAGE;
  const nextNotice = {
    tone: 'indigo',
    icon: 'navigate-outline',
    text: `Next: ${nextCheckpoint.name}`,
  };
  return (
    <QrScanner onScan={handleScan} permissionHint="Allow the camera to scan checkpoint labels.">
      <Notice {...(resultNotice ?? nextNotice)} numberOfLines={3} />
      {mayBeNewLabel && (
        <Notice
          tone="grey"
          text="If this is a new label, it counts once you have signal"
          numberOfLines={3}
        />
      )}
      <PatrolProgress session={session} />
      <ReportProblemButton session={session} />
    </QrScanner>
  );
}
