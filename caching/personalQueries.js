import { addDays } from '@gatebook/domain/dateRanges';

import { createDailyReportListQuery } from './dailyReportQueries';
import { createOpenPatrolSessionsQuery } from './patrolQueries';
import { createLatestTimeEntriesQuery } from './timeEntryQueries';

/** The user's own records that field work needs offline. `userVersion` changes with each of them. */
export function createPersonalQueries({ user, site, today }) {
  // A night shift's report has yesterday's date.
  const reportFilter = {
    siteId: site.id,
    guardId: user.id,
    from: addDays(today, -1),
    includesReplaced: true,
  };
  return [
    createLatestTimeEntriesQuery(site),
    createOpenPatrolSessionsQuery(site),
    createDailyReportListQuery(site, reportFilter),
  ];
}
