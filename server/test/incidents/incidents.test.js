import { describe, expect } from 'vitest';

import { getSuccessBody, selectLastAuditEntry } from '../support/fixtures.js';
import { buildIncident, closeIncident, createIncident } from '../support/incidentFixtures.js';
import { test as siteTest } from '../support/siteTest.js';

const test = siteTest.extend('incident', ({ guard }) => createIncident(guard));

async function listDescriptions(user, query) {
  const page = await getSuccessBody(user.get('/incidents', { siteId: user.siteIds[0], ...query }));
  return page.items.map((incident) => incident.description);
}

describe('POST /incidents', () => {
  test('creates an open incident with the signed-in user as reporterId', async ({
    guard,
    supervisor,
  }) => {
    const response = await guard.post(
      '/incidents',
      buildIncident(guard, { reporterId: supervisor.id, status: 'closed' })
    );

    expect(response).toMatchObject({
      status: 201,
      body: { status: 'open', reporterId: guard.id, reporterName: 'Amir Rahman', photoPaths: [] },
    });
  });

  test("stores the request's createdAt", async ({ guard }) => {
    const incident = await createIncident(guard, { createdAt: '2026-03-02T22:15:00+08:00' });

    expect(incident.createdAt).toBe('2026-03-02T14:15:00.000Z');
  });

  test('stores a blank location as null', async ({ guard }) => {
    const incident = await createIncident(guard, { locationText: '  ' });

    expect(incident.locationText).toBeNull();
  });

  test('accepts a description of 10,000 characters', async ({ guard }) => {
    const incident = await createIncident(guard, { description: '警'.repeat(10_000) });

    expect(incident.description).toHaveLength(10_000);
  });

  test.for([
    ['description', 'Describe what happened', ' \n '],
    ['description', 'Use at most 10,000 characters', 'x'.repeat(10_001)],
    ['locationText', 'Use at most 200 characters', 'x'.repeat(201)],
    ['category', 'Choose a category', 'weather'],
    ['severity', 'Choose a severity', undefined],
  ])('returns 400 on %s with "%s"', async ([field, message, value], { guard }) => {
    const response = await guard.post('/incidents', buildIncident(guard, { [field]: value }));

    expect(response).toMatchObject({ status: 400, body: { field, message } });
  });
});

describe('PATCH /incidents/:id', () => {
  test('updates only the fields in the request body', async ({ guard, incident }) => {
    const response = await guard.patch(`/incidents/${incident.id}`, { severity: 'critical' });

    expect(response.body).toMatchObject({ severity: 'critical', locationText: 'Loading dock' });
  });

  test('audits the old and new values', async ({ supervisor, incident }) => {
    await supervisor.patch(`/incidents/${incident.id}`, { description: 'Padlock missing' });

    expect(await selectLastAuditEntry(incident.id)).toMatchObject({
      action: 'update',
      actorId: supervisor.id,
      oldValues: { description: 'Padlock cut' },
      newValues: { description: 'Padlock missing' },
    });
  });

  test('returns 403 for another guard', async ({ otherGuard, incident }) => {
    const response = await otherGuard.patch(`/incidents/${incident.id}`, { severity: 'low' });

    expect(response.status).toBe(403);
  });

  test('returns 409 for a closed incident', async ({ supervisor, incident }) => {
    await closeIncident(supervisor, incident);

    const response = await supervisor.patch(`/incidents/${incident.id}`, { severity: 'low' });

    expect(response).toMatchObject({ status: 409, body: { code: 'incident_closed' } });
  });

  test.for([
    ['createdAt', '2026-01-01T00:00:00Z'],
    ['closedAt', '2026-01-01T00:00:00Z'],
    ['photoPaths', ['https://example.com/photo.jpg']],
  ])('returns 400 for a change of %s', async ([field, value], { guard, incident }) => {
    const response = await guard.patch(`/incidents/${incident.id}`, { [field]: value });

    expect(response).toMatchObject({ status: 400, body: { field } });
  });
});

