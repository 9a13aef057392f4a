import { screen } from '@testing-library/react-native';

import { listAuditEntries } from '../../api/auditEntries';
import { createFakeSite, openMenuEntry, pressLabel, renderSignedIn } from '../support/renderApp';

// The fake server keeps no audit log. e2e/auditLog.spec.js runs these screens against the real one.
jest.mock('../../api/auditEntries');

const ENTRY = {
  id: 'entry-id',
  actorName: 'Mei Lin Chong',
  recordType: 'time_entry',
  recordName: 'Amir Rahman',
  action: 'update',
  reason: 'Forgot to clock out',
  oldValues: { at: '2020-03-04T12:00:00.000Z' },
  newValues: { at: '2020-03-04T10:00:00.000Z' },
  namesById: {},
};

async function openAuditLog(entries) {
  const items = entries.map((entry) => ({ ...entry, receivedAt: new Date().toISOString() }));
  listAuditEntries.mockResolvedValue({ items, nextCursor: null });
  const { server, supervisor } = await createFakeSite({ timezone: 'Asia/Kuala_Lumpur' });
  await renderSignedIn(server, supervisor);
  await openMenuEntry('Audit log');
}

test('an entry shows its reason and its old and new value', async () => {
  await openAuditLog([ENTRY]);

  await pressLabel(/^Amir Rahman, Time entry · by Mei Lin Chong/);

  expect(await screen.findByText('Forgot to clock out')).toBeOnTheScreen();
  expect(screen.getByText('Wed 4 Mar 2020, 18:00')).toBeOnTheScreen();
  expect(screen.getByText('Before: Wed 4 Mar 2020, 20:00')).toBeOnTheScreen();
});

test('an unknown record type and action get labels from their snake_case values', async () => {
  await openAuditLog([{ ...ENTRY, recordType: 'key_loan', recordName: null, action: 'mark_lost' }]);

  expect(await screen.findByLabelText(/^Key loan, .*Mark lost/)).toBeOnTheScreen();
});

test('an empty log says what to try', async () => {
  await openAuditLog([]);

  expect(await screen.findByText('Try other dates, or another record type.')).toBeOnTheScreen();
});
