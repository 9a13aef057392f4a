import { parseTimeOfDay } from '@gatebook/domain/timeOfDay';
import { z } from 'zod';

import { isSkippedTime } from '../../utils/dates';

/** The schema of a time input. Its output is HH:mm, where 24:00 is the end of the day. */
export const timeOfDaySchema = z.preprocess(
  (text) => parseTimeOfDay(text)?.time,
  z.string('Enter a time, such as 09:30')
);

/** A check of a form's schema that rejects a time that a clock change skips. */
export function createSkippedTimeCheck(timezone, timeName, dateName = 'date') {
  return z.refine((values) => !isSkippedTime(values[dateName], values[timeName], timezone), {
    path: [timeName],
    error: 'The clocks go forward on this date and skip this time',
    when: ({ issues }) => !issues.some(({ path }) => [dateName, timeName].includes(path?.[0])),
  });
}
