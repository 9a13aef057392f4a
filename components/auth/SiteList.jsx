import { useSession } from '../../hooks/useSession';
import { formatTimezone } from '../../utils/timezones';
import IconCircle from '../common/IconCircle';
import RecordCard from '../common/RecordCard';

/** Lists the session's `sites`. */
export default function SiteList({ onSelect }) {
  const { sites, site: currentSite } = useSession();

  return sites.map((site) => (
    <RecordCard
      key={site.id}
      title={site.name}
      subtitle={formatTimezone(site.timezone)}
      leading={<IconCircle icon="business-outline" />}
      badges={site === currentSite ? [{ label: 'Current site', tone: 'indigo' }] : []}
      isSelected={site === currentSite}
      onPress={() => onSelect(site)}
    />
  ));
}
