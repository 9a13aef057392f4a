import { hasRole } from '@gatebook/domain/roles';

import ReportForm from './ReportForm';
import { useSession } from '../../hooks/useSession';
import EmptyState from '../common/EmptyState';
import Screen from '../common/Screen';
import ScrollContent from '../common/ScrollContent';

export default function ReportsScreen({ navigation }) {
  const { user } = useSession();
  if (hasRole(user, 'supervisor')) return <ReportForm />;
  return (
    <Screen title="Reports">
      <ScrollContent>
        <EmptyState
          title="Reports are for supervisors"
          hint="Ask your supervisor if you need one."
          action={{ label: 'Back to Home', onPress: navigation.goBack }}
        />
      </ScrollContent>
    </Screen>
  );
}
