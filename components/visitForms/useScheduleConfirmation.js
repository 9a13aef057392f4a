import { MINUTE_MS } from '@gatebook/domain/time';
import { parseTimeOfDay } from '@gatebook/domain/timeOfDay';

import { useStores } from '../../contexts/storesContext';
import { useSiteTime } from '../../hooks/useSiteTime';
import { combineDateAndTime } from '../../utils/dates';

// A booking for "now" is a few minutes old by the time that it is saved.
const PAST_TOLERANCE_MS = 10 * MINUTE_MS;

/**
 * Returns `confirmSchedule({date, time})`, which takes a booking's valid inputs as they were typed,
 * and asks about an ambiguous or past time. It resolves with `scheduledAt`, or null on cancel.
 */
export function useScheduleConfirmation() {
  const { clock, feedback } = useStores();
  const { timezone, formatTimestamp } = useSiteTime();

  function isPastTime(timestamp) {
    return Date.parse(clock.getTimestamp()) - Date.parse(timestamp) > PAST_TOLERANCE_MS;
  }

  function chooseScheduledAt(date, timeText) {
    const { time, pmTime, isAmbiguous } = parseTimeOfDay(timeText);
    const typedAt = combineDateAndTime(date, time, timezone);
    if (!pmTime) return typedAt;
    const pmAt = combineDateAndTime(date, pmTime, timezone);
    const isOnlyPmUpcoming = isPastTime(typedAt) && !isPastTime(pmAt);
    if (!isAmbiguous && !isOnlyPmUpcoming) return typedAt;

    const clockText = time.replace(/^0/, '');
    return feedback.requestConfirmation({
      title: `Is that ${clockText} am or pm?`,
      message: `On a 24-hour clock, that is ${time} or ${pmTime}.`,
      choices: [
        { label: `${clockText} pm`, value: pmAt },
        { label: `${clockText} am`, value: typedAt },
      ],
    });
  }

  return async function confirmSchedule({ date, time }) {
    const scheduledAt = await chooseScheduledAt(date, time);
    if (!scheduledAt) return null;
    if (!isPastTime(scheduledAt)) return scheduledAt;
    const isConfirmed = await feedback.requestConfirmation({
      title: 'This time has passed',
      message: `The booking is for ${formatTimestamp(scheduledAt)}.`,
      confirmLabel: 'Save anyway',
      cancelLabel: 'Change the time',
    });
    return isConfirmed ? scheduledAt : null;
  };
}
