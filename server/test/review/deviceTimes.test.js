import { describe, expect } from 'vitest';

import { getSuccessBody, selectAuditEntries } from '../support/fixtures.js';
import {
  closeIncident,
  createIncident,
  getIncident,
  postMedia,
} from '../support/incidentFixtures.js';
import { test } from '../support/patrolFixtures.js';
import { buildPerson, createRollCall, finishRollCall } from '../support/rollCallFixtures.js';
import { addMinutesToNow } from '../support/time.js';
import { createTimeEntry } from '../support/timeEntryFixtures.js';
import { listReviewCauses } from '../support/visitFixtures.js';
import { createDenial, createWatchlistEntry } from '../support/watchlistFixtures.js';

const FUTURE_TIME = '2999-01-01T00:00:00.000Z';

function postRecord(user, path, body) {
  return getSuccessBody(user.post(path, body));
}

function submitDailyReport(user, submittedAt, summary = 'Quiet') {
  const body = { siteId: user.siteIds[0], date: '2026-03-01', summary, submittedAt };
  return postRecord(user, '/daily-reports', body);
}

async function createFinishedRollCall(user, body, people) {
  return finishRollCall(user, await createRollCall(user, { people }), body);
}

/** Each sends one device time, and returns the record and the time that it stores. */
const WRITES_BY_FIELD = {
  async "an incident's createdAt"({ supervisor }, createdAt) {
    const incident = await createIncident(supervisor, { severity: 'low', createdAt });
    return [incident, incident.createdAt];
  },
  async "an incident's closedAt"({ supervisor }, closedAt) {
    const incident = await closeIncident(supervisor, await createIncident(supervisor), closedAt);
    return [incident, incident.closedAt];
  },
  async "a patrol's startedAt"({ supervisor, session }, startedAt) {
    const body = { routeId: session.routeId, startedAt };
    const newSession = await postRecord(supervisor, '/patrol-sessions', body);
    return [newSession, newSession.startedAt];
  },
  async "a scan's scannedAt"({ guard, session: { id }, checkpoints: [{ qrValue }] }, scannedAt) {
    const session = await postRecord(guard, `/patrol-sessions/${id}/scans`, { qrValue, scannedAt });
    return [session, session.scans[0].scannedAt];
  },
  async "a patrol's endedAt"({ guard, session: { id } }, endedAt) {
    const session = await postRecord(guard, `/patrol-sessions/${id}/end`, { endedAt });
    return [session, session.endedAt];
  },
  async "a roll call's startedAt"({ guard }, startedAt) {
    const rollCall = await createRollCall(guard, { startedAt });
    return [rollCall, rollCall.startedAt];
  },
  async "a roll call's safeAt"({ guard }, safeAt) {
    const rollCall = await createFinishedRollCall(guard, {}, [buildPerson({ safeAt })]);
    return [rollCall, rollCall.people[0].safeAt];
  },
  async "a roll call's finishedAt"({ guard }, finishedAt) {
    const rollCall = await createFinishedRollCall(guard, { finishedAt });
    return [rollCall, rollCall.finishedAt];
  },
  async "a roll call's listUpdatedAt"({ guard }, listUpdatedAt) {
    const rollCall = await createFinishedRollCall(guard, { listUpdatedAt });
    return [rollCall, rollCall.listUpdatedAt];
  },
  async "a denial's occurredAt"({ guard, supervisor }, occurredAt) {
    const match = await createDenial(guard, await createWatchlistEntry(supervisor), { occurredAt });
    return [match, match.occurredAt];
  },
  async "a daily report's submittedAt"({ guard }, submittedAt) {
    const report = await submitDailyReport(guard, submittedAt);
    return [report, report.submittedAt];
  },
};

describe.for(Object.entries(WRITES_BY_FIELD))('%s', ([, writeTime]) => {
  const fieldTest = test.extend(
    'sendTime',
    ({ guard, supervisor, session, checkpoints }) =>
      (deviceAt) =>
        writeTime({ guard, supervisor, session, checkpoints }, deviceAt)
  );

  fieldTest('is stored unflagged when it is 4 minutes ahead', async ({ sendTime }) => {
    const deviceAt = addMinutesToNow(4);

    expect(await sendTime(deviceAt)).toMatchObject([{ flags: [] }, deviceAt]);
  });

  fieldTest('is the time of receipt when it is 6 minutes ahead', async ({ sendTime }) => {
    const earliestMs = Date.now();

    const [, storedAt] = await sendTime(addMinutesToNow(6));

    expect(Date.parse(storedAt)).toBeGreaterThanOrEqual(earliestMs);
    expect(Date.parse(storedAt)).toBeLessThanOrEqual(Date.now());
  });

  fieldTest(
    'is flagged for review when it is 6 minutes ahead',
    async ({ sendTime, supervisor }) => {
      const [record] = await sendTime(addMinutesToNow(6));

      expect(record.flags).toEqual(['clock_skew']);
      expect(await listReviewCauses(supervisor, record)).toContain('clock_skew');
    }
  );
});

describe('a photo whose queuedAt is in the future', () => {
  test('puts its incident on the review list', async ({ guard, supervisor }) => {
    const incident = await createIncident(guard);

    await getSuccessBody(postMedia(guard, { incidentId: incident.id, queuedAt: FUTURE_TIME }));

    expect(await listReviewCauses(supervisor, incident)).toEqual(['high', 'clock_skew']);
  });

  test('puts its time entry on the review list', async ({ guard, supervisor }) => {
    const entry = await createTimeEntry(guard, 'in');

    await getSuccessBody(postMedia(guard, { timeEntryId: entry.id, queuedAt: FUTURE_TIME }));

    expect(await listReviewCauses(supervisor, entry)).toEqual(['clock_skew']);
  });

  test("is added to its reporter's closed incident", async ({ guard, supervisor }) => {
    const incident = await closeIncident(supervisor, await createIncident(guard));

    await getSuccessBody(postMedia(guard, { incidentId: incident.id, queuedAt: FUTURE_TIME }));

    expect((await getIncident(guard, incident)).photoPaths).toHaveLength(1);
  });
});

test("the audit log keeps the device's replaced time", async ({ guard }) => {
  const { id } = await createIncident(guard, { createdAt: FUTURE_TIME });

  expect(await selectAuditEntries(id)).toMatchObject([
    { action: 'create' },
    { action: 'flag', newValues: { flags: ['clock_skew'], deviceAt: FUTURE_TIME } },
  ]);
});

test('a flagged patrol within its duration is not overdue', async ({ supervisor, route }) => {
  const body = { routeId: route.id, startedAt: FUTURE_TIME };

  const session = await postRecord(supervisor, '/patrol-sessions', body);

  expect(await listReviewCauses(supervisor, session)).toEqual(['clock_skew']);
});

test.for([
  ['roll_call', (guard) => createRollCall(guard, { startedAt: FUTURE_TIME })],
  ['daily_report', (guard) => submitDailyReport(guard, FUTURE_TIME)],
])(
  'a reviewed %s leaves the review list',
  async ([recordType, createRecord], { guard, supervisor }) => {
    const record = await createRecord(guard);

    await postRecord(supervisor, `/review-items/${record.id}/review`, {
      recordType,
      causes: ['clock_skew'],
    });

    expect(await listReviewCauses(supervisor, record)).toEqual([]);
  }
);
