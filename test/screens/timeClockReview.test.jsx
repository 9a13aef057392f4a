import { screen } from '@testing-library/react-native';
import { DateTime } from 'luxon';

import { buildPosition, buildTimeEntry } from '../../dev/sampleData/timeEntryBuilders';
import { TEST_SITE } from '../../dev/testLogins';
import {
  createTestSite,
  fillFields,
  openMenuEntry,
  pressButton,
  pressDialogButton,
  pressLabel,
  renderSignedIn,
} from '../support/renderApp';
import { listServerEntries } from '../support/timeClockSteps';

const TIMEZONE = 'Asia/Kuala_Lumpur';
const FIRST_DAY_START = DateTime.now().setZone(TIMEZONE).minus({ days: 3 }).startOf('day');

/** @param {number} hour Counted from the start of a day within the default date range. */
function postEntry({ site, guard }, kind, hour, fields) {
  const at = FIRST_DAY_START.plus({ hours: hour }).toUTC().toISO();
  return guard.post('/time-entries', buildTimeEntry(site, kind, { at, ...fields }));
}

async function createSiteWithNightShift() {
  const fixture = await createTestSite({ timezone: TIMEZONE });
  await postEntry(fixture, 'in', 22);
  await postEntry(fixture, 'out', 30);
  return fixture;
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
  const fixture = await createTestSite({ timezone: TIMEZONE });
  await postEntry(fixture, 'in', 7, fields);
  await openReview(fixture);
  await pressLabel(/^Amir Rahman, Clock in/);
  return fixture;
}

describe('the view of a guard', () => {
  test('lists a shift that spans midnight as one shift', async () => {
    await openOwnShifts(await createSiteWithNightShift());

    expect(await screen.findByLabelText(/22:00 – .*, 06:00, Completed, 8 h$/)).toBeOnTheScreen();
  });

  test('counts no hours for a shift whose clock-out is missing', async () => {
    const fixture = await createSiteWithNightShift();
    await postEntry(fixture, 'in', 7);

    await openOwnShifts(fixture);

    await screen.findByText('Missing clock-out');
    expect(screen.getByText('8 h worked')).toBeOnTheScreen();
  });

  test('has no controls that change an entry', async () => {
    await openOwnShifts(await createSiteWithNightShift());

    await pressLabel(/Completed, 8 h$/);

    await screen.findByText('See the clock-out');
    expect(screen.queryByText(/^(Correct time|Delete entry)$/)).toBeNull();
  });
});

describe('the view of a supervisor', () => {
  test('filters to flagged entries', async () => {
    const fixture = await createTestSite({ timezone: TIMEZONE });
    const { site, guard, admin } = fixture;
    await admin.post('/time-entries', buildTimeEntry(site, 'in'));
    const flaggedFields = { ...buildPosition(site, 3000), overrideReason: 'Escort' };
    await guard.post('/time-entries', buildTimeEntry(site, 'in', flaggedFields));
    await openReview(fixture);
    await screen.findByText('Sara Okoye');

    await pressLabel('Flagged');

    expect(await screen.findByLabelText(/^Amir Rahman, .*Outside zone/)).toBeOnTheScreen();
    expect(screen.queryByText('Sara Okoye')).toBeNull();
  });

  test('shows the distance, flag and reason of an entry', async () => {
    await openClockInDetail({ ...buildPosition(TEST_SITE, 3000), overrideReason: 'Escort' });

    expect(await screen.findByText('3000 m')).toBeOnTheScreen();
    expect(screen.getByText('Outside zone')).toBeOnTheScreen();
    expect(screen.getByText('Escort')).toBeOnTheScreen();
  });

  test('shows "Photo pending" until the selfie is uploaded', async () => {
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
    const { guard } = await openClockInDetail();
    await pressButton('Correct time');
    await fillFields({ 'Clock-in time': '630', Reason: 'Flat battery' });

    await pressButton('Save correction');

    await screen.findByText('Corrected');
    expect((await listServerEntries(guard))[0].at).toMatch(/T22:30:00.000Z$/);
  });

  test("shows a colleague's correction of the same time as a conflict", async () => {
    const { guard, admin } = await openClockInDetail();
    await pressButton('Correct time');
    await fillFields({ 'Clock-in time': '630', Reason: 'Flat battery' });
    const [{ id }] = await listServerEntries(guard);
    const at = FIRST_DAY_START.plus({ hours: 8 }).toISO();
    await admin.patch(`/time-entries/${id}`, { at, reason: 'Seen on CCTV' });

    await pressButton('Save correction');

    expect(await screen.findByLabelText(/^Sara Okoye's: .*08:00$/)).toBeChecked();
  });

  test('closes a shift that has no clock-out', async () => {
    await openClockInDetail();
    await pressButton('Close shift');
    await fillFields({ 'Clock-out time': '3:30pm', Reason: 'Forgot to clock out' });

    await pressButton('Add clock-out');

    expect(await screen.findByText('8 h 30 min')).toBeOnTheScreen();
  });

  test('closes a night shift on the next morning, and shows its hours', async () => {
    const fixture = await createTestSite({ timezone: TIMEZONE });
    await postEntry(fixture, 'in', 22);
    await openReview(fixture);
    await pressLabel(/^Amir Rahman, Clock in/);
    await pressButton('Close shift');
    await fillFields({ 'Clock-out time': '06:00', Reason: 'Forgot to clock out' });
    await screen.findByText('That is a shift of 8 h');

    await pressButton('Add clock-out');

    expect(await screen.findByText('8 h')).toBeOnTheScreen();
  });

  test('requires the time and the reason to close a shift', async () => {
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

  test('requires a reason', async () => {
    await openClockInDetail();

    await submitDeletion(' ');

    expect(await screen.findByText('Enter the reason')).toBeOnTheScreen();
  });

  test('while offline shows a connection error and preserves the reason', async () => {
    const { server } = await openClockInDetail();
    server.switches.isOffline = true;

    await submitDeletion('Duplicate');

    await screen.findByText(/^No answer from the server/);
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Duplicate');
  });
});
