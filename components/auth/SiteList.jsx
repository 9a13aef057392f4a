import { useStores } from '../../contexts/storesContext';
import { useSession } from '../../stores/useSession';
import { formatTimezone } from '../../utils/timezones';
import IconCircle from '../common/IconCircle';
import RecordCard from '../common/RecordCard';

/** The user's sites. Without `onSelect`, choosing one opens its Home. */
export default function SiteList({ onSelect }) {
  const { session } = useStores();
  const { sites, site: currentSite } = useSession();

  return sites.map((site) => (
    <RecordCard
      key={site.id}
      title={site.name}
      subtitle={formatTimezone(site.timezone)}
      leading={<IconCircle icon="business-outline" />}
      badges={site === currentSite ? [{ label: 'Current site', tone: 'indigo' }] : []}
      isSelected={site === currentSite}
      onPress={() => (onSelect ? onSelect(site) : session.switchSite(site.id))}
    />
  ));
}
