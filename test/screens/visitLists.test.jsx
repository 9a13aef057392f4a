import { screen } from '@testing-library/react-native';
import { FlatList, StyleSheet } from 'react-native';

import { addMinutesToNow } from '../../dev/sampleData/time';
import { buildBooking, buildWalkIn, SAMPLE_CAR } from '../../dev/sampleData/visitBuilders';
import { formatTime } from '../../utils/dates';
import { createTestSite, pressButton, pressLabel, renderSignedIn } from '../support/renderApp';

const DAY_MINUTES = 24 * 60;

let server, site, guard;
beforeEach(async () => {
  ({ server, site, guard } = await createTestSite());
});

test('an Active card has the company and the plate', async () => {
  const visitor = { fullName: 'Noemí Díaz', phone: '555 0100', company: 'Brightline' };
  await guard.post('/visits', { ...buildWalkIn(site), visitor, vehicle: SAMPLE_CAR });
  await renderSignedIn(server, guard);

  await pressLabel('Visits');

  expect(await screen.findByText('Brightline · WXY 4821')).toBeOnTheScreen();
});

// With a gap, the end of the list's window can be in no cell, and it then renders every row.
test('a list has no gap between its cells', async () => {
  await renderSignedIn(server, guard);

  await pressLabel('Visits');

  const { contentContainerStyle } = screen.UNSAFE_getByType(FlatList).props;
  expect(StyleSheet.flatten(contentContainerStyle).gap).toBe(0);
});

test('Completed lists a stay that began before the range, with its departure time', async () => {
  const checkInAt = addMinutesToNow(-20.5 * DAY_MINUTES);
  const { id } = await guard.post('/visits', buildWalkIn(site, 'Noemí Díaz', { checkInAt }));
  const { checkOutAt } = await guard.post(`/visits/${id}/check-out`);
  await renderSignedIn(server, guard);
  await pressLabel('Visits');

  await pressLabel('Completed');

  const label = new RegExp(`^Noemí Díaz, .*Left, .*${formatTime(checkOutAt, site.timezone)}$`);
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

test.each([
  ['All dates', 'Kofi Mensah', 'Jonas Berg'],
  ['No-shows', 'Jonas Berg', 'Kofi Mensah'],
])('%s lists %s and not %s', async (tabLabel, listedName, omittedName) => {
  const dayOffsets = { 'Jonas Berg': -2, 'Kofi Mensah': 2 };
  for (const [name, dayOffset] of Object.entries(dayOffsets)) {
    const scheduledAt = addMinutesToNow(dayOffset * DAY_MINUTES);
    await guard.post('/visits', buildBooking(site, name, { scheduledAt }));
  }
  await renderSignedIn(server, guard);
  await pressButton('Check in');

  await pressLabel(tabLabel);

  await screen.findByText(listedName);
  expect(screen.queryByText(omittedName)).toBeNull();
});
