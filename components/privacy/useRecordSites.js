import { useSession } from '../../hooks/useSession';

/** For a list of records from all the user's sites. `getSiteName` is false if there is only one. */
export function useRecordSites() {
  const { site, sites } = useSession();
  const findSite = ({ siteId }) => sites.find(({ id }) => id === siteId) ?? site;
  return { findSite, getSiteName: (record) => sites.length > 1 && findSite(record).name };
}
