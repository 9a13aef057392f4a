import { addDays } from '@gatebook/domain/dateRanges';
import { screen } from '@testing-library/react-native';

import { getMorningTimezone } from '../../dev/sampleData/time';
import { buildTimeEntry } from '../../dev/sampleData/timeEntryBuilders';
import { combineDateAndTime, formatDate, getLocalDate } from '../../utils/dates';
import {
  createTestSite,
  fillFields,
  openMenuEntry,
  pressButton,
  pressDialogButton,
  pressLabel,
} from '../support/renderApp';
import {
  listServerEntries,
  renderAtSite,
  takeSelfie,
  waitUntilSelfieIsUploaded,
} from '../support/timeClockSteps';

const TIMEZONE = getMorningTimezone();
const TODAY = getLocalDate(new Date().toISOString(), TIMEZONE);
const STARTED_AT = combineDateAndTime(addDays(TODAY, -2), '22:00', TIMEZONE);
const LEFT_AT = combineDateAndTime(addDays(TODAY, -1), '06:00', TIMEZONE);
const RETURNED_AT = combineDateAndTime(addDays(TODAY, -1), '20:13', TIMEZONE);

let fixture;
beforeEach(async () => {
  fixture = await createTestSite({ timezone: TIMEZONE });
  await postEntry('in', { at: STARTED_AT });
});

function postEntry(kind, fields) {
  return fixture.guard.post('/time-entries', buildTimeEntry(fixture.site, kind, fields));
}

describe('a guard whose open shift is over its maximum', () => {
  beforeEach(async () => {
    await renderAtSite(fixture, fixture.guard);
    await screen.findByText('Still clocked in');
  });

  test('sends leftAt with the clock-out', async () => {
    await takeSelfie('Clock out');
    await fillFields({ 'Time you left': '06:00' });

    await pressButton('Clock out');

    await waitUntilSelfieIsUploaded(fixture.guard);
    expect((await listServerEntries(fixture.guard)).at(-1).leftAt).toBe(LEFT_AT);
  });

  test('cannot clock out without leftAt', async () => {
    await takeSelfie('Clock out');

    await pressButton('Clock out');

    expect(await screen.findByText('Enter a time, such as 09:30')).toBeOnTheScreen();
  });

  test('cannot enter a future leftAt', async () => {
    await takeSelfie('Clock out');
    await pressLabel('Leaving now');
    await fillFields({ 'Time you left': '23:00' });

    await pressButton('Clock out');

    expect(await screen.findByText('This time is in the future')).toBeOnTheScreen();
  });

  test('sees no hours for the shift after an offline clock-out', async () => {
    fixture.server.switches.isOffline = true;
    await takeSelfie('Clock out');
    await pressLabel('Leaving now');
    await pressButton('Clock out');

    await pressLabel(/^Off shift/);

    expect(await screen.findByText('0 min worked')).toBeOnTheScreen();
    expect(screen.getByText(/1 not counted until confirmed/)).toBeOnTheScreen();
  });

  test('gets the current date in a daily report', async () => {
    await pressButton('Daily report');

    expect(await screen.findByLabelText(`Date: ${formatDate(TODAY, TODAY)}`)).toBeOnTheScreen();
  });
});

describe('a supervisor who opens an ended shift over its maximum from the review list', () => {
  beforeEach(async () => {
    await postEntry('out', { at: RETURNED_AT, leftAt: LEFT_AT });
    await renderAtSite(fixture, fixture.supervisor);
    await openMenuEntry(/^Review list/);
    await pressLabel('Check hours: Amir Rahman');
  });

  test('confirms its hours', async () => {
    await pressButton('Confirm the whole shift');
    await pressDialogButton('Confirm these hours?', 'Confirm');

    expect(await screen.findByText('22 h 13 min')).toBeOnTheScreen();
  });

  test('moves its clock-out to leftAt', async () => {
    await pressButton('Use the time they gave');
    await pressDialogButton('Correct the clock-out?', 'Correct');

    expect(await screen.findByText('8 h')).toBeOnTheScreen();
  });
});
