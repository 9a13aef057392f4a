import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect } from 'vitest';

import { countSiteRows, getSuccessBody, selectAuditEntries } from '../support/fixtures.js';
import {
  addComment,
  addIncidentPhoto,
  closeIncident,
  createImage,
  createIncident,
  getIncident,
  postMedia,
} from '../support/incidentFixtures.js';
import { test as siteTest } from '../support/siteTest.js';
import { createClient } from '../support/testServer.js';
import { createTimeEntry } from '../support/timeEntryFixtures.js';

async function addSelfie(user, timeEntryId, content) {
  const { path } = await getSuccessBody(postMedia(user, { timeEntryId }, content));
  return path;
}

const test = siteTest
  .extend('incident', ({ guard }) => createIncident(guard, { createdAt: '2026-03-02T08:00:00Z' }))
  .extend('photoPath', ({ guard, incident }) => addIncidentPhoto(guard, incident))
  .extend('timeEntryId', async ({ guard }) => (await createTimeEntry(guard, 'in')).id)
  .extend('selfiePath', ({ guard, timeEntryId }) => addSelfie(guard, timeEntryId));

describe('adding a photo to an incident', () => {
  test('lists the paths in upload order', async ({ guard, supervisor, incident, photoPath }) => {
    const secondPath = await addIncidentPhoto(supervisor, incident);

    expect((await getIncident(guard, incident)).photoPaths).toEqual([photoPath, secondPath]);
  });

  test('uses a client-generated ID in the path', async ({ guard, incident }) => {
    const id = randomUUID();

    const response = await postMedia(guard, { id, incidentId: incident.id });

    expect(response.body).toEqual({ path: `/media/${id}` });
  });

  test('returns 409 to one of six concurrent uploads', async ({ guard, incident }) => {
    const responses = await Promise.all(
      Array.from({ length: 6 }, () => postMedia(guard, { incidentId: incident.id }))
    );

    expect(responses.filter((response) => !response.ok)).toMatchObject([
      { status: 409, body: { message: 'An incident can have at most 5 photos' } },
    ]);
  });

  test('stores no duplicate for a retried upload', async ({ guard, incident }) => {
    const uploadPhotoWithKey = () =>
      postMedia(guard, { incidentId: incident.id }).set('Idempotency-Key', 'key-1');
    await uploadPhotoWithKey();

    const { body } = await uploadPhotoWithKey();

    expect((await getIncident(guard, incident)).photoPaths).toEqual([body.path]);
  });

  test('returns 403 for another guard', async ({ otherGuard, incident }) => {
    const response = await postMedia(otherGuard, { incidentId: incident.id });

    expect(response.status).toBe(403);
  });

  test('returns 404 for a user of another site', async ({ otherSiteAdmin, incident }) => {
    const response = await postMedia(otherSiteAdmin, { incidentId: incident.id });

    expect(response.status).toBe(404);
  });

  test.for([
    [201, { queuedAt: '2026-03-02T08:59:00Z' }],
    [201, {}],
    [201, { queuedAt: '2026-03-02T09:01:00Z' }],
  ])(
    'returns %i for the reporter with %j once closed at 09:00',
    async ([expectedStatus, fields], { guard, supervisor, incident }) => {
      await closeIncident(supervisor, incident, '2026-03-02T09:00:00Z');

      const response = await postMedia(guard, { incidentId: incident.id, ...fields });

      expect(response.status).toBe(expectedStatus);
    }
  );

  test('returns 409 for a supervisor without queuedAt once closed', async ({
    supervisor,
    incident,
  }) => {
    await closeIncident(supervisor, incident);

    const response = await postMedia(supervisor, { incidentId: incident.id });

    expect(response.status).toBe(409);
  });
});

