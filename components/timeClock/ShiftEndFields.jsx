import { parseTimeOfDay } from '@gatebook/domain/timeOfDay';
import { useFormContext, useWatch } from 'react-hook-form';

import ShiftDurationNotice from './ShiftDurationNotice';
import { useDerivedDate } from './useDerivedDate';
import { useFormTimestamp } from './useFormTimestamp';
import { useSiteTime } from '../../hooks/useSiteTime';
import { getLocalDate, getNextDateAtTime } from '../../utils/dates';
import FormDateTimeFields from '../common/FormDateTimeFields';

/**
 * The end of `shift`, and the hours that it gives. Until the user chooses a date, the date is the
 * first on which the typed time follows the shift's start.
 *
 * @param {{siteId: string, startedAt: ?string, maxMinutes: number}} props.shift
 */
export default function ShiftEndFields({ shift, dateName, timeName, ...fieldProps }) {
  const { timezone, today } = useSiteTime(shift.siteId);
  const endedAt = useFormTimestamp({ dateName, timeName, timezone });
  const time = parseTimeOfDay(useWatch({ name: timeName }))?.time;
  const { startedAt } = shift;

  function getEndDate() {
    if (!startedAt) return null;
    return time ? getNextDateAtTime(startedAt, time, timezone) : getLocalDate(startedAt, timezone);
  }

  useDerivedDate(useFormContext(), dateName, getEndDate());

  return (
    <>
      <FormDateTimeFields dateName={dateName} timeName={timeName} maxDate={today} {...fieldProps} />
      <ShiftDurationNotice shift={{ ...shift, endedAt, isOpen: false }} />
    </>
  );
}
