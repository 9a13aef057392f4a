import { useStores } from '../../contexts/storesContext';
import SiteList from '../auth/SiteList';
import ActionButton from '../common/ActionButton';
import Screen from '../common/Screen';
import ScreenFooter from '../common/ScreenFooter';
import ScrollContent from '../common/ScrollContent';

export default function SitesScreen({ navigation }) {
  const { sync } = useStores();
  return (
    <Screen title="Sites">
      <ScrollContent onRefresh={sync.synchronize}>
        <SiteList onSelect={(site) => navigation.navigate('SiteForm', { site })} />
      </ScrollContent>
      <ScreenFooter>
        <ActionButton
          label="Create site"
          icon="add"
          onPress={() => navigation.navigate('SiteForm')}
        />
      </ScreenFooter>
    </Screen>
  );
}
