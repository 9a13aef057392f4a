import { describe, expect } from 'vitest';

import { selectSiteMarkers } from '../../src/siteLog/queries.js';
import {
  countSiteRows,
  createUser,
  getSuccessBody,
  PASSWORD,
  postSignIn,
} from '../support/fixtures.js';
import { createIncident } from '../support/incidentFixtures.js';
import { createNote } from '../support/siteLogFixtures.js';
import { test } from '../support/siteTest.js';
import { createClient, db } from '../support/testServer.js';
import { buildValidRequest, OPERATIONS, sendRequest } from '../support/validRequests/index.js';
import { buildWalkIn, createWalkIn } from '../support/visitFixtures.js';

const REJECTION = { status: 403, body: { code: 'delegation_not_allowed' } };

const WRITES = OPERATIONS.filter(({ method, security }) => method !== 'get' && security.length > 0);
const FIELD_WORK = WRITES.filter(({ parameters }) =>
  parameters?.some(({ name }) => name === 'author-id')
);
// Reading a note changes no record, so it has no audit entry.
const AUDITED_FIELD_WORK = FIELD_WORK.filter(
  ({ operationId }) => operationId !== 'markSiteNotesRead'
);

function getAuthorHeaders(author, siteId = author.siteIds[0]) {
  return { 'Author-Id': author.id, 'Author-Site-Id': siteId };
}

function postWalkIn(delegate, author) {
  return delegate.post('/visits', buildWalkIn(author)).set(getAuthorHeaders(author));
}

function updateAccount(admin, user, changes) {
  return getSuccessBody(admin.patch(`/users/${user.id}`, changes));
}

function deactivateAccount(admin, user) {
  return updateAccount(admin, user, { isActive: false });
}

async function signInAndOut({ email }) {
  const { token } = await getSuccessBody(postSignIn(email, PASSWORD));
  await getSuccessBody(createClient(token).post('/auth/logout'));
}

/** Dates the user's latest sign-in, and the last use of their tokens, 31 days ago. */
async function expireSession({ id }) {
  const time = new Date(Date.now() - 31 * 86_400_000);
  await db.query(`UPDATE users SET last_signed_in_at = $2 WHERE id = $1`, [id, time]);
  await db.query(`UPDATE auth_tokens SET last_used_at = $2 WHERE user_id = $1`, [id, time]);
}

describe("a supervisor sends a walk-in under its author's name", () => {
  test.for([
    ['is deactivated', { isActive: false }],
    ['is removed from the site', { siteIds: [] }],
    ['has a reset password', { password: PASSWORD }],
  ])('when the author %s', async ([, changes], { guard, supervisor, admin }) => {
    await updateAccount(admin, guard, changes);

    expect((await postWalkIn(supervisor, guard)).body.checkInBy).toBe(guard.id);
  });

  test("when the author's token has expired", async ({ guard, supervisor }) => {
    await expireSession(guard);

    expect((await postWalkIn(supervisor, guard)).body.checkInBy).toBe(guard.id);
  });
});

