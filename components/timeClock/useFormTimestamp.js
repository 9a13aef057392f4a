import { parseTimeOfDay } from '@gatebook/domain/timeOfDay';
import { useWatch } from 'react-hook-form';

import { combineDateAndTime } from '../../utils/dates';

/** The current value of a FormDateTimeFields, or null while its time is not valid. */
export function useFormTimestamp({ dateName, timeName, timezone, control }) {
  const [date, timeText] = useWatch({ control, name: [dateName, timeName] });
  const time = parseTimeOfDay(timeText)?.time;
  return time ? combineDateAndTime(date, time, timezone) : null;
}
