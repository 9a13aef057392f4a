import {
  applyEnd,
  applyScan,
  buildPatrolSession,
  getDueWindow,
  isDuringPatrol,
  isPatrolOverdue,
} from '@gatebook/domain/patrols';

const ROUTE = { maxDurationMin: 30, checkpoints: [{ id: 'A' }, { id: 'B' }, { id: 'C' }] };

function getTimestamp(time) {
  return new Date(`2026-03-29T${time}Z`).toISOString();
}

function buildSession(startTime = '10:00') {
  return buildPatrolSession(ROUTE, { guardId: 'guard', startedAt: getTimestamp(startTime) });
}

function scanAllCheckpoints(session, scannedAt) {
  const addScan = (current, { id }) => applyScan(current, { checkpointId: id, scannedAt });
  return ROUTE.checkpoints.reduce(addScan, session);
}

function endSession(session, time) {
  return applyEnd(session, { endedAt: getTimestamp(time), endedBy: 'guard' });
}

test.each([
  [0, '10:00', '10:10'],
  [1, '10:10', '10:20'],
  [2, '10:20', '10:30'],
])('the checkpoint at index %i is due from %s to %s', (index, startTime, endTime) => {
  expect(getDueWindow(buildSession(), index)).toEqual({
    startAt: getTimestamp(startTime),
    endAt: getTimestamp(endTime),
  });
});

test.each([
  ['10:30:00', false],
  ['10:30:01', true],
])('isPatrolOverdue of an open session at %s is %s', (time, expected) => {
  expect(isPatrolOverdue(buildSession(), getTimestamp(time))).toBe(expected);
});

test('an ended session is never overdue', () => {
  expect(isPatrolOverdue(endSession(buildSession(), '10:45'), getTimestamp('12:00'))).toBe(false);
});

test('a fully scanned session stays in_progress until it ends', () => {
  expect(scanAllCheckpoints(buildSession(), getTimestamp('10:20')).status).toBe('in_progress');
});

test('a patrol across a daylight saving change is measured in absolute time', () => {
  const session = buildPatrolSession(ROUTE, { startedAt: '2026-03-29T01:49:00+01:00' });

  const scannedSession = scanAllCheckpoints(session, '2026-03-29T03:15:00+02:00');

  expect(endSession(scannedSession, '02:00').status).toBe('completed_on_time');
});

test.each([
  ['09:59:59', false],
  ['10:00:00', true],
  ['10:15:00', true],
  ['10:15:01', false],
])('isDuringPatrol for %s, with a start at 10:00:30 and now 10:15, is %s', (time, expected) => {
  const session = buildSession('10:00:30');

  expect(isDuringPatrol(session, getTimestamp(time), getTimestamp('10:15'))).toBe(expected);
});