describe("reading an incident's photo", () => {
  test('returns 200 for another guard of the site', async ({ otherGuard, photoPath }) => {
    expect((await otherGuard.get(photoPath)).status).toBe(200);
  });

  test.for(['', '/thumbnail'])(
    '/media/:id%s returns 401 without a token',
    async (suffix, { photoPath }) => {
      expect((await createClient().get(photoPath + suffix)).status).toBe(401);
    }
  );

  test.for(['', '/thumbnail'])(
    '/media/:id%s returns 404 for a user of another site',
    async (suffix, { otherSiteAdmin, photoPath }) => {
      expect((await otherSiteAdmin.get(photoPath + suffix)).status).toBe(404);
    }
  );
});

describe("removing an incident's photo", () => {
  test('keeps the other photos', async ({ guard, incident, photoPath }) => {
    const otherPath = await addIncidentPhoto(guard, incident);

    await guard.delete(photoPath);

    expect((await getIncident(guard, incident)).photoPaths).toEqual([otherPath]);
  });

  test('writes a remove_photo audit row', async ({ guard, incident, photoPath }) => {
    await guard.delete(photoPath);

    expect(await selectAuditEntries(incident.id)).toMatchObject([
      { action: 'create' },
      { action: 'add_photo', newValues: { photoPaths: [photoPath] } },
      { action: 'remove_photo', newValues: { photoPaths: [] } },
    ]);
  });

  test('returns 403 for another guard', async ({ otherGuard, photoPath }) => {
    expect((await otherGuard.delete(photoPath)).status).toBe(403);
  });

  test('returns 403 for the reporter once the incident is protected', async ({
    guard,
    otherGuard,
    incident,
    photoPath,
  }) => {
    await addComment(otherGuard, incident);

    expect((await guard.delete(photoPath)).status).toBe(403);
  });

  test('returns 204 for a supervisor once the incident is protected', async ({
    supervisor,
    incident,
    photoPath,
  }) => {
    await addComment(supervisor, incident);

    expect((await supervisor.delete(photoPath)).status).toBe(204);
  });

  test('returns 409 once the incident is closed', async ({ supervisor, incident, photoPath }) => {
    await closeIncident(supervisor, incident);

    expect((await supervisor.delete(photoPath)).status).toBe(409);
  });

  test("cascades from the incident's deletion", async ({ guard, site, incident }) => {
    await addIncidentPhoto(guard, incident);

    await guard.delete(`/incidents/${incident.id}`);

    expect(await countSiteRows('media', site)).toBe(0);
  });
});

describe('a selfie', () => {
  test('is scaled to 800 px on the long side', async ({ guard, timeEntryId }) => {
    const path = await addSelfie(
      guard,
      timeEntryId,
      await createImage(1200, 1600).jpeg().toBuffer()
    );

    const { body } = await guard.get(path);

    expect(await sharp(body).metadata()).toMatchObject({ width: 600, height: 800 });
  });

  test('is readable by a supervisor', async ({ supervisor, selfiePath }) => {
    expect((await supervisor.get(selfiePath)).status).toBe(200);
  });

  test.for(['', '/thumbnail'])(
    'at /media/:id%s returns 403 for another guard',
    async (suffix, { otherGuard, selfiePath }) => {
      expect((await otherGuard.get(selfiePath + suffix)).status).toBe(403);
    }
  );

  test('cannot be added by a supervisor', async ({ supervisor, timeEntryId }) => {
    expect((await postMedia(supervisor, { timeEntryId })).status).toBe(403);
  });

  test('cannot be replaced', async ({ guard, timeEntryId }) => {
    await addSelfie(guard, timeEntryId);

    const response = await postMedia(guard, { timeEntryId });

    expect(response).toMatchObject({ status: 409, body: { code: 'selfie_exists' } });
  });

  test('cannot be removed', async ({ admin, selfiePath }) => {
    expect((await admin.delete(selfiePath)).status).toBe(403);
  });

  test('is deleted with its time entry', async ({ guard, supervisor, timeEntryId, selfiePath }) => {
    await supervisor.delete(`/time-entries/${timeEntryId}`, { reason: 'Clocked in by mistake' });

    expect((await guard.get(selfiePath)).status).toBe(404);
  });
});
