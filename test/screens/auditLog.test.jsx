import { screen } from '@testing-library/react-native';

import { buildTimeEntry } from '../../dev/sampleData/timeEntryBuilders';
import { createBodyTransform, FAULTS } from '../support/faultProxy';
import {
  createTestSite,
  openMenuEntry,
  pressButton,
  pressLabel,
  renderSignedIn,
} from '../support/renderApp';

let server, site, guard, supervisor;
beforeEach(async () => {
  ({ server, site, guard, supervisor } = await createTestSite({ timezone: 'Asia/Kuala_Lumpur' }));
  await renderSignedIn(server, supervisor);
});

test('an entry shows its reason and its old and new value', async () => {
  const entry = buildTimeEntry(site, 'in', { at: '2020-03-04T12:00:00.000Z' });
  const { id } = await guard.post('/time-entries', entry);
  const correction = { at: '2020-03-04T10:00:00.000Z', reason: 'Forgot to clock in' };
  await supervisor.patch(`/time-entries/${id}`, correction);
  await openMenuEntry('Audit log');

  await pressLabel(/^Amir Rahman, Time entry · by Mei Lin Chong/);

  expect(await screen.findByText('Forgot to clock in')).toBeOnTheScreen();
  expect(screen.getByText('Wed 4 Mar 2020, 18:00')).toBeOnTheScreen();
  expect(screen.getByText('Before: Wed 4 Mar 2020, 20:00')).toBeOnTheScreen();
});

test('an unknown record type and action get labels from their snake_case values', async () => {
  const addUnknownType = createBodyTransform((page) => ({
    ...page,
    items: [{ ...page.items[0], recordType: 'key_loan', recordName: null, action: 'mark_lost' }],
  }));
  server.selectFault = ({ url }) =>
    url.startsWith('/audit-entries') ? addUnknownType : FAULTS.none;

  await openMenuEntry('Audit log');

  expect(await screen.findByLabelText(/^Key loan, .*Mark lost/)).toBeOnTheScreen();
});

test('renders the empty state when no entry matches the filter', async () => {
  await openMenuEntry('Audit log');

  await pressButton('Record type: All records');
  await pressLabel('Incident');

  expect(await screen.findByText('Try other dates, or another record type.')).toBeOnTheScreen();
});
