import { describe, expect } from 'vitest';

import { getSuccessBody, selectLastAuditEntry } from '../support/fixtures.js';
import {
  addComment,
  addIncidentPhoto,
  buildIncident,
  closeIncident,
  createIncident,
  postMedia,
} from '../support/incidentFixtures.js';
import { listNotes } from '../support/siteLogFixtures.js';
import { test as siteTest } from '../support/siteTest.js';
import { listReviewCauses } from '../support/visitFixtures.js';

const CREATED_AT = '2026-03-02T08:00:00.000Z';

const test = siteTest.extend('incident', ({ guard }) =>
  createIncident(guard, { createdAt: CREATED_AT })
);

function editIncident(user, { id }, changes) {
  return getSuccessBody(user.patch(`/incidents/${id}`, changes));
}

describe('referenceNumber', () => {
  test('is consecutive for concurrent requests', async ({ guard }) => {
    const incidents = await Promise.all([1, 2, 3, 4].map(() => createIncident(guard)));

    expect(incidents.map((incident) => incident.referenceNumber).sort()).toEqual([1, 2, 3, 4]);
  });

  test('starts at 1 at each site', async ({ guard, otherSiteAdmin }) => {
    await createIncident(guard);

    expect((await createIncident(otherSiteAdmin)).referenceNumber).toBe(1);
  });

  test('is not reused after a deletion', async ({ guard, incident }) => {
    await getSuccessBody(guard.delete(`/incidents/${incident.id}`));

    expect((await createIncident(guard)).referenceNumber).toBe(2);
  });
});

describe('occurredAt', () => {
  test('defaults to createdAt', ({ incident }) => {
    expect(incident.occurredAt).toBe(CREATED_AT);
  });

  test('can precede createdAt', async ({ guard }) => {
    const incident = await createIncident(guard, { occurredAt: '2026-03-01T23:30:00+08:00' });

    expect(incident.occurredAt).toBe('2026-03-01T15:30:00.000Z');
  });

  test('can be edited', async ({ guard, incident }) => {
    const occurredAt = '2026-03-02T06:00:00.000Z';

    expect(await editIncident(guard, incident, { occurredAt })).toMatchObject({ occurredAt });
  });

  test('is clamped when an edit is a minute after the report', async ({ guard, incident }) => {
    const { occurredAt } = await editIncident(guard, incident, {
      occurredAt: '2026-03-02T08:01:00Z',
    });

    expect(occurredAt).toBe(CREATED_AT);
  });

  test('returns 400 when it follows the report', async ({ guard }) => {
    const fields = { createdAt: CREATED_AT, occurredAt: '2026-03-02T09:00:00Z' };

    const response = await guard.post('/incidents', buildIncident(guard, fields));

    expect(response).toMatchObject({ status: 400, body: { field: 'occurredAt' } });
  });

  test("is clamped when the device's clock is ahead", async ({ guard }) => {
    const fields = { createdAt: '2999-01-01T10:00:00Z', occurredAt: '2999-01-01T09:00:00Z' };

    const incident = await createIncident(guard, fields);

    expect(incident.occurredAt).toBe(incident.createdAt);
  });
});

describe('closingNote', () => {
  test('is stored with the closure', async ({ supervisor, incident }) => {
    const changes = { status: 'closed', closingNote: 'Padlock replaced' };

    expect(await editIncident(supervisor, incident, changes)).toMatchObject(changes);
  });

  test('returns 400 without a closure', async ({ guard, incident }) => {
    const response = await guard.patch(`/incidents/${incident.id}`, { closingNote: 'Done' });

    expect(response).toMatchObject({ status: 400, body: { field: 'closingNote' } });
  });
});

