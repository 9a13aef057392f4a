import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { createDailyReportListQuery, hasReplacedTexts } from '../../caching/dailyReportQueries';
import { useCachedRecords } from '../../hooks/useCachedRecords';
import { useSession } from '../../hooks/useSession';
import { useSiteTime } from '../../hooks/useSiteTime';
import IconCircle from '../common/IconCircle';
import RecordCard from '../common/RecordCard';

/** A card for each of the user's reports at this site that has `replacedTexts`. */
export default function ReplacedReportReminders() {
  const navigation = useNavigation();
  const { user, site } = useSession();
  const { formatDate } = useSiteTime();
  const reports = useCachedRecords(
    useMemo(
      () => createDailyReportListQuery(site, { siteId: site.id, guardId: user.id }),
      [site, user.id]
    )
  );

  return reports
    .filter(hasReplacedTexts)
    .map(({ id, siteId, guardId, date }) => (
      <RecordCard
        key={id}
        title={`Check your report for ${formatDate(date)}`}
        subtitle="One version replaced another. Choose what to keep."
        leading={<IconCircle icon="documents-outline" tone="amber" />}
        onPress={() => navigation.navigate('DailyReportDetail', { siteId, guardId, date })}
      />
    ));
}