describe('closing an incident', () => {
  test('sets closedBy to the supervisor', async ({ supervisor, incident }) => {
    expect(await closeIncident(supervisor, incident)).toMatchObject({
      status: 'closed',
      closedBy: supervisor.id,
      closedByName: 'Test supervisor',
    });
  });

  test('clamps a closedAt that precedes createdAt', async ({ supervisor, incident }) => {
    const { closedAt } = await closeIncident(supervisor, incident, '2020-01-01T00:00:00Z');

    expect(closedAt).toBe(incident.createdAt);
  });

  test('returns 403 for the reporting guard', async ({ guard, incident }) => {
    const response = await guard.patch(`/incidents/${incident.id}`, { status: 'closed' });

    expect(response.status).toBe(403);
  });

  test('is irreversible: reopening returns 409', async ({ supervisor, incident }) => {
    await closeIncident(supervisor, incident);

    const response = await supervisor.patch(`/incidents/${incident.id}`, { status: 'open' });

    expect(response.status).toBe(409);
  });
});

describe('DELETE /incidents/:id', () => {
  test('deletes an open incident for its reporter', async ({ guard, incident }) => {
    await guard.delete(`/incidents/${incident.id}`);

    expect(await listDescriptions(guard)).toEqual([]);
  });

  test('returns 403 for another guard', async ({ otherGuard, incident }) => {
    const response = await otherGuard.delete(`/incidents/${incident.id}`);

    expect(response.status).toBe(403);
  });

  test('returns 403 for the reporter once closed', async ({ guard, supervisor, incident }) => {
    await closeIncident(supervisor, incident);

    const response = await guard.delete(`/incidents/${incident.id}`);

    expect(response.status).toBe(403);
  });

  test('returns 204 for a supervisor once closed', async ({ supervisor, incident }) => {
    await closeIncident(supervisor, incident);

    const response = await supervisor.delete(`/incidents/${incident.id}`);

    expect(response.status).toBe(204);
  });
});

describe('GET /incidents', () => {
  test("returns another user's incidents to a guard", async ({ guard, otherGuard }) => {
    await createIncident(guard);

    expect(await listDescriptions(otherGuard)).toEqual(['Padlock cut']);
  });

  test.for([
    [{}, ['Open low', 'Open high', 'Closed high']],
    [{ status: 'open' }, ['Open low', 'Open high']],
    [{ severity: 'high' }, ['Open high', 'Closed high']],
    [{ status: 'closed', severity: 'low' }, []],
    [{ from: '2026-03-03', to: '2026-03-03' }, ['Open high']],
  ])('with the filter %j returns %j', async ([filter, expectedDescriptions], { supervisor }) => {
    const oldestIncident = await createIncident(supervisor, {
      description: 'Closed high',
      createdAt: '2026-03-02T23:59:00+08:00',
    });
    await closeIncident(supervisor, oldestIncident);
    await createIncident(supervisor, {
      description: 'Open high',
      createdAt: '2026-03-03T00:00:00+08:00',
    });
    await createIncident(supervisor, {
      description: 'Open low',
      severity: 'low',
      createdAt: '2026-03-04T00:00:00+08:00',
    });

    expect(await listDescriptions(supervisor, filter)).toEqual(expectedDescriptions);
  });

  test('returns the next page for nextCursor', async ({ guard, site }) => {
    await createIncident(guard, { description: 'Older', createdAt: '2026-03-01T00:00:00Z' });
    await createIncident(guard, { description: 'Newer', createdAt: '2026-03-02T00:00:00Z' });

    const { body } = await guard.get('/incidents', { siteId: site.id, limit: 1 });

    expect(await listDescriptions(guard, { cursor: body.nextCursor })).toEqual(['Older']);
  });
});

test.for(['get', 'patch', 'delete'])(
  "%s returns 404 for another site's incident",
  async (method, { otherSiteAdmin, incident }) => {
    const response = await otherSiteAdmin[method](`/incidents/${incident.id}`);

    expect(response.status).toBe(404);
  }
);
