import { createHash } from 'node:crypto';

import { readJsonFixture } from './releaseFixtures';
import { startUpgradedServer } from './upgradedServer';
import { reportIncident } from '../../dev/sampleData/incidents';
import { addCleanup } from '../support/cleanup';
import { setUpDedicatedServer } from '../support/testServers';
import { waitUntil } from '../support/waitUntil';

const manifest = readJsonFixture('manifest.json');
const { '/videos': releaseVideos, ...unchangedResponses } = readJsonFixture('responses.json');

function findRecordedPath(prefix) {
  return Object.keys(unchangedResponses).find((path) => path.startsWith(prefix));
}

describe("the release's database", () => {
  const server = setUpDedicatedServer(startUpgradedServer);

  test.each(Object.entries(unchangedResponses))(
    "returns the release's response for GET %s",
    async (path, expectedBody) => {
      expect(await server.admin.get(path)).toMatchObject(expectedBody);
    }
  );

  test.each(Object.entries(readJsonFixture('mediaHashes.json')))(
    "returns the release's bytes for GET %s",
    async (path, expectedHash) => {
      const jpeg = await server.admin.get(path, { responseType: 'arraybuffer' });

      expect(createHash('sha256').update(jpeg).digest('hex')).toBe(expectedHash);
    }
  );

  test("appends the new tutorials to the release's videos", async () => {
    const { items } = await server.admin.get('/videos');

    expect(items).toMatchObject([
      ...releaseVideos.items,
      { videoPath: '/tutorials/switch-user.mp4' },
      { videoPath: '/tutorials/emergency.mp4' },
    ]);
  });

  test('makes only the account from create-admin an organisation admin', async () => {
    const { items: users } = await server.admin.get('/users');

    const emails = users.filter((user) => user.isOrganisationAdmin).map((user) => user.email);

    expect(emails).toEqual(['admin@example.com']);
  });

  test('keeps the access-control link', async () => {
    const site = await server.admin.get(`/sites/${manifest.linkedSiteId}`);

    expect(site.accessControlRef).toBe(server.accessSystem.baseUrl);
  });
});

test("the release's waiting job delivers its access-control event", async () => {
  const { admin, accessSystem, stopServer } = await startUpgradedServer({ isJobDue: true });
  addCleanup(stopServer);
  const visitPath = `/visits/${manifest.unnotifiedVisitId}`;

  await waitUntil(async () => (await admin.get(visitPath)).accessControlStatus === 'notified');

  expect(accessSystem.events).toMatchObject([
    { type: 'visit.checked_out', data: { id: manifest.unnotifiedVisitId } },
  ]);
});

test('a shift over 16 hours that ended before the upgrade keeps its hours', async () => {
  const { admin, stopServer } = await startUpgradedServer({
    // Extends the release's only ended shift, of 490 minutes, by a day.
    setupSql: `SET search_path = public;
               UPDATE time_entries SET at = at - interval '24 hours'
               WHERE kind = 'in' AND NOT is_latest`,
  });
  addCleanup(stopServer);

  const { items } = await admin.get(findRecordedPath('/shifts/totals'));

  expect(items.map(({ workedMinutes }) => workedMinutes)).toEqual([0, 1930]);
});

test("numbers the release's incidents by age, and continues from the last", async () => {
  const { admin, stopServer } = await startUpgradedServer();
  addCleanup(stopServer);
  const listPath = findRecordedPath('/incidents?');
  const [{ siteId }] = (await admin.get(listPath)).items;

  await reportIncident(admin, { siteId });

  const { items } = await admin.get(listPath);
  const referenceNumbers = items.map((incident) => incident.referenceNumber).reverse();
  expect(referenceNumbers).toEqual(items.map((_incident, index) => index + 1));
});
