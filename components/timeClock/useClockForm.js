import { clampEndTime } from '@gatebook/domain/time';
import { isShiftOverMaximum } from '@gatebook/domain/timeEntries';
import { useEffect, useState } from 'react';

import { clockFormSchema, createLateClockOutSchema } from './clockFormSchema';
import { useClockSuccessHandler } from './useClockSuccessHandler';
import { useStores } from '../../contexts/storesContext';
import { useRecordId } from '../../hooks/useRecordId';
import { useNow, useSiteTime } from '../../hooks/useSiteTime';
import { buildCreateTimeEntryAction } from '../../offline/timeEntryActions';
import { useValidatedForm } from '../common/useValidatedForm';

/** Returns `{form, needsReason, needsLeftAt, selectKind}` for a time entry of `kind`. */
export function useClockForm({
  kind,
  onKindChange,
  shift,
  colleague,
  onRejection,
  position,
  isPositionFlagged,
  photoPath,
}) {
  const { clock, feedback, outbox } = useStores();
  const timeEntryId = useRecordId();
  // Set when the server requires `overrideReason`, because the cached geofence is stale.
  const [isReasonRequested, setIsReasonRequested] = useState(false);
  const needsReason = isPositionFlagged || isReasonRequested;
  const { timezone, today } = useSiteTime(shift?.siteId);
  const now = useNow();
  const needsLeftAt = kind === 'out' && Boolean(shift?.isOpen) && isShiftOverMaximum(shift, now);

  async function confirmSwitchToClockOut() {
    const isConfirmed = await feedback.requestConfirmation({
      title: 'Clock out first?',
      message: 'You are already clocked in. End that shift before you start a new one.',
      confirmLabel: 'Clock out',
    });
    if (isConfirmed) onKindChange('out');
  }

  function selectKind(selectedKind) {
    if (selectedKind === 'in' && shift?.isOpen) confirmSwitchToClockOut();
    else onKindChange(selectedKind);
  }

  function confirmEntryOrder() {
    if (kind === 'in' && shift?.isOpen) {
      confirmSwitchToClockOut();
      return false;
    }
    if (kind === 'out' && !shift?.isOpen) {
      return feedback.requestConfirmation({
        title: 'Clock out without a clock-in?',
        message: 'Continue only if you clocked in on another device.',
        confirmLabel: 'Clock out',
      });
    }
    return true;
  }

  /** Clamps `now` to the previous entry's time, since the device's clock can move back. */
  function getEntryTime() {
    const now = clock.getTimestamp();
    return shift ? clampEndTime(shift.endedAt ?? shift.startedAt, now) : now;
  }

  async function submitEntry({ overrideReason, leftAt }) {
    const body = {
      kind,
      at: getEntryTime(),
      ...position,
      overrideReason: needsReason ? overrideReason : null,
      ...(leftAt && { leftAt }),
    };
    try {
      return await outbox.submitAction({
        ...buildCreateTimeEntryAction(timeEntryId, body),
        photoPaths: [photoPath],
        ...(colleague && { author: colleague }),
      });
    } catch (error) {
      // A rejection implies that the cached shift state or geofence is stale.
      await onRejection();
      if (error.code === 'already_clocked_in') confirmSwitchToClockOut();
      if (error.field === 'overrideReason') setIsReasonRequested(true);
      throw error;
    }
  }

  const form = useValidatedForm({
    schema: needsLeftAt
      ? createLateClockOutSchema({ startedAt: shift.startedAt, timezone, clock })
      : clockFormSchema,
    defaultValues: { overrideReason: '', leftDate: today, leftAt: '' },
    confirmSubmit: confirmEntryOrder,
    onSubmit: submitEntry,
    onSuccess: useClockSuccessHandler(kind, colleague),
  });

  // Clears the root error when `kind` changes, since it applies to the previous `kind`.
  const { clearErrors } = form.methods;
  useEffect(() => clearErrors('root'), [clearErrors, kind]);

  return { form, needsReason, needsLeftAt, selectKind };
}
