import { getDailyReportKey } from '@gatebook/domain/dailyReports';
import { useMemo } from 'react';

import { createDailyReportListQuery } from '../../caching/dailyReportQueries';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';

/** A pending submission will replace the report that another device saved under another ID. */
function omitReplacedReports(reports) {
  const pendingKeys = new Set(reports.filter((report) => report.isPending).map(getDailyReportKey));
  return reports.filter(
    (report) => report.isPending || !pendingKeys.has(getDailyReportKey(report))
  );
}

export function useDailyReportList({ siteId, guardId, from, to }) {
  const { site } = useSession();
  const result = useQuery(
    useMemo(
      () => createDailyReportListQuery(site, { siteId, guardId, from, to }),
      [site, siteId, guardId, from, to]
    )
  );
  const items = useMemo(() => omitReplacedReports(result.items), [result.items]);
  return { ...result, items };
}

/** Finds a report without its ID, which can change when a pending submission is sent. */
export function useDailyReport({ siteId, guardId, date }) {
  return useDailyReportList({ siteId, guardId, from: date, to: date });
}
