import { canTransitionVisit, VISIT_STATUSES } from '@gatebook/domain/visits';

test.each([
  ['expected', ['on_site', 'cancelled']],
  ['on_site', ['completed']],
  ['completed', []],
  ['cancelled', []],
])('the status %s can transition to %j', (status, expectedStatuses) => {
  const nextStatuses = VISIT_STATUSES.filter((nextStatus) =>
    canTransitionVisit({ status }, nextStatus)
  );

  expect(nextStatuses).toEqual(expectedStatuses);
});
