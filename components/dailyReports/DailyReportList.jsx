import { useNavigation } from '@react-navigation/native';

import { useDailyReportList } from './useDailyReports';
import { useSiteTime } from '../../hooks/useSiteTime';
import { joinParts } from '../../utils/text';
import RecordCard from '../common/RecordCard';
import RecordList from '../common/RecordList';

function isReportSelected(report, params) {
  return ['siteId', 'guardId', 'date'].every((name) => report[name] === params[name]);
}

/** A card omits the guard when `filter.guardId` is set, and the site when `filter.siteId` is. */
export default function DailyReportList({ filter, header, emptyState }) {
  const navigation = useNavigation();
  const { formatDate } = useSiteTime();
  const result = useDailyReportList(filter);

  function renderReport({ siteId, siteName, guardId, guardName, date, summary, isPending }) {
    const badges = [
      !filter.siteId && { label: siteName, tone: 'grey' },
      isPending && { label: 'Submitted', tone: 'green', isPending },
    ];
    return (
      <RecordCard
        title={joinParts(formatDate(date), !filter.guardId && guardName)}
        subtitle={summary}
        badges={badges.filter(Boolean)}
        onPress={() => navigation.navigate('DailyReportDetail', { siteId, guardId, date })}
      />
    );
  }

  return (
    <RecordList
      result={result}
      renderRecord={renderReport}
      isRecordSelected={isReportSelected}
      header={header}
      emptyState={emptyState}
    />
  );
}
