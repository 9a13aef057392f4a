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
 * @param {boolean} [props.isSiteRequired] Omits the option for all sites.
 * @param {(site: ?object) => void} props.onChange
 */
export default function SiteFilterField({ site, isSiteRequired = false, onChange }) {
  const { site: selectedSite, sites: ownSites } = useSession();
  const directory = useQuery(useMemo(() => createSiteDirectoryQuery(selectedSite), [selectedSite]));
  const sites = directory.items.length > 0 ? directory.items : ownSites;
  const choices = isSiteRequired ? sites : [ALL_SITES, ...sites];

  return (
    <ChoiceField
      label="Site"
      options={Object.fromEntries(choices.map(({ id, name }) => [id, name]))}
      value={(site ?? ALL_SITES).id}
      onChange={(siteId) => onChange(sites.find(({ id }) => id === siteId) ?? null)}
    />
  );
}
