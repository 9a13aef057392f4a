import SiteLogList from './SiteLogList';
import { useSession } from '../../hooks/useSession';
import CreateFooter from '../common/CreateFooter';
import Screen from '../common/Screen';

export default function SiteLogScreen({ navigation }) {
  const { user } = useSession();
  return (
    <Screen title="Site log">
      <SiteLogList reader={user} />
      <CreateFooter label="New note" onPress={() => navigation.navigate('NewSiteNote')} />
    </Screen>
  );
}
