import { buildScheduledPatrols, getDisplayStatus } from '@gatebook/domain/scheduledPatrols';
import { addMinutes } from '@gatebook/domain/time';
import { DateTime } from 'luxon';

const SCHEDULE = {
  routeId: 'perimeter',
  timezone: 'UTC',
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  startTime: '10:00',
  endTime: '12:00',
  intervalMin: 60,
  graceMin: 15,
  validFrom: '2027-01-01T00:00:00.000Z',
};

/** The date is a Monday. */
function getTimestamp(time) {
  return new Date(`2027-03-01T${time}Z`).toISOString();
}

function buildPatrol(time, outcome = 'completed_on_time', routeId = SCHEDULE.routeId) {
  const startedAt = getTimestamp(time);
  return { id: time, routeId, startedAt, deadlineAt: addMinutes(startedAt, 30), outcome };
}

function listScheduledPatrols({ schedules = [{}], patrols = [], time = '23:00', range }) {
  return buildScheduledPatrols(
    { schedules: schedules.map((fields) => ({ ...SCHEDULE, ...fields })), patrols, reasons: [] },
    {
      startAt: getTimestamp('00:00'),
      endAt: getTimestamp('24:00'),
      now: getTimestamp(time),
      ...range,
    },
    (timeMs, zone) => DateTime.fromMillis(timeMs, { zone })
  );
}

function listStatuses(options) {
  return listScheduledPatrols(options).map(({ status }) => status);
}

function listTimes(options) {
  return listScheduledPatrols(options).map(({ dueAt }) => dueAt.slice(11, 16));
}

describe('due times', () => {
  test.each([
    ['2027-03-26', 12],
    ['2027-03-27', 11],
    ['2027-10-30', 13],
  ])('from 19:00 to 07:00 in Berlin on %s number %i', (date, expectedCount) => {
    const scheduledPatrols = listScheduledPatrols({
      schedules: [{ timezone: 'Europe/Berlin', startTime: '19:00', endTime: '07:00' }],
      range: { startAt: date, endAt: Date.parse(date) + 48 * 3_600_000 },
    });

    expect(scheduledPatrols.filter((item) => item.date === date)).toHaveLength(expectedCount);
  });

  test.each([
    [[7], ['00:00']],
    [[1], ['23:00']],
  ])('of a night window on the weekdays %j are %j on a Monday', (weekdays, expectedTimes) => {
    const schedules = [{ weekdays, startTime: '23:00', endTime: '01:00' }];

    expect(listTimes({ schedules })).toEqual(expectedTimes);
  });

  test('include validFrom and exclude validTo', () => {
    const validity = { validFrom: getTimestamp('10:30'), validTo: getTimestamp('11:30') };

    expect(listTimes({ schedules: [{ intervalMin: 30, ...validity }] })).toEqual([
      '10:30',
      '11:00',
    ]);
  });

  test("that two of a route's schedules share are listed once", () => {
    const schedules = [{}, { startTime: '11:00', endTime: '13:00' }];

    expect(listTimes({ schedules })).toEqual(['10:00', '11:00', '12:00']);
  });
});

describe('the statuses for 10:00 and 11:00', () => {
  test.each([
    ['09:59:59', ['upcoming', 'upcoming']],
    ['10:00', ['due', 'upcoming']],
    ['10:49:59', ['due', 'upcoming']],
    ['10:50', ['missed', 'upcoming']],
    ['11:59:59', ['missed', 'due']],
    ['12:00', ['missed', 'missed']],
  ])('without a patrol at %s are %j', (time, expectedStatuses) => {
    expect(listStatuses({ time })).toEqual(expectedStatuses);
  });

  test.each([
    ['09:49:59', ['missed', 'missed']],
    ['09:50', ['completed_on_time', 'missed']],
    ['10:15', ['completed_on_time', 'missed']],
    ['10:15:01', ['completed_late', 'missed']],
    ['10:50', ['missed', 'completed_on_time']],
    ['11:59:59', ['missed', 'completed_late']],
    ['12:00', ['missed', 'missed']],
  ])('with a patrol from %s are %j', (time, expectedStatuses) => {
    expect(listStatuses({ patrols: [buildPatrol(time)] })).toEqual(expectedStatuses);
  });

  test("ignore another route's patrol", () => {
    const patrols = [buildPatrol('10:00', 'completed_on_time', 'lobby')];

    expect(listStatuses({ patrols })).toEqual(['missed', 'missed']);
  });
});

test.each([
  ['completed_on_time', 'completed_late'],
  ['completed_late', 'in_progress'],
  ['in_progress', 'incomplete'],
])('a patrol that is %s is better than one that is %s', (betterOutcome, worseOutcome) => {
  const patrols = [buildPatrol('10:00', worseOutcome), buildPatrol('10:05', betterOutcome)];

  expect(listScheduledPatrols({ patrols })[0]).toMatchObject({
    status: betterOutcome,
    patrolSessionId: '10:05',
  });
});

test('a patrol before its deadline is better than an overdue one', () => {
  const patrols = [buildPatrol('10:00', 'in_progress'), buildPatrol('10:35', 'in_progress')];

  expect(listScheduledPatrols({ patrols, time: '10:40' })[0].patrolSessionId).toBe('10:35');
});

test.each([
  [[], '10:15', 'due'],
  [[], '10:15:01', 'overdue'],
  [[], '10:50', 'missed'],
  [['in_progress'], '10:30', 'in_progress'],
  [['in_progress'], '10:30:01', 'overdue'],
  [['incomplete'], '10:30:01', 'incomplete'],
])('the display status with the patrols %j at %s is %s', (outcomes, time, expectedStatus) => {
  const patrols = outcomes.map((outcome) => buildPatrol('10:00', outcome));
  const [scheduledPatrol] = listScheduledPatrols({ patrols, time });

  expect(getDisplayStatus(scheduledPatrol, getTimestamp(time))).toBe(expectedStatus);
});

test('a patrol for a due time after the range does not count inside it', () => {
  const range = { endAt: getTimestamp('10:01') };

  expect(listStatuses({ patrols: [buildPatrol('10:55')], range })).toEqual(['missed']);
});

describe('a patrol from before a change of the schedule', () => {
  const changedAt = getTimestamp('10:57');
  const patrols = [buildPatrol('10:55')];

  test('does not move to the previous due time after a delete', () => {
    expect(listStatuses({ schedules: [{ validTo: changedAt }], patrols })).toEqual(['missed']);
  });

  test('counts for a due time that the edit keeps', () => {
    const schedules = [{ validTo: changedAt }, { validFrom: changedAt, graceMin: 5 }];

    expect(listStatuses({ schedules, patrols })).toEqual(['missed', 'completed_on_time']);
  });

  test('does not move to a due time that the edit adds', () => {
    const editedAt = getTimestamp('10:14');
    const schedules = [{ validTo: editedAt }, { validFrom: editedAt, intervalMin: 20 }];

    const statuses = listStatuses({ schedules, patrols: [buildPatrol('10:12')] });

    expect(statuses.slice(0, 2)).toEqual(['completed_on_time', 'missed']);
  });
});
