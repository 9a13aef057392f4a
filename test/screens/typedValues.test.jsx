import { fireEvent, screen } from '@testing-library/react-native';

import { weeklyWindowFormShape } from '../../components/common/weeklyWindowForm';
import { createLateClockOutSchema } from '../../components/timeClock/clockFormSchema';
import { createBookingFormSchema } from '../../components/visitForms/visitFormSchemas';
import { getVisitFormValues } from '../../components/visitForms/visitFormValues';
import { WALK_IN_FIELDS } from '../../dev/sampleData/visitBuilders';
import { formatTime } from '../../utils/dates';
import {
  createTestSite,
  fillFields,
  pressButton,
  pressDialogButton,
  renderSignedIn,
} from '../support/renderApp';
import { listServerVisits } from '../support/visitActionSteps';
import { fillWalkIn } from '../support/visitSteps';

/** A timezone in which it is now between 12:00 and 13:00. The sign of its name is inverted. */
function getNoonTimezone() {
  const offsetHours = new Date().getUTCHours() - 12;
  return `Etc/GMT${offsetHours < 0 ? '' : '+'}${offsetHours}`;
}

describe('the time of a new booking', () => {
  let site, guard;
  beforeEach(async () => {
    let server;
    ({ server, site, guard } = await createTestSite({ timezone: getNoonTimezone() }));
    await renderSignedIn(server, guard);
    await pressButton('New booking');
  });

  async function submitBooking(time) {
    await fillFields({ ...WALK_IN_FIELDS, Time: time });
    await pressButton('Save booking');
  }

  async function fetchSavedTime() {
    await screen.findByText('Booking saved');
    const [booking] = await listServerVisits(guard);
    return formatTime(booking.scheduledAt, site.timezone);
  }

  test.each([
    ['is ambiguous', '2:30', '14:30'],
    ['has passed only in the morning', '9:30', '21:30'],
  ])('offers pm when it %s', async (_description, text, expectedTime) => {
    await submitBooking(text);

    await pressDialogButton(`Is that ${text} am or pm?`, `${text} pm`);

    expect(await fetchSavedTime()).toBe(expectedTime);
  });

  test('requires confirmation when it has passed', async () => {
    await submitBooking('09:30');

    await pressDialogButton('This time has passed', 'Save anyway');

    expect(await fetchSavedTime()).toBe('09:30');
  });
});

test('the late clock-out schema rejects a leftAt that a clock change skips', () => {
  const schema = createLateClockOutSchema({
    startedAt: '2027-03-27T18:00:00.000Z',
    timezone: 'Europe/Berlin',
    clock: { getTimestamp: () => '2027-03-28T18:00:00.000Z' },
  });

  const { error } = schema.safeParse({ leftDate: '2027-03-28', leftAt: '02:30' });

  expect(error.issues).toMatchObject([
    { path: ['leftAt'], message: 'The clocks go forward on this date and skip this time' },
  ]);
});

test.each([
  ['2027-03-28', '02:30', 'The clocks go forward on this date and skip this time'],
  ['2027-03-29', '13am', 'Enter a time, such as 09:30'],
])('the booking schema rejects %s %s in Berlin', (date, time, message) => {
  const values = { ...getVisitFormValues(), date, time };

  const { error } = createBookingFormSchema('Europe/Berlin').safeParse(values);

  expect(error.issues).toContainEqual(expect.objectContaining({ path: ['time'], message }));
});

test('a weekly window that ends at 24:00 ends at the next midnight', () => {
  expect(weeklyWindowFormShape.endTime.parse('24:00')).toBe('00:00');
});

test('a weekly window cannot start at 24:00', () => {
  expect(weeklyWindowFormShape.startTime.safeParse('24:00').success).toBe(false);
});

describe('a plate with too many separators', () => {
  let guard;
  beforeEach(async () => {
    let server;
    ({ server, guard } = await createTestSite());
    await renderSignedIn(server, guard);
    await fillWalkIn();
    await pressButton('Add a vehicle');
    await fillFields({ Plate: 'MH 12 AB 4821' });
  });

  test('is compacted in its input on blur', () => {
    fireEvent(screen.getByLabelText('Plate'), 'blur');

    expect(screen.getByLabelText('Plate')).toHaveDisplayValue('MH12AB4821');
  });

  test('is saved as its hint shows', async () => {
    await screen.findByText('Will be saved as MH12AB4821');

    await pressButton('Check in');

    await screen.findByText('Jonas Berg checked in');
    expect(await listServerVisits(guard)).toMatchObject([{ vehicle: { plate: 'MH12AB4821' } }]);
  });
});
