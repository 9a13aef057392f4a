import { screen } from '@testing-library/react-native';

import { createRouteWithCheckpoints, recordPatrol } from '../../dev/sampleData/patrolBuilders';
import { formatTime } from '../../utils/dates';
import {
  createTestSite,
  fillFields,
  openMenuEntry,
  pressButton,
  pressDialogButton,
  pressLabel,
  renderSignedIn,
} from '../support/renderApp';

let fixture;
let route;
beforeEach(async () => {
  fixture = await createTestSite();
  route = await createRouteWithCheckpoints(fixture);
});

async function openHistory(user) {
  await renderSignedIn(fixture.server, user);
  await openMenuEntry('Patrol history');
}

/** Records a patrol of the guard, opens it as the supervisor, and returns it. */
async function openGuardPatrol(times) {
  // Past the route's maximum but within the grace, so that no alert covers the screen.
  const session = await recordPatrol(fixture.guard, route, { startedMinutesAgo: 35, ...times });
  await openHistory(fixture.supervisor);
  await pressLabel(/^Night perimeter, Amir Rahman/);
  return session;
}

async function confirmWithReason(dialogTitle, buttonName) {
  await fillFields({ Reason: 'Confirmed on CCTV' });
  await pressDialogButton(dialogTitle, buttonName);
}

test.each([
  ['guard', 1],
  ['supervisor', 2],
])(
  "of a guard's and a supervisor's patrol, the list of the %s has %i",
  async (role, expectedCount) => {
    await recordPatrol(fixture.guard, route, { startedMinutesAgo: 60, endMinute: 5 });
    await recordPatrol(fixture.supervisor, route, { startedMinutesAgo: 50, endMinute: 5 });

    await openHistory(fixture[role]);

    expect(await screen.findAllByText('Incomplete')).toHaveLength(expectedCount);
  }
);

test('the history omits a patrol from before the last 7 days', async () => {
  await recordPatrol(fixture.guard, route, { startedMinutesAgo: 8 * 1440, endMinute: 5 });

  await openHistory(fixture.guard);

  expect(await screen.findByText('No patrols')).toBeOnTheScreen();
});

test('a guard has no controls on an ended patrol', async () => {
  await recordPatrol(fixture.guard, route, { startedMinutesAgo: 60, endMinute: 5 });
  await openHistory(fixture.guard);

  await pressLabel(/^Night perimeter/);

  expect(await screen.findAllByText('Missed')).toHaveLength(3);
  expect(screen.queryByRole('button', { name: /Main gate|Delete patrol/ })).toBeNull();
});

test('a supervisor ends an overdue patrol', async () => {
  await openGuardPatrol();
  await screen.findByText('Overdue');

  await pressButton('End patrol');
  await confirmWithReason('End this patrol?', 'End patrol');

  expect(await screen.findByText('Incomplete')).toBeOnTheScreen();
});

test('a supervisor adds a missing scan', async () => {
  const { startedAt } = await openGuardPatrol({ scanMinutes: [5, 10], endMinute: 20 });

  await pressLabel(/^Roof door, Missed/);
  await fillFields({ Time: formatTime(startedAt, fixture.site.timezone), Reason: 'Label torn' });
  await pressButton('Add scan');

  expect(await screen.findByLabelText(/^Roof door, Added/)).toBeOnTheScreen();
});

test('a supervisor removes a scan', async () => {
  await openGuardPatrol({ scanMinutes: [5, 10, 15], endMinute: 20 });

  await pressLabel(/^Roof door, Scanned/);
  await confirmWithReason('Remove this scan?', 'Remove scan');

  expect(await screen.findByLabelText(/^Roof door, Missed/)).toBeOnTheScreen();
});

test('a supervisor deletes a patrol', async () => {
  await openGuardPatrol({ endMinute: 20 });

  await pressButton('Delete patrol');
  await confirmWithReason('Delete this patrol?', 'Delete');

  expect(await screen.findByText('No patrols')).toBeOnTheScreen();
});

test('a patrol that has ended since it was shown is not deleted', async () => {
  const { id } = await openGuardPatrol();
  await pressButton('Delete patrol');
  await fixture.guard.post(`/patrol-sessions/${id}/end`);

  await confirmWithReason('Delete this patrol?', 'Delete');

  expect(
    await screen.findByText(
      'Not deleted: this patrol has ended incomplete (recorded by Amir Rahman)'
    )
  ).toBeOnTheScreen();
});
