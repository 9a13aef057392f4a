import { useMemo, useState } from 'react';

import BottomSheet from './BottomSheet';
import ChoiceChips from './ChoiceChips';
import SelectField from './SelectField';
import { createSiteDirectoryQuery } from '../../caching/siteDirectoryQueries';
import { useQuery } from '../../stores/useQuery';
import { useSession } from '../../stores/useSession';

const ALL_SITES = { id: 'all', name: 'All sites' };

/**
 * Chooses one of the organisation's sites, or all of them. For users who pass `canReadAllSites`.
 *
 * @param {?{id: string, name: string, timezone: string}} props.site Null for all sites.
 * @param {(site: ?object) => void} props.onChange
 */
export default function SiteFilterField({ site, onChange }) {
  const { site: selectedSite, sites: ownSites } = useSession();
  const directory = useQuery(useMemo(() => createSiteDirectoryQuery(selectedSite), [selectedSite]));
  const [isOpen, setIsOpen] = useState(false);
  const sites = directory.items.length > 0 ? directory.items : ownSites;
  const choice = site ?? ALL_SITES;

  function selectSite(siteId) {
    setIsOpen(false);
    onChange(sites.find(({ id }) => id === siteId) ?? null);
  }

  return (
    <>
      <SelectField label="Site" value={choice.name} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <BottomSheet title="Site" onClose={() => setIsOpen(false)}>
          <ChoiceChips
            label="Sites"
            options={Object.fromEntries([ALL_SITES, ...sites].map(({ id, name }) => [id, name]))}
            value={choice.id}
            onChange={selectSite}
          />
        </BottomSheet>
      )}
    </>
  );
}
