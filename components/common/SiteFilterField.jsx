import { ALL_SITES_LABEL } from '@gatebook/domain/reports';
import { useMemo } from 'react';

import ChoiceField from './ChoiceField';
import { createSiteDirectoryQuery } from '../../caching/siteDirectoryQueries';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';

const ALL_SITES = { id: 'all', name: ALL_SITES_LABEL };

/**
 * Selects one of the organization's sites, or all of them. It requires `canReadAllSites(user)`.
 *
 * @param {?{id: string, name: string, timezone: string}} props.site Null for all sites.
 * @param {(site: ?object) => void} props.onChange
 */
export default function SiteFilterField({ site, onChange }) {
  const { site: selectedSite, sites: ownSites } = useSession();
  const directory = useQuery(useMemo(() => createSiteDirectoryQuery(selectedSite), [selectedSite]));
  const sites = directory.items.length > 0 ? directory.items : ownSites;

  return (
    <ChoiceField
      label="Site"
      options={Object.fromEntries([ALL_SITES, ...sites].map(({ id, name }) => [id, name]))}
      value={(site ?? ALL_SITES).id}
      onChange={(siteId) => onChange(sites.find(({ id }) => id === siteId) ?? null)}
    />
  );
}
