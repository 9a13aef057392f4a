import {
  countPatrolResults,
  isContactOverdue,
  sortSiteStatuses,
} from '@gatebook/domain/siteStatuses';

const NOW = '2027-01-08T12:00:00.000Z';

function buildStatus(fields) {
  return {
    urgentAlert: null,
    presentCount: 2,
    requiredCount: 2,
    recentPatrolStatuses: [],
    reviewItemCount: 0,
    criticalItemCount: 0,
    lastContactAt: NOW,
    ...fields,
  };
}

test('sortSiteStatuses returns the worst site first', () => {
  const expectedStatuses = [
    { urgentAlert: { type: 'sos' } },
    { urgentAlert: { type: 'patrol_overdue' }, criticalItemCount: 3 },
    { criticalItemCount: 1 },
    { presentCount: 0, requiredCount: 1 },
    { presentCount: 3, requiredCount: 5 },
    { recentPatrolStatuses: ['missed'] },
    { lastContactAt: '2027-01-08T11:12:00.000Z' },
    { recentPatrolStatuses: ['completed_late'] },
    { reviewItemCount: 500 },
    {},
  ].map(buildStatus);

  expect(sortSiteStatuses([...expectedStatuses].reverse(), NOW)).toEqual(expectedStatuses);
});

test('countPatrolResults omits the scheduled patrols that have no result yet', () => {
  const recentPatrolStatuses = ['completed_on_time', 'incomplete', 'overdue', 'in_progress', 'due'];

  expect(countPatrolResults({ recentPatrolStatuses })).toEqual({
    onTimeCount: 1,
    lateCount: 0,
    failedCount: 2,
  });
});

test.each([
  [{ lastContactAt: '2027-01-08T11:30:00.000Z' }, false],
  [{ lastContactAt: '2027-01-08T11:29:00.000Z' }, true],
  [{ lastContactAt: null }, true],
  [{ lastContactAt: null, presentCount: 0, requiredCount: 0 }, false],
])('isContactOverdue for %j is %s', (fields, expected) => {
  expect(isContactOverdue(buildStatus(fields), NOW)).toBe(expected);
});
