import { canDeleteDailyReport, canEditDailyReport } from '@gatebook/domain/dailyReports';
import { useNavigation } from '@react-navigation/native';

import { useStores } from '../../contexts/storesContext';
import { buildDeleteDailyReportAction } from '../../offline/dailyReportActions';
import { useCommand } from '../../stores/useCommand';
import { useSession } from '../../stores/useSession';
import MenuRow from '../common/MenuRow';
import Panel from '../common/Panel';

export default function DailyReportMenu({ report }) {
  const navigation = useNavigation();
  const { outbox, feedback } = useStores();
  const { user, site } = useSession();
  // The form writes to the selected site.
  const canEdit = canEditDailyReport(user, report) && report.siteId === site.id;

  const [deleteReport] = useCommand(async () => {
    if (!(await feedback.confirmDeletion('daily report'))) return;
    navigation.goBack();
    const outcome = await outbox.submitAction(buildDeleteDailyReportAction(report));
    feedback.showOutcome('Daily report deleted', outcome);
  });

  if (!canDeleteDailyReport(user, report)) return null;
  return (
    <Panel>
      {canEdit && (
        <MenuRow
          title="Edit report"
          icon="create-outline"
          onPress={() => navigation.navigate('DailyReport', { date: report.date })}
        />
      )}
      <MenuRow title="Delete report" icon="trash-outline" tone="red" onPress={deleteReport} />
    </Panel>
  );
}
