import { EMPTY_MARKER, isNoteUnread, needsAcknowledgement } from '@gatebook/domain/siteLog';
import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';

import { createFeedClient } from '../support/feedClient.js';
import { getSuccessBody, selectLastAuditEntry } from '../support/fixtures.js';
import { buildNote, createNote, createOrder, listNotes } from '../support/siteLogFixtures.js';
import { test as siteTest } from '../support/siteTest.js';
import { db } from '../support/testServer.js';

const test = siteTest.extend('order', ({ supervisor }) => createOrder(supervisor));

function markRead(user, notes) {
  return getSuccessBody(user.post('/site-notes/mark-read', { siteId: user.siteIds[0], notes }));
}

function editNote(user, { id }, changes) {
  return getSuccessBody(user.patch(`/site-notes/${id}`, changes));
}

function acknowledgeOrder(user, { id, revision }, fields) {
  return getSuccessBody(user.post(`/site-notes/${id}/acknowledge`, { revision, ...fields }));
}

/** Returns the notes and the user's marker from a snapshot of the feed. */
async function pullSiteLog(user) {
  const { records } = await createFeedClient(user, { id: user.siteIds[0] });
  const noteKeys = Object.keys(records).filter((key) => key.startsWith('site-notes/'));
  const marker = records[`site-log-markers/${user.id}`] ?? EMPTY_MARKER;
  return { notes: noteKeys.map((key) => records[key]), marker };
}

async function listUnreadTexts(user) {
  const { notes, marker } = await pullSiteLog(user);
  return notes.filter((note) => isNoteUnread(note, user.id, marker)).map((note) => note.text);
}

describe('notes', () => {
  test("lists a colleague's notes by the time of writing", async ({ guard, otherGuard }) => {
    await createNote(guard, { text: 'Newer', createdAt: '2026-03-02T10:00:00Z' });
    await createNote(guard, { text: 'Older', createdAt: '2026-03-02T09:00:00Z' });

    expect(await listNotes(otherGuard)).toMatchObject([
      { text: 'Newer', authorName: 'Amir Rahman', createdAt: '2026-03-02T10:00:00.000Z' },
      { text: 'Older' },
    ]);
  });

  test('filters the list by isPinned', async ({ guard, order }) => {
    await createNote(guard);

    expect(await listNotes(guard, { isPinned: true })).toMatchObject([{ id: order.id }]);
  });

  test('returns 400 for a blank text', async ({ guard }) => {
    const response = await guard.post('/site-notes', buildNote(guard, { text: ' ' }));

    expect(response.body).toMatchObject({ field: 'text', message: 'Write the note' });
  });

  test('replaces a future createdAt and audits it', async ({ guard }) => {
    const note = await createNote(guard, { createdAt: '2999-01-01T00:00:00Z' });

    expect(note.createdAt).not.toContain('2999');
    expect(await selectLastAuditEntry(note.id)).toMatchObject({
      newValues: { deviceAt: '2999-01-01T00:00:00.000Z' },
    });
  });

  test('returns 403 when the author edits a note that is pinned', async ({ guard, supervisor }) => {
    const note = await editNote(supervisor, await createNote(guard), { isPinned: true });

    const response = await guard.patch(`/site-notes/${note.id}`, { isPinned: false });

    expect(response).toMatchObject({ status: 403, body: { code: 'standing_order_not_allowed' } });
  });

  test('a snapshot has the 100 latest notes and every order', async ({ guard, site, order }) => {
    await db.query(
      `INSERT INTO site_notes (id, site_id, author_id, text, is_pinned, created_at, sequence)
       SELECT gen_random_uuid(), $1, $2, 'Note', false, now(), increment_site_counter($1, 'site_notes')
       FROM generate_series(1, 105)`,
      [site.id, guard.id]
    );

    const { notes } = await pullSiteLog(guard);

    expect(notes).toHaveLength(101);
    expect(notes).toContainEqual(order);
  });

  test('do not block the deletion of their site', async ({ admin, guard, site, order }) => {
    await acknowledgeOrder(guard, order);
    await markRead(guard, [order]);

    expect((await admin.delete(`/sites/${site.id}`)).status).toBe(204);
  });
});

