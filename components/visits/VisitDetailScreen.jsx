import VisitDetail from './VisitDetail';
import Screen from '../common/Screen';

export default function VisitDetailScreen({ navigation, route }) {
  return (
    <Screen title="Visit">
      <VisitDetail visitId={route.params.visitId} onDeleted={navigation.goBack} />
    </Screen>
  );
}
