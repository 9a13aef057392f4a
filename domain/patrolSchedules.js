import { createNumberRange } from './numberFields.js';
import { MINUTE_MS } from './time.js';
import { createWeeklyWindowShape, listWeeklyWindows } from './weeklyWindows.js';

export const DEFAULT_PATROL_GRACE_MIN = 15;
export const MAX_PATROL_GRACE_MIN = 240;
// A patrol counts for a due time up to 10 minutes after its start, so an interval must be longer.
const MIN_PATROL_INTERVAL_MIN = 15;
export const MAX_PATROL_INTERVAL_MIN = 1440;

/** @param z The caller's zod module. */
export function createPatrolScheduleShape(z) {
  const createMinuteRange = (minimum, maximum) =>
    createNumberRange(z.int, minimum, maximum, `Enter ${minimum} to ${maximum} minutes`);
  return {
    routeId: z.guid('Choose a route').toLowerCase(),
    ...createWeeklyWindowShape(z),
    intervalMin: createMinuteRange(MIN_PATROL_INTERVAL_MIN, MAX_PATROL_INTERVAL_MIN),
    graceMin: createMinuteRange(0, MAX_PATROL_GRACE_MIN),
  };
}

/**
 * Returns the due times in `[rangeStart, rangeEnd)`, whatever the schedule's `validFrom`.
 * `intervalMin` is elapsed time, so a clock change adds or removes a due time.
 *
 * @param {import('luxon').DateTime} rangeStart In the site's timezone.
 * @param {import('luxon').DateTime} rangeEnd
 * @returns {{date: string, dueMs: number}[]} `date` is the date on which the window starts.
 */
export function listDueTimes(schedule, rangeStart, rangeEnd) {
  const dueTimes = [];
  for (const { date, startMs, endMs } of listWeeklyWindows(schedule, rangeStart, rangeEnd)) {
    for (let dueMs = startMs; dueMs < endMs; dueMs += schedule.intervalMin * MINUTE_MS) {
      if (dueMs >= rangeStart && dueMs < rangeEnd) dueTimes.push({ date, dueMs });
    }
  }
  return dueTimes;
}
