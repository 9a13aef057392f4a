import { MAX_GUARD_COUNT } from './limits.js';
import { createNumberRange } from './numberFields.js';
import { getEpochMs } from './time.js';
import {
  createWeeklyWindowShape,
  getValidityInterval,
  listWeeklyWindows,
} from './weeklyWindows.js';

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
  return { startMs: getEpochMs(startAt), endMs: endAt ? getEpochMs(endAt) : Infinity };
}

/**
 * Returns the windows of a rule version that overlap the range, limited to its validity.
 *
 * @param {import('luxon').DateTime} rangeStart In the site's timezone.
 */
export function listRequirements(rule, rangeStart, rangeEnd) {
  const validity = getValidityInterval(rule);
  return listWeeklyWindows(rule, rangeStart, rangeEnd).map(({ startMs, endMs }) => ({
    startMs: Math.max(startMs, validity.startMs),
    endMs: Math.min(endMs, validity.endMs),
    guardCount: rule.guardCount,
  }));
}

/**
 * Splits `[startAt, endAt)` into consecutive periods in which both counts are constant. Where
 * requirements overlap, the highest `guardCount` applies.
 *
 * @param {object[]} requirements Items of `listRequirements`.
 * @param {{startedAt, endedAt}[]} shifts The shifts that count. An open one has no `endedAt`.
 * @returns {{startMs: number, endMs: number, requiredCount: number, presentCount: number}[]}
 */
export function listStaffingPeriods(requirements, shifts, { startAt, endAt }) {
  const range = buildInterval(startAt, endAt);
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

/**
 * Merges the consecutive understaffed items of `periods` into `{startMs, endMs}` intervals. A bound
 * is infinite when the interval reaches that end of `periods`.
 */
export function listShortfalls(periods) {
  const shortfalls = [];
  for (const [index, period] of periods.entries()) {
    const isOpen = shortfalls.at(-1)?.endMs === Infinity;
    if (isUnderstaffed(period) && !isOpen) {
      shortfalls.push({ startMs: index === 0 ? -Infinity : period.startMs, endMs: Infinity });
    }
    if (!isUnderstaffed(period) && isOpen) shortfalls.at(-1).endMs = period.startMs;
  }
  return shortfalls;
}
