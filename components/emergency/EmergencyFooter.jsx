import SosButton from './SosButton';
import { useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { useLastSession } from '../../hooks/useSession';
import { buildReportSafeAction } from '../../offline/alertActions';
import ActionButton from '../common/ActionButton';
import ScreenFooter from '../common/ScreenFooter';

/** @param {object[]} props.ownAlerts The user's open SOS alerts from this device. */
export default function EmergencyFooter({ ownAlerts }) {
  const { clock, feedback, outbox } = useStores();
  const { user, site, isLocked } = useLastSession();
  const activeAlerts = ownAlerts.filter(({ safeAt, isRejected }) => !safeAt && !isRejected);
  // Another SOS adds nothing only while one still sounds on every device of this site.
  const canRaiseSos = !activeAlerts.some(
    ({ siteId, acknowledgements }) => siteId === site.id && acknowledgements.length === 0
  );
  // Without a PIN, nobody can speak for a named user.
  const reportableAlerts = activeAlerts.filter((sos) => !isLocked || sos.isFromLockedDevice);
  const canReportSafe = reportableAlerts.length > 0;

  const [reportSafe] = useCommand(async () => {
    const isConfirmed = await feedback.requestConfirmation({
      title: 'Tell everyone that you are safe?',
      message: 'The alert stays open until a supervisor resolves it.',
      confirmLabel: 'I am safe',
    });
    if (!isConfirmed) return;
    for (const sos of reportableAlerts) {
      await outbox.enqueueAction({
        ...buildReportSafeAction(sos, clock.getTimestamp()),
        author: user,
      });
    }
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
