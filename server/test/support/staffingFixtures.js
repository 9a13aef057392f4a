import { ALL_WEEKDAYS } from '@gatebook/domain/weeklyWindows';

import { getSuccessBody } from './fixtures.js';

/** Requires one guard at all times. */
export function buildStaffingRule(siteId) {
  return { siteId, weekdays: ALL_WEEKDAYS, startTime: '00:00', endTime: '00:00', guardCount: 1 };
}

export function createStaffingRule(supervisor, fields) {
  const rule = { ...buildStaffingRule(supervisor.siteIds[0]), ...fields };
  return getSuccessBody(supervisor.post('/staffing-rules', rule));
}
