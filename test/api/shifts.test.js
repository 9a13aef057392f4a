import * as shiftsApi from '../../api/shifts';
import { buildTimeEntry } from '../../dev/sampleData/timeEntryBuilders';
import { setUpServer } from '../support/testServers';
import { createUserClient } from '../support/userClient';

const START_AT = '2026-03-02T00:00:50.000Z';
const END_AT = '2026-03-02T08:00:10.000Z';
const DATE_RANGE = { from: '2026-02-28', to: '2026-03-03' };

const fixture = setUpServer();
let guardClient;
let supervisorClient;
beforeEach(() => {
  guardClient = createUserClient(fixture.server, fixture.guard);
  supervisorClient = createUserClient(fixture.server, fixture.supervisor);
});

function createEntry(kind, fields) {
  return fixture.guard.post('/time-entries', buildTimeEntry(fixture.site, kind, fields));
}

/** One shift with a missing clock-out, one ended and one open. */
async function createThreeShifts() {
  await createEntry('in', { at: '2026-03-01T00:00:00.000Z' });
  await createEntry('in', { at: START_AT });
  await createEntry('out', { at: END_AT });
  await createEntry('in', { at: '2026-03-03T00:00:00.000Z' });
}

test('pairs entries into shifts', async () => {
  await createThreeShifts();

  const { items } = await shiftsApi.listShifts(guardClient, {
    siteId: fixture.site.id,
    userId: fixture.guard.id,
  });

  expect(items).toMatchObject([
    { endedAt: null, isOpen: true },
    { startedAt: START_AT, endedAt: END_AT, outSiteId: fixture.site.id, isOpen: false },
    { endedAt: null, isOpen: false },
  ]);
});

test('totals the shifts of each person', async () => {
  await createThreeShifts();

  const { items } = await shiftsApi.listShiftTotals(supervisorClient, {
    siteId: fixture.site.id,
    ...DATE_RANGE,
  });

  expect(items).toMatchObject([
    { shiftCount: 3, missingOutCount: 1, hasOpenShift: true, workedMinutes: 480 },
  ]);
});

test('finds a closed shift by its added clock-out', async () => {
  const { id } = await createEntry('in', { at: START_AT });
  const shift = await shiftsApi.closeShift(supervisorClient, id, {
    at: END_AT,
    reason: 'Forgot',
  });

  expect(await shiftsApi.getEntryShift(guardClient, shift.outEntryId)).toMatchObject({
    id,
    endedAt: END_AT,
  });
});
