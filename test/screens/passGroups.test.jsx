import { screen, waitFor } from '@testing-library/react-native';

import { listSiteItems } from '../../dev/localServer/apiSession';
import { getSiteDate } from '../../dev/sampleData/dailyReports';
import { buildPassEntry, buildRecurringPass } from '../../dev/sampleData/recurringPasses';
import { addMinutesToNow } from '../../dev/sampleData/time';
import { buildBooking, buildCarParkingRule, SAMPLE_CAR } from '../../dev/sampleData/visitBuilders';
import { buildWatchlistEntry } from '../../dev/sampleData/watchlist';
import { combineDateAndTime } from '../../utils/dates';
import {
  createTestSite,
  fillFields,
  openMenuEntry,
  pressButton,
  pressDialogButton,
  pressLabel,
  renderSignedIn,
} from '../support/renderApp';
import { createScannerServices } from '../support/scannerServices';

let server, site, guard, supervisor;
beforeEach(async () => {
  ({ server, site, guard, supervisor } = await createTestSite());
});

function createMember(fullName, fields) {
  const body = buildRecurringPass(site, fullName, { groupName: 'Painters', ...fields });
  return guard.post('/recurring-passes', body);
}

async function createOnSiteMember(fullName, fields) {
  const pass = await createMember(fullName, fields);
  await guard.post('/visits', buildPassEntry(pass, { checkInAt: addMinutesToNow(-130) }));
}

/** Waits until the records at `path` have `expectedValues` of `field`, by visitor name. */
function expectValuesByName(path, field, expectedValues) {
  return waitFor(async () => {
    const records = await listSiteItems(guard, path);
    const entries = records.map((record) => [record.visitor.fullName, record[field]]);
    expect(Object.fromEntries(entries)).toEqual(expectedValues);
  });
}

test('Home has one row for a group, whatever the case of its name', async () => {
  await createOnSiteMember('Ana Costa');
  await createMember('Chen Wei', { groupName: 'PAINTERS' });
  await createMember('Dmytro Koval', { lastDate: getSiteDate(site, -1) });

  await renderSignedIn(server, guard);

  expect(await screen.findByText('Host: Omar Haddad · 1 of 2 in')).toBeOnTheScreen();
});

test('Home orders groups and bookings by time', async () => {
  await createMember('Ana Costa', { arrivalTime: '22:30' });
  await createMember('Chen Wei', { groupName: 'Roofers', arrivalTime: '07:00' });
  const scheduledAt = combineDateAndTime(getSiteDate(site), '14:00', site.timezone);
  await guard.post('/visits', buildBooking(site, 'Kofi Mensah', { scheduledAt }));

  await renderSignedIn(server, guard);

  const rows = await screen.findAllByLabelText(/, (Group|Expected), /);
  expect(rows[0]).toHaveTextContent(/^Roofers.*07:00$/);
  expect(rows[1]).toHaveTextContent(/^Kofi Mensah.*14:00$/);
  expect(rows[2]).toHaveTextContent(/^Painters.*22:30$/);
});

test("Home omits an expired group whose member is on site on another group's pass", async () => {
  const { visitorId } = await createMember('Ana Costa', { lastDate: getSiteDate(site, -1) });
  await createOnSiteMember(null, { groupName: 'Roofers', visitor: undefined, visitorId });

  await renderSignedIn(server, guard);

  await screen.findByText('Roofers');
  expect(screen.queryByText('Painters')).toBeNull();
});

describe('a new pass with other names', () => {
  async function saveGroup(otherNames) {
    await renderSignedIn(server, supervisor);
    await openMenuEntry('Multi-day passes');
    await pressButton('New pass');
    await pressButton('Add a vehicle');
    await fillFields({
      Name: 'Ana Costa',
      Company: 'Apex Lifts',
      Host: 'Omar Haddad',
      Purpose: 'Painting',
      Destination: 'Roof',
      Plate: 'WXY 4821',
      'Arrival time': '10.30 pm',
      Group: 'Painters',
      'Others in the group': otherNames,
    });
    await pressLabel('Sunday');
    await pressButton('Save pass');
  }

  test('creates the same pass for each, without the vehicle', async () => {
    await saveGroup('Chen Wei\nDmytro Koval');

    await screen.findByText('Print 3 passes');
    await expectValuesByName('/recurring-passes', 'vehicle', {
      'Ana Costa': expect.objectContaining({ plate: 'WXY 4821' }),
      'Chen Wei': null,
      'Dmytro Koval': null,
    });
    expect(await listSiteItems(guard, '/recurring-passes')).toMatchObject(
      Array(3).fill({
        visitor: { company: 'Apex Lifts' },
        groupName: 'Painters',
        destination: 'Roof',
        weekdays: [1, 2, 3, 4, 5, 6],
        arrivalTime: '22:30',
      })
    );
  });

  test('saves nothing when one of them is already a member', async () => {
    await createMember('Dmytro Koval');

    await saveGroup('Chen Wei\nDmytro Koval');

    await screen.findByText('Dmytro Koval is already in this group');
    expect(await listSiteItems(guard, '/recurring-passes')).toHaveLength(1);
  });
});

