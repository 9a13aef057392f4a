import { expect } from 'vitest';

import { getSuccessBody } from '../support/fixtures.js';
import {
  createPatrolSchedule,
  postPatrolEnd,
  scanCheckpoints,
  startPatrol,
  test,
} from '../support/patrolFixtures.js';
import { readCsvRows, readPdfText } from '../support/reportFiles.js';
import { addMinutesToNow } from '../support/time.js';

// Two patrols a day, at 18:00 and 19:00.
const SCHEDULE = { startTime: '18:00', endTime: '19:30', validFrom: '2026-01-01T00:00:00Z' };
const FIRST_DAY_QUERY = { type: 'patrol', to: '2026-03-01' };

async function endPatrolAfterScans(guard, session, checkpoints, scanTime, endTime) {
  await scanCheckpoints(guard, session, checkpoints, scanTime);
  await getSuccessBody(postPatrolEnd(guard, session, endTime));
}

test('the patrol CSV lists the missed checkpoints', async ({
  guard,
  supervisor,
  session,
  checkpoints,
}) => {
  await endPatrolAfterScans(guard, session, [checkpoints[1]], '10:05', '10:20');

  expect(await readCsvRows(supervisor, { type: 'patrol' })).toEqual([
    {
      Site: 'Harbour Tower',
      Route: 'Night perimeter',
      Guard: 'Amir Rahman',
      Started: '2026-03-01 18:00',
      'Last scan': '2026-03-01 18:05',
      Ended: '2026-03-01 18:20',
      Status: 'Incomplete',
      'Missed checkpoints': 'A, C',
      'Duration (min)': '20',
      'Limit (min)': '30',
      Scanned: '1',
      Checkpoints: '3',
      'Scans added by supervisor': '0',
      Timezone: 'Asia/Kuala_Lumpur',
      Due: '',
      Round: 'No schedule',
      Reason: '',
    },
  ]);
});

test('the patrol CSV lists every checkpoint as missed for a session without scans', async ({
  guard,
  supervisor,
  session,
}) => {
  await getSuccessBody(postPatrolEnd(guard, session, '10:20'));

  expect(await readCsvRows(supervisor, { type: 'patrol' })).toMatchObject([
    { Scanned: '0', 'Missed checkpoints': 'A, B, C' },
  ]);
});

test('the patrol CSV lists no missed checkpoints for an open session', async ({
  guard,
  supervisor,
  route,
}) => {
  await startPatrol(guard, route, '10:00');

  expect(await readCsvRows(supervisor, { type: 'patrol' })).toMatchObject([
    { Status: 'Overdue', Ended: '', 'Missed checkpoints': '' },
  ]);
});

test('the patrol CSV lists an open session before its deadline as in progress', async ({
  guard,
  supervisor,
  route,
}) => {
  await getSuccessBody(guard.post('/patrol-sessions', { routeId: route.id }));
  const [from, to] = [-1440, 1440].map((minuteCount) => addMinutesToNow(minuteCount).slice(0, 10));

  expect(await readCsvRows(supervisor, { type: 'patrol', from, to })).toMatchObject([
    { Status: 'In progress' },
  ]);
});

test('the patrol CSV lists the scheduled patrol of an overdue session as overdue', async ({
  guard,
  supervisor,
  route,
}) => {
  await createPatrolSchedule(supervisor, route, SCHEDULE);
  await startPatrol(guard, route, '10:00');

  const [row] = await readCsvRows(supervisor, FIRST_DAY_QUERY);

  expect(row.Round).toBe('Overdue');
});

test('the patrol PDF has the on-time rate of the ended patrols', async ({
  guard,
  supervisor,
  route,
  session,
  checkpoints,
}) => {
  await endPatrolAfterScans(guard, session, checkpoints, '10:20', '10:21');
  const secondSession = await startPatrol(guard, route, '11:00');
  await endPatrolAfterScans(guard, secondSession, [checkpoints[0]], '11:05', '11:10');
  await startPatrol(guard, route, '12:00');

  const text = await readPdfText(supervisor, { type: 'patrol' });

  expect(text).toContain('3 Patrols 50% On-time rate 0 Late 1 Incomplete');
});

test('the patrol PDF lists the missed checkpoints', async ({
  guard,
  supervisor,
  session,
  checkpoints,
}) => {
  await endPatrolAfterScans(guard, session, [checkpoints[0]], '10:05', '10:10');

  const text = await readPdfText(supervisor, { type: 'patrol' });

  expect(text).toContain('2026-03-01 18:10 Incomplete B, C');
});

test('the patrol CSV has a row for a missed scheduled patrol', async ({
  guard,
  supervisor,
  route,
  session,
  checkpoints,
}) => {
  await createPatrolSchedule(supervisor, route, SCHEDULE);
  await endPatrolAfterScans(guard, session, checkpoints, '10:20', '10:21');

  expect(await readCsvRows(supervisor, FIRST_DAY_QUERY)).toMatchObject([
    { Guard: 'Amir Rahman', Due: '2026-03-01 18:00', Round: 'Completed on time' },
    { Route: 'Night perimeter', Guard: '', Status: 'Missed', Scanned: '', Due: '2026-03-01 19:00' },
  ]);
});

test('the patrol PDF counts a missed scheduled patrol', async ({
  guard,
  supervisor,
  route,
  session,
  checkpoints,
}) => {
  await createPatrolSchedule(supervisor, route, SCHEDULE);
  await endPatrolAfterScans(guard, session, checkpoints, '10:20', '10:21');

  expect(await readPdfText(supervisor, FIRST_DAY_QUERY)).toContain(
    '1 Patrols 50% On-time rate 0 Late 0 Incomplete 2 Rounds due 1 Rounds missed'
  );
});

test("the patrol PDF's on-time rate covers a whole overnight schedule", async ({
  guard,
  supervisor,
  route,
  checkpoints,
}) => {
  await createPatrolSchedule(supervisor, route, {
    ...SCHEDULE,
    startTime: '23:00',
    endTime: '00:30',
  });
  const midnightSession = await startPatrol(guard, route, '16:00');
  await endPatrolAfterScans(guard, midnightSession, checkpoints, '16:20', '16:21');

  expect(await readPdfText(supervisor, FIRST_DAY_QUERY)).toContain('50% On-time rate');
});

test('the patrol PDF counts a fully scanned session without an end', async ({
  guard,
  supervisor,
  session,
  checkpoints,
}) => {
  await scanCheckpoints(guard, session, checkpoints, '10:20');

  expect(await readPdfText(supervisor, FIRST_DAY_QUERY)).toContain('100% On-time rate');
});

test('the patrol PDF names a site without a schedule', async ({ supervisor }) => {
  expect(await readPdfText(supervisor, FIRST_DAY_QUERY)).toContain(
    'No patrol schedule on these dates, so no round counts as missed: Harbour Tower.'
  );
});
