import DailyActivityCard from './DailyActivityCard';
import { useDailyReportForm } from './useDailyReportForm';
import { useSession } from '../../hooks/useSession';
import { useSiteTime } from '../../hooks/useSiteTime';
import DraftNotice from '../common/DraftNotice';
import FormDateField from '../common/FormDateField';
import FormScreen from '../common/FormScreen';
import FormTextField from '../common/FormTextField';
import Notice from '../common/Notice';
import SectionTitle from '../common/SectionTitle';
import { useSuccessHandler } from '../common/useSuccessHandler';

export default function DailyReportScreen({ navigation, route }) {
  const { user, site } = useSession();
  const { today, formatTimestamp } = useSiteTime();
  const { form, date, existingReport } = useDailyReportForm({
    initialDate: route.params?.date,
    onSuccess: useSuccessHandler('Daily report saved'),
  });
  // A new report becomes `existingReport` as soon as its action is queued.
  const isClosing = form.isSubmitting || form.methods.formState.isSubmitSuccessful;

  return (
    <FormScreen title="Daily report" form={form} submitLabel="Submit report">
      <DraftNotice form={form} />
      <SectionTitle
        title="Your shift"
        action={{ label: 'Previous reports', onPress: () => navigation.navigate('DailyReports') }}
      />
      <FormDateField name="date" label="Date" isRequired maxDate={today} />
      {existingReport && !isClosing && (
        <Notice
          tone="indigo"
          icon="create-outline"
          text={`This edits the report you submitted (${formatTimestamp(existingReport.submittedAt)})`}
        />
      )}
      <FormTextField name="summary" label="Summary" isRequired multiline />
      <FormTextField name="notes" label="Notes" multiline />
      <SectionTitle title="Activity" />
      <DailyActivityCard siteId={site.id} guardId={user.id} date={date} />
    </FormScreen>
  );
}
