import { canEditDailyReport, getDailyReportKey } from '@gatebook/domain/dailyReports';
import { useMemo } from 'react';

import { createDailyReportListQuery } from '../../caching/dailyReportQueries';
import { useStores } from '../../contexts/storesContext';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';

/** Omits a cached report that has the key of a pending one. Their IDs can differ. */
function omitReplacedReports(reports) {
  const pendingKeys = new Set(reports.filter((report) => report.isPending).map(getDailyReportKey));
  return reports.filter(
    (report) => report.isPending || !pendingKeys.has(getDailyReportKey(report))
  );
}

export function useDailyReportList({ siteId, guardId, from, to, preset }) {
  const { clock } = useStores();
  const { site } = useSession();
  const result = useQuery(
    useMemo(
      () => createDailyReportListQuery(site, { siteId, guardId, from, to, preset }, clock),
      [site, siteId, guardId, from, to, preset, clock]
    )
  );
  const items = useMemo(() => omitReplacedReports(result.items), [result.items]);
  return { ...result, items };
}

/** Queries a report by its key, since its ID can change when a pending submission is sent. */
export function useDailyReport({ siteId, guardId, date }) {
  return useDailyReportList({ siteId, guardId, from: date, to: date });
}

/** A submission goes to the selected site, so it cannot edit another site's report. */
export function useCanEditReport(report) {
  const { user, site } = useSession();
  return canEditDailyReport(user, report) && report.siteId === site.id;
}
