import { selectSiteHosts } from '../hosts/queries.js';
import { normalizeName } from './cells/names.js';
import { groupByKey } from './rows.js';

/** `findHost({name, email})` returns the one host that either identifies, or undefined. */
export function createHostDirectory(hosts) {
  const hostsByEmail = groupByKey(hosts, (host) => host.email?.toLowerCase());
  const hostsByName = groupByKey(hosts, (host) => normalizeName(host.fullName));

  function findHost({ name = '', email = '' }) {
    const emailMatches = hostsByEmail.get(email.toLowerCase()) ?? [];
    if (emailMatches.length === 1) return emailMatches[0];
    const nameMatches = ((name && hostsByName.get(normalizeName(name))) || []).filter(
      (host) => !email || !host.email || emailMatches.includes(host)
    );
    return nameMatches.length === 1 ? nameMatches[0] : undefined;
  }

  return { findHost };
}

export async function loadHostLookups(db, _user, siteId) {
  return { hostDirectory: createHostDirectory(await selectSiteHosts(db, { siteId })) };
}
