import { createTextFields } from '@gatebook/domain/textFields';
import { z } from 'zod';

import { combineDateAndTime } from '../../utils/dates';
import { createSkippedTimeCheck, timeOfDaySchema } from '../common/timeSchemas';

export const clockFormSchema = z.object({ overrideReason: createTextFields(z).optionalLine });

/** Adds the inputs of LeftAtFields. In the output, `leftAt` is a timestamp. */
export function createLateClockOutSchema({ startedAt, timezone, clock }) {
  const path = ['leftAt'];
  return clockFormSchema
    .extend({ leftDate: z.iso.date(), leftAt: timeOfDaySchema })
    .check(createSkippedTimeCheck(timezone, 'leftAt', 'leftDate'))
    .transform(({ leftDate, leftAt, ...values }) => ({
      ...values,
      leftAt: combineDateAndTime(leftDate, leftAt, timezone),
    }))
    .refine(({ leftAt }) => leftAt > startedAt, { path, error: 'Choose a time after the clock-in' })
    .refine(({ leftAt }) => leftAt <= clock.getTimestamp(), {
      path,
      error: 'This time is in the future',
    });
}
