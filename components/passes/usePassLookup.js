import { parsePassValue } from '@gatebook/domain/passes';
import { useMemo } from 'react';

import { createVisitListQuery, createVisitQuery } from '../../caching/visitQueries';
import { useStores } from '../../contexts/storesContext';
import { useCachedRecords } from '../../hooks/useCachedRecords';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSession } from '../../hooks/useSession';
import { UserFacingError } from '../../utils/errors';

const NOT_CACHED_MESSAGE =
  'This pass is not saved on this device. Scan it again with a connection, or register a walk-in.';

/** Returns `getPassVisit(qrValue)`, which resolves with the visit or throws a UserFacingError. */
export function usePassLookup() {
  const { session, loadQuery } = useStores();
  const { site } = useSession();
  const isOnline = useIsOnline();
  const cachedVisits = useCachedRecords(useMemo(() => createVisitListQuery(site, {}), [site]));

  async function fetchVisit(visitId) {
    if (!isOnline) throw new UserFacingError(NOT_CACHED_MESSAGE);
    try {
      const { items } = await loadQuery(session.getClient(), createVisitQuery(site, visitId));
      return items[0];
    } catch (error) {
      if (!error.isServerUnavailable) throw error;
      throw new UserFacingError(NOT_CACHED_MESSAGE, { cause: error });
    }
  }

  async function findVisit(visitId) {
    return cachedVisits.find(({ id }) => id === visitId) ?? fetchVisit(visitId);
  }

  function findOnSiteArrival(bookingId) {
    return cachedVisits.find(
      (visit) => visit.bookingId === bookingId && visit.status === 'on_site'
    );
  }

  /** A visitor who came on a cancelled, deleted or used booking still holds its pass. */
  async function findCurrentVisit(visitId) {
    const visit = findOnSiteArrival(visitId) ?? (await findVisit(visitId));
    if (!visit || visit.status === 'on_site') return visit;
    if (visit.arrivalVisitId) return (await findVisit(visit.arrivalVisitId)) ?? visit;
    return (visit.bookingId && findOnSiteArrival(visit.bookingId)) ?? visit;
  }

  return async function getPassVisit(qrValue) {
    const pass = parsePassValue(qrValue);
    if (!pass) throw new UserFacingError('This code is not a Gatebook pass or badge');
    if (pass.siteId !== site.id) throw new UserFacingError('This pass is for another site');

    const visit = await findCurrentVisit(pass.visitId);
    if (!visit) throw new UserFacingError('The booking of this pass was deleted');
    return visit;
  };
}
