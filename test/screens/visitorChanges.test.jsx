import { screen, waitFor } from '@testing-library/react-native';

import { buildBooking, buildWalkIn } from '../../dev/sampleData/visitBuilders';
import {
  createTestSite,
  fillFields,
  openMenuEntry,
  pressButton,
  pressDialogButton,
  pressLabel,
  renderSignedIn,
  restoreConnection,
} from '../support/renderApp';
import { listServerVisits } from '../support/visitActionSteps';
import { searchVisits } from '../support/visitSteps';

const QUESTION = 'Is Sandra Weiss the same person?';

let server, site, guard, supervisor, visitor;
beforeEach(async () => {
  ({ server, site, guard, supervisor } = await createTestSite());
  const { id } = await guard.post('/visits', buildWalkIn(site, 'Peter Novak'));
  ({ visitor } = await guard.post(`/visits/${id}/check-out`));
});

async function listVisitVisitors() {
  return (await listServerVisits(guard)).map((visit) => visit.visitor);
}

describe('a new name in Edit visit', () => {
  async function submitNewName(buildVisit) {
    await guard.post('/visits', buildVisit(site, 'Peter Novak', { visitor }));
    const services = await renderSignedIn(server, guard);
    await searchVisits('novak');
    await pressLabel(/^Peter Novak.*(Expected|On site)/);
    await pressButton('Edit visit');
    await fillFields({ Name: 'Sandra Weiss' });
    await pressButton('Save visit');
    return services;
  }

  test('as a correction renames the visitor', async () => {
    await submitNewName(buildBooking);

    await pressDialogButton(QUESTION, 'Correct the name');

    await screen.findByText('Visit saved');
    expect(await guard.get(`/visitors/${visitor.id}`)).toMatchObject({ fullName: 'Sandra Weiss' });
  });

  test('as a different person changes only that visit, also offline', async () => {
    const services = await submitNewName(buildBooking);
    server.switches.isOffline = true;

    await pressDialogButton(QUESTION, 'A different person');
    await screen.findByText('Visit saved · waiting to send');
    restoreConnection(server, services);

    await waitFor(async () =>
      expect(await listVisitVisitors()).toMatchObject([
        { fullName: 'Sandra Weiss', phone: null },
        visitor,
      ])
    );
  });

  test("as a walk-in's different person requires their own contact", async () => {
    await submitNewName(buildWalkIn);
    await pressDialogButton(QUESTION, 'A different person');
    await screen.findByText('Enter a phone number or an email');

    await fillFields({ Phone: '555 0177' });
    await pressButton('Save visit');

    await screen.findByText('Visit saved');
    expect(await listVisitVisitors()).toMatchObject([
      { fullName: 'Sandra Weiss', phone: '555 0177' },
      visitor,
    ]);
  });
});

test('a supervisor merges a duplicate visitor', async () => {
  const duplicate = { fullName: 'Pete Novak', phone: '555 0177' };
  await guard.post('/visits', buildBooking(site, 'Pete Novak', { visitor: duplicate }));
  await renderSignedIn(server, supervisor);
  await openMenuEntry('Visitors');
  await pressLabel(/^Peter Novak/);
  await pressButton('Merge a duplicate');
  await pressLabel(/^Pete Novak/);

  await pressDialogButton('Merge into Peter Novak?', 'Merge');

  expect(await screen.findByLabelText(/^Peter Novak.*Expected/)).toBeOnTheScreen();
});
