import { useMemo } from 'react';

import { selectOnePassPerHolder } from './passGroups';
import { useRecurringPasses } from './useRecurringPasses';
import { useSiteTime } from '../../hooks/useSiteTime';
import { buildPassVisit } from '../../offline/visitActions';
import { memoizeByIdentity } from '../../utils/memoize';

// A query memoizes each visit's search text by identity.
const getPassVisit = memoizeByIdentity((pass) => buildPassVisit(pass, pass.id));

/**
 * The passes whose next visit satisfies the memoized `matchesVisit`. Valid ones come first.
 *
 * @param {(visit: object) => boolean} matchesVisit
 */
export function useMatchingPasses(matchesVisit) {
  const { today } = useSiteTime();
  const { items: passes } = useRecurringPasses();
  return useMemo(() => {
    const matchingPasses = passes.filter((pass) => matchesVisit(getPassVisit(pass)));
    return selectOnePassPerHolder(matchingPasses, today);
  }, [passes, matchesVisit, today]);
}
