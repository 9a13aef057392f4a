import { expect } from 'vitest';

import { listAlerts } from '../support/alertFixtures.js';
import { getSuccessBody } from '../support/fixtures.js';
import { closeIncident, createIncident } from '../support/incidentFixtures.js';
import { test } from '../support/siteTest.js';
import { buildVisitor, createWalkIn } from '../support/visitFixtures.js';
import { createDenial, createWatchlistEntry } from '../support/watchlistFixtures.js';

function setSeverity(user, incident, severity) {
  return getSuccessBody(user.patch(`/incidents/${incident.id}`, { severity }));
}

test('lists a critical_incident alert only for supervisors', async ({ guard, supervisor }) => {
  const incident = await createIncident(guard, { severity: 'critical' });

  expect(await listAlerts(supervisor)).toMatchObject([
    { type: 'critical_incident', causeId: incident.id, raisedAt: incident.createdAt },
  ]);
  expect(await listAlerts(guard)).toEqual([]);
});

test('raises no alert for a high incident', async ({ guard, supervisor }) => {
  await createIncident(guard, { severity: 'high' });

  expect(await listAlerts(supervisor)).toEqual([]);
});

test('raises one alert for an incident that becomes critical twice', async ({
  guard,
  supervisor,
}) => {
  const incident = await createIncident(guard, { severity: 'low' });

  for (const severity of ['critical', 'low', 'critical'])
    await setSeverity(guard, incident, severity);

  expect(await listAlerts(supervisor)).toHaveLength(1);
});

test('resolves the alert when a supervisor closes its incident', async ({ guard, supervisor }) => {
  await closeIncident(supervisor, await createIncident(guard, { severity: 'critical' }));

  expect(await listAlerts(supervisor, { status: 'resolved' })).toMatchObject([
    { resolvedBy: supervisor.id },
  ]);
});

test('keeps the alert open when its incident is deleted', async ({ guard, supervisor }) => {
  const incident = await createIncident(guard, { severity: 'critical' });

  await getSuccessBody(supervisor.delete(`/incidents/${incident.id}`, { reason: 'Duplicate' }));

  expect(await listAlerts(supervisor)).toHaveLength(1);
});

test("raises a watchlist_admission alert without the visitor's name", async ({
  guard,
  supervisor,
}) => {
  await createWatchlistEntry(supervisor, { fullName: 'Noemi Diaz' });
  await createWalkIn(guard, { visitor: buildVisitor('Noemi Diaz') });

  const alerts = await listAlerts(supervisor);

  expect(alerts).toMatchObject([{ type: 'watchlist_admission', raisedBy: guard.id }]);
  expect(JSON.stringify(alerts)).not.toContain('Noemi');
});

test('raises no alert for a denial', async ({ guard, supervisor }) => {
  await createDenial(guard, await createWatchlistEntry(supervisor));

  expect(await listAlerts(supervisor)).toEqual([]);
});
