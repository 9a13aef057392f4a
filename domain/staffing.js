import { MAX_GUARD_COUNT } from './limits.js';
import { createNumberRange } from './numberFields.js';
import { createWeeklyWindowShape, listWeeklyWindows } from './weeklyWindows.js';

export const UNDERSTAFFED_GRACE_MIN = 15;

/** @param z The caller's zod module. */
export function createStaffingRuleShape(z) {
  const message = `Enter a number of guards from 1 to ${MAX_GUARD_COUNT}`;
  return {
    ...createWeeklyWindowShape(z),
    guardCount: createNumberRange(z.int, 1, MAX_GUARD_COUNT, message),
  };
}

function buildInterval(startAt, endAt) {
  return {
    startMs: new Date(startAt).getTime(),
    endMs: endAt ? new Date(endAt).getTime() : Infinity,
  };
}

function listRequirements(rule, rangeStart, rangeEnd) {
  const validity = buildInterval(rule.validFrom, rule.validUntil);
  return listWeeklyWindows(rule, rangeStart, rangeEnd).map(({ startMs, endMs }) => ({
    startMs: Math.max(startMs, validity.startMs),
    endMs: Math.min(endMs, validity.endMs),
    guardCount: rule.guardCount,
  }));
}

/**
 * Splits `[rangeStart, rangeEnd)` into consecutive periods in which both counts are constant. Where
 * rules overlap, the highest `guardCount` applies.
 *
 * @param {object[]} site.rules Rule versions, each with `validFrom` and a nullable `validUntil`.
 * @param {{startedAt, endedAt}[]} site.shifts The shifts that count. An open one has no `endedAt`.
 * @param {import('luxon').DateTime} rangeStart In the site's timezone.
 * @param {import('luxon').DateTime} rangeEnd
 * @returns {{startMs: number, endMs: number, requiredCount: number, presentCount: number}[]}
 */
export function listStaffingPeriods({ rules, shifts }, rangeStart, rangeEnd) {
  const range = { startMs: rangeStart.toMillis(), endMs: rangeEnd.toMillis() };
  const requirements = rules.flatMap((rule) => listRequirements(rule, rangeStart, rangeEnd));
  const shiftIntervals = shifts.map((shift) => buildInterval(shift.startedAt, shift.endedAt));
  const allBoundaries = [range, ...requirements, ...shiftIntervals]
    .flatMap(({ startMs, endMs }) => [startMs, endMs])
    .filter((timeMs) => timeMs >= range.startMs && timeMs <= range.endMs);
  const boundaries = [...new Set(allBoundaries)].sort((first, second) => first - second);

  return boundaries.slice(0, -1).map((startMs, index) => {
    const isActive = (interval) => interval.startMs <= startMs && startMs < interval.endMs;
    const guardCounts = requirements.filter(isActive).map(({ guardCount }) => guardCount);
    return {
      startMs,
      endMs: boundaries[index + 1],
      requiredCount: Math.max(0, ...guardCounts),
      presentCount: shiftIntervals.filter(isActive).length,
    };
  });
}

export function isUnderstaffed({ presentCount, requiredCount }) {
  return presentCount < requiredCount;
}
