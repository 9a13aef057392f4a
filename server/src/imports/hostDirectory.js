import { groupByKey } from '@gatebook/domain/grouping';

import { selectSiteHosts } from '../hosts/queries.js';
import { buildNameMatchKey } from './cells/names.js';

/** `findHost({name, email})` returns the one host that either identifies, or undefined. */
export function createHostDirectory(hosts) {
  const hostsByEmail = groupByKey(hosts, (host) => host.email?.toLowerCase());
  const hostsByName = groupByKey(hosts, (host) => buildNameMatchKey(host.fullName));

  function findHost({ name = '', email = '' }) {
    const emailMatches = hostsByEmail.get(email.toLowerCase()) ?? [];
    if (emailMatches.length === 1) return emailMatches[0];
    const nameMatches = ((name && hostsByName.get(buildNameMatchKey(name))) || []).filter(
      (host) => !email || !host.email || emailMatches.includes(host)
    );
    return nameMatches.length === 1 ? nameMatches[0] : undefined;
  }

  return { findHost };
}

export async function loadHostLookups(db, _user, siteId) {
  return { hostDirectory: createHostDirectory(await selectSiteHosts(db, { siteId })) };
}
