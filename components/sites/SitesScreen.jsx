import JoinableSites from './JoinableSites';
import { useStores } from '../../contexts/storesContext';
import SiteList from '../auth/SiteList';
import CreateFooter from '../common/CreateFooter';
import Screen from '../common/Screen';
import ScrollContent from '../common/ScrollContent';

export default function SitesScreen({ navigation }) {
  const { sync } = useStores();
  return (
    <Screen title="Sites">
      <ScrollContent onRefresh={sync.syncWithServer}>
        <SiteList onSelect={(site) => navigation.navigate('SiteForm', { site })} />
        <JoinableSites />
      </ScrollContent>
      <CreateFooter label="New site" onPress={() => navigation.navigate('SiteForm')} />
    </Screen>
  );
}
