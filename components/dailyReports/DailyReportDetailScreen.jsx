import DailyActivityCard from './DailyActivityCard';
import DailyReportMenu from './DailyReportMenu';
import ReplacedTextCard from './ReplacedTextCard';
import { useCanEditReport, useDailyReport } from './useDailyReports';
import { useNow, useSiteTime } from '../../hooks/useSiteTime';
import { formatTimestamp, getLocalDate } from '../../utils/dates';
import AppText from '../common/AppText';
import Card from '../common/Card';
import DetailPanel from '../common/DetailPanel';
import RecordHeading from '../common/RecordHeading';
import RecordLoader from '../common/RecordLoader';
import Screen from '../common/Screen';
import ScrollContent from '../common/ScrollContent';
import FlagNotices from '../review/FlagNotices';

/** `route.params` has the report's `siteId`, `guardId` and `date`. */
export default function DailyReportDetailScreen({ route }) {
  const { formatDate } = useSiteTime();
  const now = useNow();
  const result = useDailyReport(route.params);
  const canEdit = useCanEditReport(route.params);

  function formatSubmittedAt({ submittedAt, siteTimezone }) {
    return formatTimestamp(submittedAt, siteTimezone, getLocalDate(now, siteTimezone));
  }

  return (
    <Screen title="Daily report">
      <RecordLoader result={result} recordName="daily report">
        {(report) => (
          <ScrollContent onRefresh={result.refreshQuery}>
            <RecordHeading
              title={formatDate(report.date)}
              subtitle={report.guardName}
              badge={{ label: 'Submitted', tone: 'green', isPending: report.isPending }}
            />
            <Card>
              <AppText variant="secondary">Summary</AppText>
              <AppText selectable>{report.summary}</AppText>
            </Card>
            {Boolean(report.notes) && (
              <Card>
                <AppText variant="secondary">Notes</AppText>
                <AppText selectable>{report.notes}</AppText>
              </Card>
            )}
            {canEdit &&
              report.replacedTexts?.map((text) => (
                <ReplacedTextCard key={text.id} report={report} replacedText={text} />
              ))}
            <DailyActivityCard {...route.params} />
            <FlagNotices flags={report.flags} />
            <DetailPanel
              rows={{ Site: report.siteName, 'Last submitted': formatSubmittedAt(report) }}
            />
            <DailyReportMenu report={report} />
          </ScrollContent>
        )}
      </RecordLoader>
    </Screen>
  );
}
