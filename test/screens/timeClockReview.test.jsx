import { screen } from '@testing-library/react-native';
import { DateTime } from 'luxon';

import { buildPosition, buildTimeEntry } from '../../dev/sampleData/timeEntryBuilders';
import { TEST_SITE } from '../../dev/testLogins';
import {
  createFakeSite,
  fillFields,
  openMenuEntry,
  pressButton,
  pressDialogButton,
  pressLabel,
  renderSignedIn,
} from '../support/renderApp';
import { listStoredEntries } from '../support/timeClockSteps';

const TIMEZONE = 'Asia/Kuala_Lumpur';
const FIRST_DAY_START = DateTime.now().setZone(TIMEZONE).minus({ days: 3 }).startOf('day');

/** @param {number} hour Counted from the start of a day within the default date range. */
function postEntry({ site, guard }, kind, hour, fields) {
  const at = FIRST_DAY_START.plus({ hours: hour }).toUTC().toISO();
  return guard.post('/time-entries', buildTimeEntry(site, kind, { at, ...fields }));
}

async function createSiteWithNightShift() {
  const fakeSite = await createFakeSite({ timezone: TIMEZONE });
  await postEntry(fakeSite, 'in', 22);
  await postEntry(fakeSite, 'out', 30);
  return fakeSite;
}

async function openOwnShifts({ server, guard }) {
  await renderSignedIn(server, guard);
  await openMenuEntry('Your shifts');
}

async function openReview({ server, supervisor }) {
  await renderSignedIn(server, supervisor);
  await openMenuEntry('Time clock');
}

/** Opens, as the supervisor, a clock-in at 07:00 that has no clock-out. */
async function openClockInDetail(fields) {
  const fakeSite = await createFakeSite({ timezone: TIMEZONE });
  await postEntry(fakeSite, 'in', 7, fields);
  await openReview(fakeSite);
  await pressLabel(/^Amir Rahman, Clock in/);
  return fakeSite;
}

describe('a guard', () => {
  test('sees a night shift as one shift', async () => {
    await openOwnShifts(await createSiteWithNightShift());

    expect(await screen.findByLabelText(/22:00 – .*, 06:00, Completed, 8 h$/)).toBeOnTheScreen();
  });

  test('gets no hours for a shift whose clock-out is missing', async () => {
    const fakeSite = await createSiteWithNightShift();
    await postEntry(fakeSite, 'in', 7);

    await openOwnShifts(fakeSite);

    await screen.findByText('Missing clock-out');
    expect(screen.getByText('8 h worked')).toBeOnTheScreen();
  });

  test('cannot change their own entry', async () => {
    await openOwnShifts(await createSiteWithNightShift());

    await pressLabel(/Completed, 8 h$/);

    await screen.findByText('See the clock-out');
    expect(screen.queryByText(/^(Correct time|Delete entry)$/)).toBeNull();
  });
});

describe('a supervisor', () => {
  test('filters to flagged entries', async () => {
    const fakeSite = await createFakeSite({ timezone: TIMEZONE });
    const { site, guard, admin } = fakeSite;
    await admin.post('/time-entries', buildTimeEntry(site, 'in'));
    const flaggedFields = { ...buildPosition(site, 3000), overrideReason: 'Escort' };
    await guard.post('/time-entries', buildTimeEntry(site, 'in', flaggedFields));
    await openReview(fakeSite);
    await screen.findByText('Sara Okoye');

    await pressLabel('Flagged');

    expect(await screen.findByLabelText(/^Amir Rahman, .*Outside zone/)).toBeOnTheScreen();
    expect(screen.queryByText('Sara Okoye')).toBeNull();
  });

  test('sees the distance, flag and reason of an entry', async () => {
    await openClockInDetail({ ...buildPosition(TEST_SITE, 3000), overrideReason: 'Escort' });

    expect(await screen.findByText('3000 m')).toBeOnTheScreen();
    expect(screen.getByText('Outside zone')).toBeOnTheScreen();
    expect(screen.getByText('Escort')).toBeOnTheScreen();
  });

  test('sees "Photo pending" until the selfie arrives', async () => {
    await openClockInDetail();

    await screen.findByText('Time entry');
    expect(screen.getByText('Photo pending')).toBeOnTheScreen();
  });

  test("opens a person's shifts from their hours", async () => {
    await openReview(await createSiteWithNightShift());
    await pressLabel('Hours');

    await pressLabel('Amir Rahman, 1 shift, 8 h');

    expect(await screen.findByText('8 h worked')).toBeOnTheScreen();
  });

  test("corrects a time in the site's timezone", async () => {
    const { server } = await openClockInDetail();
    await pressButton('Correct time');
    await fillFields({ 'Clock-in time': '630', Reason: 'Flat battery' });

    await pressButton('Save correction');

    await screen.findByText('Corrected');
    expect(listStoredEntries(server)[0].at).toMatch(/T22:30:00.000Z$/);
  });

  test('closes a forgotten shift', async () => {
    await openClockInDetail();
    await pressButton('Close shift');
    await fillFields({ 'Clock-out time': '3:30pm', Reason: 'Forgot to clock out' });

    await pressButton('Add clock-out');

    expect(await screen.findByText('8 h 30 min')).toBeOnTheScreen();
  });

  test('must enter the time and the reason to close a shift', async () => {
    await openClockInDetail();
    await pressButton('Close shift');

    await pressButton('Add clock-out');

    expect(await screen.findByText('Enter a time, such as 09:30')).toBeOnTheScreen();
    expect(screen.getByText('Enter the reason')).toBeOnTheScreen();
  });
});

describe('deleting an entry', () => {
  async function submitDeletion(reason) {
    await pressButton('Delete entry');
    await fillFields({ Reason: reason });
    await pressDialogButton('Delete this entry?', 'Delete');
  }

  test('removes it from the list', async () => {
    await openClockInDetail();

    await submitDeletion('Duplicate');

    expect(await screen.findByText('Nobody clocked in or out')).toBeOnTheScreen();
  });

  test('needs a reason', async () => {
    await openClockInDetail();

    await submitDeletion(' ');

    expect(await screen.findByText('Enter the reason')).toBeOnTheScreen();
  });

  test('offline says that it needs a connection, and keeps the reason', async () => {
    const { server } = await openClockInDetail();
    server.switches.isOffline = true;

    await submitDeletion('Duplicate');

    await screen.findByText(/^This needs a connection/);
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Duplicate');
  });
});
