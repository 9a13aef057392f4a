import { isSiteMember } from '@gatebook/domain/roles';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { fetchAllPages } from '../../api/pagination';
import { listSiteDirectory } from '../../api/siteDirectory';
import { useStores } from '../../contexts/storesContext';
import { useSession } from '../../hooks/useSession';
import { ignoreError } from '../../utils/async';

/**
 * Returns the `sites` that the admin can assign: their own, then `joinableSites`, which are an
 * organisation admin's other sites. It does not use useQuery, which needs a selected site.
 */
export function useAdministeredSites() {
  const { session, sync } = useStores();
  const { user, sites: ownSites } = useSession();
  const refreshCount = useStore(sync, (state) => state.refreshCount);
  const [allSites, setAllSites] = useState([]);

  useEffect(() => {
    if (!user.isOrganisationAdmin) return;
    // A failure shows the offline banner, and the reconnection increments `refreshCount`.
    fetchAllPages((page) => listSiteDirectory(session.getClient(), page))
      .then(({ items }) => setAllSites(items))
      .catch(ignoreError);
  }, [session, user.isOrganisationAdmin, refreshCount]);

  const joinableSites = user.isOrganisationAdmin
    ? allSites.filter(({ id }) => !isSiteMember(user, id))
    : [];
  return { sites: [...ownSites, ...joinableSites], joinableSites };
}