describe('POST /incidents/:id/comments', () => {
  test('orders comments by the time of writing', async ({ guard, otherGuard, incident }) => {
    await addComment(otherGuard, incident, { text: 'Police left' });

    const { comments } = await addComment(guard, incident, { createdAt: '2026-03-02T09:00:00Z' });

    expect(comments).toMatchObject([
      { text: 'Police called', authorName: 'Amir Rahman', createdAt: '2026-03-02T09:00:00.000Z' },
      { text: 'Police left', authorId: otherGuard.id },
    ]);
  });

  test('returns 400 for a blank text', async ({ guard, incident }) => {
    const response = await guard.post(`/incidents/${incident.id}/comments`, { text: ' ' });

    expect(response.body).toMatchObject({ field: 'text', message: 'Write the comment' });
  });

  test('adds to a closed incident and flags it', async ({ guard, supervisor, incident }) => {
    await closeIncident(supervisor, incident);

    expect(await addComment(guard, incident)).toMatchObject({
      comments: [{ text: 'Police called' }],
      flags: ['added_after_closure'],
    });
  });

  test('lists a reviewed incident again', async ({ guard, supervisor, incident }) => {
    await addComment(guard, await closeIncident(supervisor, incident));
    const review = { recordType: 'incident', causes: ['added_after_closure'] };
    await getSuccessBody(supervisor.post(`/review-items/${incident.id}/review`, review));

    await addComment(guard, incident);

    expect(await listReviewCauses(supervisor, incident)).toEqual(['added_after_closure']);
  });

  test('adds a site note for a deleted incident', async ({ guard, otherGuard, incident }) => {
    await getSuccessBody(guard.delete(`/incidents/${incident.id}`));

    await addComment(otherGuard, incident);

    expect(await listNotes(guard)).toMatchObject([
      { text: 'Incident 0001 (deleted): Police called', authorId: otherGuard.id },
    ]);
  });

  test("returns 404 for another site's deleted incident", async ({
    guard,
    otherSiteAdmin,
    incident,
  }) => {
    await getSuccessBody(guard.delete(`/incidents/${incident.id}`));

    const response = await otherSiteAdmin.post(`/incidents/${incident.id}/comments`, { text: 'x' });

    expect(response.status).toBe(404);
  });
});

test.for([
  ['2026-03-02T08:59:00Z', []],
  ['2026-03-02T09:01:00Z', ['added_after_closure']],
])(
  'a photo queued at %s for an incident closed at 09:00 has the review causes %j',
  async ([queuedAt, expectedCauses], { guard, supervisor, incident }) => {
    await closeIncident(supervisor, incident, '2026-03-02T09:00:00Z');

    await getSuccessBody(postMedia(guard, { incidentId: incident.id, queuedAt }));

    expect(await listReviewCauses(supervisor, incident)).toEqual(expectedCauses);
  }
);

describe('deleting a protected incident', () => {
  test.for([
    ['a comment', addComment],
    ['a photo', addIncidentPhoto],
    ['an edit', (user, incident) => editIncident(user, incident, { description: 'Two cut' })],
  ])(
    'returns 403 for the reporter after %s by someone else',
    async ([, addToIncident], { guard, supervisor, incident }) => {
      await addToIncident(supervisor, incident);

      expect((await guard.delete(`/incidents/${incident.id}`)).status).toBe(403);
    }
  );

  test('returns 403 for a reporter who has lowered it from critical', async ({ guard }) => {
    const incident = await createIncident(guard, { severity: 'critical' });
    await editIncident(guard, incident, { severity: 'low' });

    expect((await guard.delete(`/incidents/${incident.id}`)).status).toBe(403);
  });

  test("does not apply after the reporter's own comment", async ({ guard, incident }) => {
    await addComment(guard, incident);

    expect((await guard.delete(`/incidents/${incident.id}`)).status).toBe(204);
  });

  test('returns 400 for a supervisor without a reason', async ({ supervisor, incident }) => {
    await addComment(supervisor, incident);

    const response = await supervisor.delete(`/incidents/${incident.id}`);

    expect(response).toMatchObject({ status: 400, body: { field: 'reason' } });
  });

  test("audits a supervisor's reason", async ({ supervisor, incident }) => {
    await addComment(supervisor, incident);

    await getSuccessBody(supervisor.delete(`/incidents/${incident.id}`, { reason: 'Duplicate' }));

    expect(await selectLastAuditEntry(incident.id)).toMatchObject({
      action: 'delete',
      reason: 'Duplicate',
    });
  });
});