describe('unread notes', () => {
  test("exclude the user's own", async ({ guard }) => {
    await createNote(guard);

    expect(await listUnreadTexts(guard)).toEqual([]);
  });

  test('are separate for each user', async ({ guard, otherGuard, supervisor }) => {
    await markRead(guard, [await createNote(supervisor, { text: 'Fence cut' })]);

    expect(await listUnreadTexts(guard)).toEqual([]);
    expect(await listUnreadTexts(otherGuard)).toEqual(['Fence cut']);
  });

  test('include an older note that arrives after the reading', async ({ guard, otherGuard }) => {
    await markRead(guard, [await createNote(otherGuard)]);

    await createNote(otherGuard, { text: 'Delayed', createdAt: '2026-03-02T09:00:00Z' });

    expect(await listUnreadTexts(guard)).toEqual(['Delayed']);
  });

  test('include an unseen note that precedes a read one', async ({ guard, otherGuard }) => {
    await createNote(otherGuard, { text: 'Unseen' });

    await markRead(guard, [await createNote(otherGuard)]);

    expect(await listUnreadTexts(guard)).toEqual(['Unseen']);
  });

  test('exclude a note that was read before it was sent', async ({ guard, otherGuard }) => {
    const id = randomUUID();
    await markRead(guard, [{ id, revision: 1 }]);

    await createNote(otherGuard, { id });

    expect(await listUnreadTexts(guard)).toEqual([]);
  });

  test('include a note that was edited after the reading', async ({ guard, otherGuard }) => {
    const note = await createNote(otherGuard);
    await markRead(guard, [note]);

    await editNote(otherGuard, note, { text: 'Key 41' });

    expect(await listUnreadTexts(guard)).toEqual(['Key 41']);
  });

  test('include an edit that precedes a delayed reading', async ({ guard, otherGuard }) => {
    const note = await createNote(otherGuard);
    await editNote(otherGuard, note, { text: 'Key 41' });

    await markRead(guard, [note]);

    expect(await listUnreadTexts(guard)).toEqual(['Key 41']);
  });

  test('leave only readSequence in the marker once all are read', async ({ guard, otherGuard }) => {
    await markRead(guard, [await createNote(otherGuard), await createNote(otherGuard)]);

    expect((await pullSiteLog(guard)).marker).toMatchObject({ readSequence: 2, readNotes: [] });
  });
});

describe('an acknowledgement', () => {
  test('of a pinned note is required of its author, and not of its issuer', async ({
    guard,
    supervisor,
  }) => {
    const order = await editNote(supervisor, await createNote(guard), { isPinned: true });

    expect(needsAcknowledgement(order, guard.id)).toBe(true);
    expect(needsAcknowledgement(order, supervisor.id)).toBe(false);
  });

  test("is required of the first issuer after another's rewording", async ({
    supervisor,
    admin,
    order,
  }) => {
    const rewordedOrder = await editNote(admin, order, { text: 'Lock gate B at 21:00' });

    expect(needsAcknowledgement(rewordedOrder, supervisor.id)).toBe(true);
  });

  test("has its user and the device's time", async ({ guard, order }) => {
    const note = await acknowledgeOrder(guard, order, { acknowledgedAt: '2026-03-02T09:00:00Z' });

    expect(note.acknowledgements).toMatchObject([
      { userName: 'Amir Rahman', revision: 1, acknowledgedAt: '2026-03-02T09:00:00.000Z' },
    ]);
  });

  test('keeps its first time when a second device repeats it', async ({ guard, order }) => {
    const { acknowledgements } = await acknowledgeOrder(guard, order);

    expect(await acknowledgeOrder(guard, order)).toMatchObject({ acknowledgements });
  });

  test('of an earlier wording is kept, and does not count', async ({
    guard,
    supervisor,
    order,
  }) => {
    await editNote(supervisor, order, { text: 'Lock gate B at 21:00' });

    const note = await acknowledgeOrder(guard, order);

    expect(note).toMatchObject({ revision: 2, acknowledgements: [{ revision: 1 }] });
    expect(needsAcknowledgement(note, guard.id)).toBe(true);
  });

  test('is kept for an order that was unpinned', async ({ guard, supervisor, order }) => {
    await editNote(supervisor, order, { isPinned: false });

    expect((await acknowledgeOrder(guard, order)).acknowledgements).toHaveLength(1);
  });

  test('is audited for an order that was deleted', async ({ guard, supervisor, order }) => {
    await getSuccessBody(supervisor.delete(`/site-notes/${order.id}`));

    await acknowledgeOrder(guard, order);

    expect(await selectLastAuditEntry(order.id)).toMatchObject({
      action: 'acknowledge',
      actorId: guard.id,
    });
  });

  test('returns 400 for a revision that does not exist', async ({ guard, order }) => {
    const response = await guard.post(`/site-notes/${order.id}/acknowledge`, { revision: 2 });

    expect(response).toMatchObject({ status: 400, body: { field: 'revision' } });
  });
});