describe('returns 403', () => {
  test('when the author is signed in', async ({ guard, supervisor }) => {
    expect(await postWalkIn(supervisor, guard)).toMatchObject(REJECTION);
  });

  test('when the author has only signed out', async ({ guard, supervisor }) => {
    await getSuccessBody(guard.post('/auth/logout'));

    expect(await postWalkIn(supervisor, guard)).toMatchObject(REJECTION);
  });

  test('when the author has signed in since a reset', async ({ guard, supervisor, admin }) => {
    await updateAccount(admin, guard, { password: PASSWORD });
    await signInAndOut(guard);

    expect(await postWalkIn(supervisor, guard)).toMatchObject(REJECTION);
  });

  test('when only a token from before the latest sign-in has expired', async ({
    guard,
    supervisor,
  }) => {
    await expireSession(guard);
    await db.query(`UPDATE users SET last_signed_in_at = now() WHERE id = $1`, [guard.id]);

    expect(await postWalkIn(supervisor, guard)).toMatchObject(REJECTION);
  });

  test('to a guard', async ({ guard, otherGuard, admin }) => {
    await deactivateAccount(admin, guard);

    expect(await postWalkIn(otherGuard, guard)).toMatchObject(REJECTION);
  });

  test("to another site's admin", async ({ guard, admin, otherSiteAdmin }) => {
    await deactivateAccount(admin, guard);

    expect(await postWalkIn(otherSiteAdmin, guard)).toMatchObject(REJECTION);
  });

  test('when the author was never a member', async ({ site, supervisor, otherSiteAdmin }) => {
    const author = { id: otherSiteAdmin.id, siteIds: [site.id] };

    expect(await postWalkIn(supervisor, author)).toMatchObject(REJECTION);
  });

  test('for each write that is not field work, as a deactivated admin', async ({
    site,
    supervisor,
    admin,
  }) => {
    const author = await createUser('admin', [site]);
    await deactivateAccount(admin, author);

    for (const { method, path } of WRITES.filter((write) => !FIELD_WORK.includes(write))) {
      const request = sendRequest(supervisor, { method, path, params: { id: author.id } });

      expect(await request.set(getAuthorHeaders(author)), `${method} ${path}`).toMatchObject(
        REJECTION
      );
    }
  });
});

test("the write has the author's role", async ({ guard, supervisor, admin }) => {
  const { id } = await createIncident(guard);
  await deactivateAccount(admin, guard);

  const response = await supervisor
    .patch(`/incidents/${id}`, { status: 'closed' })
    .set(getAuthorHeaders(guard));

  expect(response).toMatchObject({ status: 403, body: { code: 'role_not_allowed' } });
});

test("returns 404 for a record of the author's other site", async ({
  site,
  otherSite,
  supervisor,
}) => {
  const author = await createUser('guard', [otherSite, site]);
  const { id } = await createWalkIn(author);
  await deactivateAccount(await createUser('admin', [site, otherSite]), author);

  const response = await supervisor
    .post(`/visits/${id}/check-out`)
    .set(getAuthorHeaders(author, site.id));

  expect(response.status).toBe(404);
});

test('returns 400 without Author-Site-Id', async ({ guard, supervisor }) => {
  const response = await supervisor.post('/visits', buildWalkIn(guard)).set('Author-Id', guard.id);

  expect(response).toMatchObject({ status: 400, body: { field: 'author-site-id' } });
});

test('a write that the author had committed is not repeated', async ({
  site,
  guard,
  supervisor,
  admin,
}) => {
  const { body } = await guard.post('/visits', buildWalkIn(guard)).set('Idempotency-Key', 'key-1');
  await deactivateAccount(admin, guard);

  const response = await postWalkIn(supervisor, guard).set('Idempotency-Key', 'key-1');

  expect(response).toMatchObject({ status: 201, body });
  expect(await countSiteRows('visits', site)).toBe(1);
});

test("markSiteNotesRead advances only the author's marker", async ({
  site,
  guard,
  supervisor,
  admin,
}) => {
  const { id, revision } = await createNote(admin);
  await deactivateAccount(admin, guard);

  const body = { siteId: site.id, notes: [{ id, revision }] };
  await getSuccessBody(supervisor.post('/site-notes/mark-read', body).set(getAuthorHeaders(guard)));

  expect(await selectSiteMarkers(db, { siteId: site.id })).toMatchObject([
    { id: guard.id, readSequence: 1 },
  ]);
});

test.for(AUDITED_FIELD_WORK)(
  'the audit entry of $operationId names the author and the delegate',
  async ({ operationId }, { site, supervisor, admin }) => {
    const role = operationId === 'resolveAlert' ? 'supervisor' : 'guard';
    const author = await createUser(role, [site], { displayName: 'Amir Rahman' });
    const request = await buildValidRequest(operationId, {
      site,
      guard: author,
      supervisor,
      admin,
    });
    await deactivateAccount(admin, author);

    await getSuccessBody(sendRequest(supervisor, request).set(getAuthorHeaders(author)));

    const { items } = await getSuccessBody(admin.get('/audit-entries', { siteId: site.id }));
    expect(items[0]).toMatchObject({ actorName: 'Amir Rahman', delegateName: 'Test supervisor' });
  }
);
