import { useStores } from '../../contexts/storesContext';
import { useSession } from '../../stores/useSession';
import IconCircle from '../common/IconCircle';
import RecordCard from '../common/RecordCard';

/** The user's sites. Choosing one opens its Home. */
export default function SiteList() {
  const { session } = useStores();
  const { sites, site: currentSite } = useSession();

  return sites.map((site) => (
    <RecordCard
      key={site.id}
      title={site.name}
      subtitle={site.timezone.replaceAll('_', ' ')}
      leading={<IconCircle icon="business-outline" />}
      badges={site === currentSite ? [{ label: 'Current site', tone: 'indigo' }] : []}
      isSelected={site === currentSite}
      onPress={() => session.switchSite(site.id)}
    />
  ));
}
