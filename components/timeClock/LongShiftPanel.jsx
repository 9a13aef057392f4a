import { hasRole, isSiteMember } from '@gatebook/domain/roles';
import {
  calculateShiftMinutes,
  canReviewHours,
  isShiftOverMaximum,
} from '@gatebook/domain/timeEntries';

import { formatShiftDuration } from './timeClockText';
import { confirmShift } from '../../api/shifts';
import { correctTimeEntry } from '../../api/timeEntries';
import { shiftCollection } from '../../caching/shiftQueries';
import { timeEntryCollection } from '../../caching/timeEntryQueries';
import { useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { useServerWrite } from '../../hooks/useServerWrite';
import { useSession } from '../../hooks/useSession';
import { useNow, useSiteTime } from '../../hooks/useSiteTime';
import MenuRow from '../common/MenuRow';
import Notice from '../common/Notice';
import Panel from '../common/Panel';

// "Leaving now" gives a time shortly before the clock-out, which is no correction.
const MIN_CORRECTION_MINUTES = 5;

function getNoticeText(shift, { isSupervisor, canDecide }) {
  const otherSubject = isSupervisor ? 'another supervisor has' : 'a supervisor has';
  const remedy = shift.isOpen ? 'closed' : 'confirmed or corrected';
  return `This shift is longer than the site allows. It counts no hours until ${canDecide ? 'you have' : otherSubject} ${remedy} it.`;
}

/**
 * Renders nothing unless `shift` is over its maximum.
 *
 * @param {() => Promise<unknown>} props.onRefresh Reloads `shift`.
 */
export default function LongShiftPanel({ shift, onRefresh }) {
  const { feedback } = useStores();
  const { user } = useSession();
  const { formatTimestamp } = useSiteTime();
  const { saveRecord } = useServerWrite();
  const now = useNow();
  const isSupervisor = hasRole(user, 'supervisor');
  const canDecide = canReviewHours(user, shift.userId);
  const statedShift = { ...shift, endedAt: shift.leftAt };
  const canApplyLeftAt =
    Boolean(shift.leftAt) &&
    isSiteMember(user, shift.outSiteId) &&
    calculateShiftMinutes(shift) - calculateShiftMinutes(statedShift) >= MIN_CORRECTION_MINUTES;

  const [saveDecision] = useCommand(async (question, collection, request) => {
    if (!(await feedback.requestConfirmation(question))) return;
    // A rejection implies that `shift` is stale.
    await saveRecord(collection, request).finally(onRefresh);
  });

  function applyLeftAt() {
    const question = {
      title: 'Correct the clock-out?',
      message: `It moves to ${formatTimestamp(shift.leftAt)}, for a shift of ${formatShiftDuration(statedShift)}.`,
      confirmLabel: 'Correct',
    };
    return saveDecision(question, timeEntryCollection, (client) =>
      correctTimeEntry(client, shift.outEntryId, {
        at: shift.leftAt,
        reason: 'Forgot to clock out, and gave this time',
        expectedValues: { at: shift.endedAt },
      })
    );
  }

  function confirmHours() {
    const question = {
      title: 'Confirm these hours?',
      message: `All ${formatShiftDuration(shift)} will count as worked.`,
      confirmLabel: 'Confirm',
    };
    return saveDecision(question, shiftCollection, (client) =>
      confirmShift(client, shift.id, { durationMinutes: calculateShiftMinutes(shift) })
    );
  }

  if (!isShiftOverMaximum(shift, now)) return null;
  return (
    <>
      <Notice text={getNoticeText(shift, { isSupervisor, canDecide })} />
      {canDecide && !shift.isOpen && (
        <Panel>
          {canApplyLeftAt && (
            <MenuRow
              title="Use the time they gave"
              hint={`Left ${formatTimestamp(shift.leftAt)}, after ${formatShiftDuration(statedShift)}`}
              icon="time-outline"
              isCommand
              onPress={applyLeftAt}
            />
          )}
          <MenuRow
            title="Confirm the whole shift"
            hint={`${formatShiftDuration(shift)}, until ${formatTimestamp(shift.endedAt)}`}
            icon="checkmark"
            tone="green"
            isCommand
            onPress={confirmHours}
          />
        </Panel>
      )}
    </>
  );
}
