import { END_OF_DAY } from '@gatebook/domain/timeOfDay';
import { createWeekdaysSchema, formatWeekdays } from '@gatebook/domain/weeklyWindows';
import { z } from 'zod';

import { timeOfDaySchema } from './timeSchemas';

export const weeklyWindowFormShape = {
  weekdays: createWeekdaysSchema(z),
  startTime: timeOfDaySchema.refine(
    (time) => time !== END_OF_DAY,
    'To start at midnight, enter 00:00 and choose the day that begins then'
  ),
  // A window that ends at 00:00 ends on the next date.
  endTime: timeOfDaySchema.transform((time) => (time === END_OF_DAY ? '00:00' : time)),
};

export const WEEKLY_WINDOW_FIELD_VIEWS = {
  weekdays: { label: 'Days', format: formatWeekdays },
  startTime: { label: 'From' },
  endTime: { label: 'Until' },
};
