import { createAccount, createDepotSite } from '../localServer/apiSession.js';

/** Returns a supervisor of `site` for `AppPage.signIn`, which then selects another site. */
export async function createRemoteSupervisor({ site, admin }) {
  const otherSite = await createDepotSite(admin);
  const siteIds = [otherSite.id, site.id];
  return { ...(await createAccount(admin, 'supervisor', siteIds)), siteIds };
}
