import { canTransitionVisit, VISIT_STATUSES } from '@gatebook/domain/visits';

test.each([
  ['expected', ['on_site', 'cancelled']],
  ['on_site', ['completed']],
  ['completed', []],
  ['cancelled', []],
])('a visit that is %s can become %j', (status, expectedStatuses) => {
  const nextStatuses = VISIT_STATUSES.filter((nextStatus) =>
    canTransitionVisit({ status }, nextStatus)
  );

  expect(nextStatuses).toEqual(expectedStatuses);
});