describe('the checklist', () => {
  async function openChecklist() {
    await renderSignedIn(server, guard);
    await pressLabel(/^Painters, /);
  }

  test('checks in only the selected holders of a valid pass', async () => {
    await createMember('Ana Costa');
    await createMember('Chen Wei');
    await createMember('Dmytro Koval', { lastDate: getSiteDate(site, -1) });
    await openChecklist();

    await pressButton('Tick all 2');
    await pressLabel('Chen Wei');
    await pressButton('Check in 1 person');

    await expectValuesByName('/visits', 'status', { 'Ana Costa': 'on_site' });
  });

  test('records a decision for each watchlist match', async () => {
    await createMember('Ana Costa');
    for (const fullName of ['Chen Wei', 'Dmytro Koval']) {
      await createMember(fullName);
      await supervisor.post('/watchlist-entries', buildWatchlistEntry(site, { fullName }));
    }
    await openChecklist();
    await pressButton('Tick all 3');
    await pressButton('Check in 3 people');

    for (const fullName of ['Chen Wei', 'Dmytro Koval']) {
      await screen.findByText(new RegExp(`before you let ${fullName} in`));
      await pressDialogButton('Watchlist match', 'Turn away');
    }

    expect(await screen.findByText(/^1 person checked in · 2 not let in/)).toBeOnTheScreen();
    await expectValuesByName('/visits', 'status', { 'Ana Costa': 'on_site' });
    await waitFor(async () =>
      expect(await listSiteItems(supervisor, '/watchlist-matches')).toHaveLength(2)
    );
  });

  test('checks out a holder whose pass expired during the stay', async () => {
    const dates = { firstDate: getSiteDate(site, -3), lastDate: getSiteDate(site, -1) };
    const pass = await createMember('Ana Costa', dates);
    await guard.post('/visits', buildPassEntry(pass, { checkInAt: addMinutesToNow(-25 * 60) }));
    await openChecklist();

    await pressButton('Tick all 1');
    await pressButton('Check out 1 person');
    await pressDialogButton('Check out 1 person?', 'Check out');

    await expectValuesByName('/visits', 'status', { 'Ana Costa': 'completed' });
  });

  test("shows a member's fee before their check-out", async () => {
    await supervisor.post('/parking-rules', buildCarParkingRule(site));
    await createOnSiteMember('Ana Costa', { vehicle: SAMPLE_CAR });
    await createOnSiteMember('Chen Wei');
    await openChecklist();
    await pressButton('Tick all 2');
    await pressButton('Check out 2 people');
    await pressDialogButton('Check out 2 people?', 'Check out');
    await screen.findByText(/^Parking fee: MYR 60.00/);

    await pressDialogButton('Check out Ana Costa?', 'Check out');

    await expectValuesByName('/visits', 'parkingFeeMinor', { 'Ana Costa': 6000, 'Chen Wei': 0 });
  });

  test("disables the confirmation of a member's fee during the input delay", async () => {
    await supervisor.post('/parking-rules', buildCarParkingRule(site));
    await createOnSiteMember('Ana Costa', { vehicle: SAMPLE_CAR });
    await openChecklist();
    await pressButton('Tick all 1');
    await pressButton('Check out 1 person');

    await pressDialogButton('Check out 1 person?', 'Check out');

    expect(
      await screen.findByRole('button', { name: 'Check out', disabled: true })
    ).toBeOnTheScreen();
  });

  test("records a member's payment where guards collect fees", async () => {
    await supervisor.patch(`/sites/${site.id}`, { guardsCollectFees: true });
    await supervisor.post('/parking-rules', buildCarParkingRule(site));
    await createOnSiteMember('Ana Costa', { vehicle: SAMPLE_CAR });
    await createOnSiteMember('Chen Wei');
    await openChecklist();
    await pressButton('Tick all 2');
    await pressButton('Check out 2 people');
    await pressDialogButton('Check out 2 people?', 'Check out');

    await pressDialogButton('Check out Ana Costa?', 'Cash');

    await expectValuesByName('/visits', 'parkingFeeMinor', { 'Ana Costa': 6000, 'Chen Wei': 0 });
    expect(await listSiteItems(guard, '/fee-collections')).toMatchObject([{ amountMinor: 6000 }]);
  });
});

describe("a group's commands", () => {
  let expiredPass, services;
  beforeEach(async () => {
    await createMember('Ana Costa', { lastDate: '2099-03-10' });
    await createMember('Chen Wei', { lastDate: '2099-03-09', destination: 'Roof' });
    expiredPass = await createMember('Dmytro Koval', { lastDate: getSiteDate(site, -1) });
    services = await renderSignedIn(server, guard, createScannerServices());
    await openMenuEntry('Multi-day passes');
    await pressLabel(/^Painters, /);
  });

  test('Print has a page for each current pass', async () => {
    await pressButton('Print 2 passes');

    await waitFor(() => expect(services.printing.printHtml).toHaveBeenCalledTimes(1));
    const [{ html }] = services.printing.printHtml.mock.calls[0];
    expect(html.match(/Ana Costa|Chen Wei|Dmytro Koval|<svg/g)).toEqual([
      'Ana Costa',
      '<svg',
      'Chen Wei',
      '<svg',
    ]);
  });

  test('Extend leaves a pass that expired earlier', async () => {
    await pressButton('Extend 2 passes');
    await pressLabel(/^\w+ 20 Mar$/);

    await pressButton(/^Extend to /);

    await expectValuesByName('/recurring-passes', 'lastDate', {
      'Ana Costa': '2099-03-20',
      'Chen Wei': '2099-03-20',
      'Dmytro Koval': expiredPass.lastDate,
    });
  });

  test('Edit saves only the changed fields', async () => {
    await pressButton('Edit 2 passes');
    await fillFields({ Purpose: 'Repairs' });

    await pressButton('Save group');

    await waitFor(async () =>
      expect(await listSiteItems(guard, '/recurring-passes')).toMatchObject([
        { purpose: 'Repairs', destination: 'Plant room' },
        { purpose: 'Repairs', destination: 'Roof', lastDate: '2099-03-09' },
        { purpose: 'Lift service' },
      ])
    );
  });

  test('Delete removes every pass', async () => {
    await pressButton('Delete group');

    await pressDialogButton('Delete this group?', 'Delete');

    await expectValuesByName('/recurring-passes', 'id', {});
  });
});
