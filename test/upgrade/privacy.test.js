import { randomUUID } from 'node:crypto';

import { readJsonFixture } from './releaseFixtures';
import { startUpgradedServer } from './upgradedServer';
import { listSiteItems } from '../../dev/localServer/apiSession';
import { setUpDedicatedServer } from '../support/testServers';

const { siteId, signedInUserId } = readJsonFixture('manifest.json');

// Two deleted sites had a visitor, and `siteId` has since been given to a new site.
const SETUP_SQL = `
  SET search_path = public;
  INSERT INTO audit_entries (site_id, actor_id, record_type, record_id, action, old_values, received_at)
  SELECT site_id, '${signedInUserId}', record_type, gen_random_uuid(), 'delete', old_values::jsonb,
    '2025-06-01T04:00Z'
  FROM unnest('{${siteId},${randomUUID()}}'::uuid[]) AS site_id,
    (VALUES ('visitor', '{"fullName": "Ilse Varga"}'), ('site', '{"name": "Old Wharf"}'))
      AS deletions (record_type, old_values);
  UPDATE visitors
  SET erased_at = now(), phone = NULL, email = NULL, company = NULL, search_text = ''
  WHERE id IN (SELECT visitor_id FROM visits WHERE status = 'expected')`;

const server = setUpDedicatedServer(() => startUpgradedServer({ setupSql: SETUP_SQL }));

function listItems(path, query) {
  return listSiteItems(server.admin, path, { siteId, ...query });
}

test("erases the visitors in a deleted site's audit rows", async () => {
  const query = { isSiteless: true, recordType: 'visitor', to: '2025-06-01' };

  const entries = await listItems('/audit-entries', query);

  expect(entries.map(({ oldValues }) => oldValues)).toEqual([{}, {}]);
});

test("a site with a deleted site's ID keeps only its own audit rows", async () => {
  const entries = await listItems('/audit-entries', { recordType: 'site' });

  expect(entries.at(-1)).toMatchObject({ action: 'create', recordName: 'Harbour Tower' });
});

test("cancels an erased visitor's open bookings", async () => {
  expect(await listItems('/visits', { status: 'expected' })).toEqual([]);
});
