import { useMemo } from 'react';

import { createColleaguesQuery } from '../../caching/staffQueries';
import { useSession } from '../../hooks/useSession';
import { useWorkingSet } from '../../hooks/useWorkingSet';

/** A result like that of useQuery, for the colleagues at the selected site who have a phone. */
export function useCallableColleagues() {
  const { user, site } = useSession();
  const result = useWorkingSet(useMemo(() => createColleaguesQuery(site, user.id), [site, user]));
  return { ...result, items: result.items.filter((colleague) => colleague.phone) };
}
