import { parsePassValue } from '@gatebook/domain/passes';
import { HOUR_MS } from '@gatebook/domain/time';
import { useMemo } from 'react';

import { createRecurringPassQuery } from '../../caching/recurringPassQueries';
import { createVisitListQuery, createVisitQuery } from '../../caching/visitQueries';
import { useServices, useStores } from '../../contexts/storesContext';
import { useCachedRecords } from '../../hooks/useCachedRecords';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSession } from '../../hooks/useSession';
import { useSiteTime } from '../../hooks/useSiteTime';
import { buildPassVisit } from '../../offline/visitActions';
import { UserFacingError } from '../../utils/errors';
import { describePassProblem } from '../recurringPasses/passText';
import { useRecurringPasses } from '../recurringPasses/useRecurringPasses';

// The camera often detects a pass again, so a scan this soon after its last use does not reverse it.
export const RESCAN_TIMEOUT_MS = 20_000;
// A holder whose stay is longer has usually left without a check-out.
const MAX_WORKDAY_MS = 15 * HOUR_MS;

const NOT_CACHED_MESSAGE =
  'This pass is not saved on this device. Scan it again with a connection, or register a walk-in.';

/** Returns `getPassVisit(qrValue)`, which resolves with the visit or throws a UserFacingError. */
export function usePassLookup() {
  const { session, clock, loadQuery } = useStores();
  const { createId } = useServices();
  const siteTime = useSiteTime();
  const { site } = useSession();
  const isOnline = useIsOnline();
  const cachedVisits = useCachedRecords(useMemo(() => createVisitListQuery(site, {}), [site]));
  const { items: cachedPasses } = useRecurringPasses();

  async function fetchRecord(query) {
    if (!isOnline) throw new UserFacingError(NOT_CACHED_MESSAGE);
    try {
      const { items } = await loadQuery(session.getClient(), query);
      return items[0];
    } catch (error) {
      if (!error.isServerUnavailable) throw error;
      throw new UserFacingError(NOT_CACHED_MESSAGE, { cause: error });
    }
  }

  async function findVisit(visitId) {
    return (
      cachedVisits.find(({ id }) => id === visitId) ?? fetchRecord(createVisitQuery(site, visitId))
    );
  }

  /** @param sourceId The ID of a booking, a multi-day pass or a merged walk-in. */
  function findOnSiteArrival(sourceId) {
    return cachedVisits.find(
      ({ status, bookingId, recurringPassId, aliasIds = [] }) =>
        status === 'on_site' && [bookingId, recurringPassId, ...aliasIds].includes(sourceId)
    );
  }

  /** A visitor who came on a cancelled, deleted or used booking still holds its pass. */
  async function findCurrentVisit(visitId) {
    const visit = findOnSiteArrival(visitId) ?? (await findVisit(visitId));
    if (!visit || visit.status === 'on_site') return visit;
    if (visit.arrivalVisitId) return (await findVisit(visit.arrivalVisitId)) ?? visit;
    const sourceId = visit.recurringPassId ?? visit.bookingId;
    return (sourceId && findOnSiteArrival(sourceId)) ?? visit;
  }

  /** False for a missing check-out, which is followed by the next day's check-in. */
  function hasJustEnded({ checkInAt, checkOutAt }) {
    const elapsedMs = Date.parse(clock.getTimestamp()) - Date.parse(checkOutAt);
    const stayMs = Date.parse(checkOutAt) - Date.parse(checkInAt);
    return Math.abs(elapsedMs) < RESCAN_TIMEOUT_MS && stayMs <= MAX_WORKDAY_MS;
  }

  /** A holder who is on site can leave, whatever has happened to the pass. */
  async function getRecurringPassVisit(passId) {
    const onSiteVisit = findOnSiteArrival(passId);
    if (onSiteVisit) return onSiteVisit;
    const pass =
      cachedPasses.find(({ id }) => id === passId) ??
      (await fetchRecord(createRecurringPassQuery(site, passId)));
    if (!pass) throw new UserFacingError('This pass was deleted');

    const holderVisits = cachedVisits.filter(({ visitorId }) => visitorId === pass.visitorId);
    const currentVisit =
      holderVisits.find(({ status }) => status === 'on_site') ?? holderVisits.find(hasJustEnded);
    if (currentVisit) return currentVisit;
    // The scanner can stay open past midnight without a render.
    const today = siteTime.getDate(clock.getTimestamp());
    const problemText = describePassProblem(pass, { ...siteTime, today });
    if (problemText) throw new UserFacingError(problemText);
    return buildPassVisit(pass, createId());
  }

  return async function getPassVisit(qrValue) {
    const pass = parsePassValue(qrValue);
    if (!pass) throw new UserFacingError('This code is not a Gatebook pass or badge');
    if (pass.siteId !== site.id) throw new UserFacingError('This pass is for another site');
    if (pass.recurringPassId) return getRecurringPassVisit(pass.recurringPassId);

    const visit = await findCurrentVisit(pass.visitId);
    if (!visit) throw new UserFacingError('The booking of this pass was deleted');
    return visit;
  };
}
