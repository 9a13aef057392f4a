import SosButton from './SosButton';
import { useStores } from '../../contexts/storesContext';
import { useLastSession } from '../../hooks/useAlerts';
import { useCommand } from '../../hooks/useCommand';
import { buildReportSafeAction } from '../../offline/alertActions';
import ActionButton from '../common/ActionButton';
import ScreenFooter from '../common/ScreenFooter';

/** @param {object} [props.sos] The user's open SOS from this device. */
export default function EmergencyFooter({ sos }) {
  const { clock, feedback, outbox } = useStores();
  const { user, isLocked } = useLastSession();
  const isSosActive = Boolean(sos) && !sos.safeAt && !sos.isRejected;
  // An acknowledged SOS no longer sounds anywhere, so another one must be possible.
  const canRaiseSos = !isSosActive || Boolean(sos.acknowledgedAt);
  // Without a PIN, nobody can speak for a named user.
  const canReportSafe = isSosActive && (!isLocked || sos.isFromLockedDevice);

  const [reportSafe] = useCommand(async () => {
    const isConfirmed = await feedback.requestConfirmation({
      title: 'Tell everyone that you are safe?',
      message: 'The alert stays open until a supervisor resolves it.',
      confirmLabel: 'I am safe',
    });
    if (!isConfirmed) return;
    await outbox.enqueueAction({
      ...buildReportSafeAction(sos, clock.getTimestamp()),
      author: user,
    });
  });

  if (!canRaiseSos && !canReportSafe) return null;
  return (
    <ScreenFooter>
      {canReportSafe && (
        <ActionButton label="I am safe now" variant="secondary" onPress={reportSafe} />
      )}
      {canRaiseSos && <SosButton />}
    </ScreenFooter>
  );
}
