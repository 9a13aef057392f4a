import SiteList from './SiteList';
import { useStores } from '../../contexts/storesContext';
import AppText from '../common/AppText';
import Screen from '../common/Screen';
import ScrollContent from '../common/ScrollContent';

export default function SitePickerScreen() {
  const { session, sync } = useStores();
  return (
    <Screen>
      <ScrollContent onRefresh={sync.syncWithServer}>
        <AppText variant="greeting" role="heading">
          Choose your site
        </AppText>
        <SiteList onSelect={(site) => session.switchSite(site.id)} />
      </ScrollContent>
    </Screen>
  );
}
