import { act, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createDepotSite } from '../../dev/localServer/apiSession';
import { buildBooking, buildWalkIn } from '../../dev/sampleData/visitBuilders';
import { failWrites } from '../support/conflictSteps';
import { createResponseDelay } from '../support/faultProxy';
import {
  createTestSite,
  fillFields,
  openMenuEntry,
  openSetting,
  pressButton,
  pressDialogButton,
  pressLabel,
  renderSignedIn,
} from '../support/renderApp';

const TABLET_WIDTH = 1180;
const NARROW_WIDTH = 744;
const DISCARD_TITLE = 'Discard what you entered?';
const EMPTY_PANE_HINT = 'Choose a host to change their details.';

function setWindowWidth(width) {
  const size = { width, height: 820, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: size, screen: size }));
}

let admin, server, site;
beforeEach(async () => {
  setWindowWidth(TABLET_WIDTH);
  ({ admin, server, site } = await createTestSite());
});

describe('a form in the detail pane', () => {
  beforeEach(async () => {
    await admin.post('/hosts', { siteId: site.id, fullName: 'Lena Fischer' });
    await admin.post('/hosts', { siteId: site.id, fullName: 'Omar Haddad' });
    await renderSignedIn(server, admin);
    await openSetting('Hosts');
    await pressLabel(/^Lena Fischer/);
    await fillFields({ Destination: 'Level 9' });
  });

  test('marks only its row as selected', () => {
    expect(screen.getByLabelText(/^Lena Fischer/)).toBeSelected();
    expect(screen.getByLabelText(/^Omar Haddad/)).not.toBeSelected();
  });

  test('closes after a save, which updates the list', async () => {
    await pressButton('Save host');

    expect(await screen.findByText(EMPTY_PANE_HINT)).toBeOnTheScreen();
    expect(await screen.findByLabelText(/^Lena Fischer.*Level 9/)).not.toBeSelected();
  });

  test("is replaced by another row's form after a confirmation", async () => {
    await pressLabel(/^Omar Haddad/);
    await pressDialogButton(DISCARD_TITLE, 'Discard');

    expect(await screen.findByDisplayValue('Omar Haddad')).toBeOnTheScreen();
    expect(screen.queryByDisplayValue('Level 9')).toBeNull();
  });

  test("closes with the list after a confirmation of the list's Back", async () => {
    await pressButton('Back');
    await pressDialogButton(DISCARD_TITLE, 'Discard');

    expect(await screen.findByText('Administration')).toBeOnTheScreen();
  });

  test('covers the list and keeps its input when the window becomes narrow', () => {
    setWindowWidth(NARROW_WIDTH);

    expect(screen.getByDisplayValue('Level 9')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Omar Haddad/)).toBeNull();
  });
});

describe("the Visits tab's pane", () => {
  beforeEach(async () => {
    await admin.post('/visits', buildWalkIn(site, 'Jonas Berg'));
    await admin.post('/visits', buildWalkIn(site, 'Grace Okafor'));
    await renderSignedIn(server, admin);
    await pressLabel('Visits');
    await pressLabel(/^Jonas Berg, /);
    await screen.findByText('Check out');
  });

  test('replaces its visit when another row is pressed', async () => {
    await pressLabel(/^Grace Okafor, /);
    await pressButton('Close details');

    expect(await screen.findByText('Choose a visit to see its details.')).toBeOnTheScreen();
  });

  test('closes when another tab is pressed', async () => {
    await pressLabel('More');

    expect(await screen.findByText('Guard duty')).toBeOnTheScreen();
    expect(screen.queryByText('Check out')).toBeNull();
  });
});

describe("the bookings' pane", () => {
  beforeEach(async () => {
    await admin.post('/visits', buildBooking(site, 'Kofi Mensah'));
    await renderSignedIn(server, admin);
    await pressButton('Check in');
    await screen.findByText('All dates');
    await pressLabel(/^Kofi Mensah/);
    await screen.findByLabelText('Booking details');
  });

  test('closes after the check-in', async () => {
    await pressButton('Check in');

    await screen.findByText('Kofi Mensah checked in');
    expect(await screen.findByText('Choose a booking to check it in.')).toBeOnTheScreen();
  });

  test("keeps the row selected while it shows the booking's details", async () => {
    await pressButton('Booking details');

    await screen.findByText('Share pass');
    expect(screen.getByLabelText(/^Kofi Mensah/)).toBeSelected();
  });
});

test("a deletion's late response leaves the next record open in the pane", async () => {
  await admin.post('/visitors', { siteId: site.id, fullName: 'Jonas Berg' });
  await admin.post('/visitors', { siteId: site.id, fullName: 'Grace Okafor' });
  await renderSignedIn(server, admin);
  await openMenuEntry('Visitors');
  await pressLabel(/^Jonas Berg/);
  const delay = createResponseDelay();
  failWrites(server, delay.fault);
  await pressLabel('Delete visitor');
  await pressDialogButton('Delete this visitor?', 'Delete');
  await pressLabel(/^Grace Okafor/);

  delay.releaseResponses();
  await screen.findByText('Visitor deleted');

  expect(screen.getByLabelText(/^Grace Okafor/)).toBeSelected();
});

describe('a user with two sites', () => {
  let depot;
  const createOverdueVisit = (visitSite, fullName) =>
    admin.post(
      '/visits',
      buildWalkIn(visitSite, fullName, { checkInAt: '2026-03-02T14:00:00.000Z' })
    );

  beforeEach(async () => {
    depot = await createDepotSite(admin);
    await createOverdueVisit(depot, 'Jonas Berg');
    await createOverdueVisit(site, 'Grace Okafor');
    await renderSignedIn(server, admin);
  });

  test("sees each review item in the pane with that item's site", async () => {
    await openMenuEntry('Review list');
    await pressLabel(/^Jonas Berg/);
    await screen.findByText('Check out');
    await pressLabel(/^Grace Okafor/);

    // The row's badge and the pane's caption.
    await waitFor(() => expect(screen.getAllByText(site.name)).toHaveLength(2));
    expect(screen.getAllByText(depot.name)).toHaveLength(1);
  });

  test('sees the pane close when its item is marked reviewed', async () => {
    await openMenuEntry('Review list');
    await pressLabel(/^Jonas Berg/);
    await screen.findByText('Check out');
    await pressLabel('Mark reviewed: Jonas Berg');
    await pressDialogButton('Mark as reviewed?', 'Mark reviewed');

    expect(await screen.findByText(/^Choose an item to check/)).toBeOnTheScreen();
  });

  test('sees the pane close when "Mark all reviewed" includes its item', async () => {
    await openMenuEntry('Review list');
    await pressLabel(/^Reason: /);
    await pressLabel('On site over 12 h (2)');
    await pressLabel(/^Jonas Berg/);
    await screen.findByText('Check out');
    await pressButton('Mark all reviewed');
    await pressDialogButton('Mark 2 items as reviewed?', 'Mark reviewed');

    expect(await screen.findByText(/^Choose an item to check/)).toBeOnTheScreen();
  });

  test('sees the list reload while the pane has the focus', async () => {
    await openMenuEntry('Review list');
    await pressLabel(/^Jonas Berg/);
    await screen.findByText('Check out');
    await createOverdueVisit(depot, 'Petra Lindqvist');
    await pressLabel(/^Grace Okafor/);

    expect(await screen.findByLabelText(/^Petra Lindqvist/)).toBeOnTheScreen();
  });

  test("sees the selected site's name on a screen that acts on it", async () => {
    await openMenuEntry('Incidents');

    expect(await screen.findByText(site.name)).toBeOnTheScreen();
  });
});
