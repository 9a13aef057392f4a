import {
  createPatrolScheduleShape,
  DEFAULT_PATROL_GRACE_MIN,
  listDueTimes,
} from '@gatebook/domain/patrolSchedules';
import { ALL_WEEKDAYS } from '@gatebook/domain/weeklyWindows';
import { DateTime } from 'luxon';
import { z } from 'zod';

import { formatTime } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import { weeklyWindowFormShape } from '../common/weeklyWindowForm';

const MAX_PREVIEW_TIME_COUNT = 6;

const scheduleShape = createPatrolScheduleShape(z);

/** `Number` alone reads blank text as 0. */
function parseMinutes(text) {
  return text.trim() ? Number(text) : NaN;
}

export const scheduleFormSchema = z.object({
  routeId: scheduleShape.routeId,
  ...weeklyWindowFormShape,
  intervalMin: z.preprocess(parseMinutes, scheduleShape.intervalMin),
  graceMin: z.preprocess(parseMinutes, scheduleShape.graceMin),
});

export function getScheduleFormValues({
  routeId,
  weekdays = ALL_WEEKDAYS,
  startTime = '',
  endTime = '',
  intervalMin = 60,
  graceMin = DEFAULT_PATROL_GRACE_MIN,
}) {
  return {
    routeId,
    weekdays,
    startTime,
    endTime,
    intervalMin: String(intervalMin),
    graceMin: String(graceMin),
  };
}

/** Describes one window without a clock change. Returns null while `formValues` are invalid. */
export function formatSchedulePreview(formValues) {
  const { data: schedule } = scheduleFormSchema.safeParse(formValues);
  if (!schedule) return null;
  const day = DateTime.fromMillis(0, { zone: 'utc' });
  const times = listDueTimes(
    { ...schedule, weekdays: [day.weekday] },
    day,
    day.plus({ days: 2 })
  ).map(({ dueMs }) => formatTime(new Date(dueMs).toISOString(), 'UTC'));
  const shownTimes =
    times.length > MAX_PREVIEW_TIME_COUNT ? [...times.slice(0, 3), '…', times.at(-1)] : times;
  return `${formatCount(times.length, 'round')}: ${shownTimes.join(', ')}`;
}
