import { canDeleteDailyReport } from '@gatebook/domain/dailyReports';
import { useNavigation } from '@react-navigation/native';

import { useCanEditReport } from './useDailyReports';
import { useStores } from '../../contexts/storesContext';
import { useSession } from '../../hooks/useSession';
import { buildDeleteDailyReportAction } from '../../offline/dailyReportActions';
import DeleteRow from '../common/DeleteRow';
import MenuRow from '../common/MenuRow';
import Panel from '../common/Panel';

export default function DailyReportMenu({ report }) {
  const navigation = useNavigation();
  const { outbox } = useStores();
  const { user } = useSession();
  const canEdit = useCanEditReport(report);

  function deleteReport() {
    navigation.goBack();
    return outbox.submitAction(buildDeleteDailyReportAction(report));
  }

  if (!canDeleteDailyReport(user, report)) return null;
  return (
    <Panel>
      {canEdit && (
        <MenuRow
          title="Edit daily report"
          icon="create-outline"
          onPress={() => navigation.navigate('DailyReport', { date: report.date })}
        />
      )}
      <DeleteRow recordName="daily report" onDelete={deleteReport} />
    </Panel>
  );
}
