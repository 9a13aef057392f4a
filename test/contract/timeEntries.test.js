import { CONTRACT_SERVERS } from './servers';
import * as shiftsApi from '../../api/shifts';
import * as timeEntriesApi from '../../api/timeEntries';
import { buildPosition, buildTimeEntry } from '../../dev/sampleData/timeEntryBuilders';
import { setUpServer } from '../support/testServers';
import { createUserClient } from '../support/userClient';

const START_AT = '2026-03-02T00:00:50.000Z';
const END_AT = '2026-03-02T08:00:10.000Z';
const DATE_RANGE = { from: '2026-02-28', to: '2026-03-03' };

describe.each(CONTRACT_SERVERS)('%s', (_name, startServer) => {
  const fixture = setUpServer(startServer);
  let guardClient;
  let supervisorClient;
  beforeEach(() => {
    guardClient = createUserClient(fixture.server, fixture.guard);
    supervisorClient = createUserClient(fixture.server, fixture.supervisor);
  });

  function createEntry(kind, fields) {
    return timeEntriesApi.createTimeEntry(guardClient, buildTimeEntry(fixture.site, kind, fields));
  }

  /** One shift with a missing clock-out, one ended and one open. */
  async function createThreeShifts() {
    await createEntry('in', { at: '2026-03-01T00:00:00.000Z' });
    await createEntry('in', { at: START_AT });
    await createEntry('out', { at: END_AT });
    await createEntry('in', { at: '2026-03-03T00:00:00.000Z' });
  }

  test('clocks in without flags inside the zone', async () => {
    expect(await createEntry('in')).toMatchObject({
      userName: 'Amir Rahman',
      distanceM: 0,
      outsideZone: false,
      flags: [],
      photoPath: null,
    });
  });

  test('requires a reason outside the zone', async () => {
    await expect(createEntry('in', buildPosition(fixture.site, 3000))).rejects.toMatchObject({
      status: 400,
      code: 'override_reason_required',
      field: 'overrideReason',
    });
  });

  test('rejects a second live clock-in', async () => {
    await createEntry('in');

    await expect(createEntry('in')).rejects.toMatchObject({
      status: 409,
      code: 'already_clocked_in',
    });
  });

  test('lists the last two entries, newest first', async () => {
    await createThreeShifts();

    const { items } = await timeEntriesApi.listLatestTimeEntries(guardClient);

    expect(items.map((entry) => entry.at)).toEqual(['2026-03-03T00:00:00.000Z', END_AT]);
  });

  test('filters the list to flagged entries', async () => {
    await createEntry('in', { at: START_AT });
    await createEntry('out');

    const { items } = await timeEntriesApi.listTimeEntries(supervisorClient, {
      siteId: fixture.site.id,
      isFlagged: true,
    });

    expect(items).toMatchObject([{ kind: 'in', flags: ['delayed_sync'] }]);
  });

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

  test('corrects the time of an entry', async () => {
    const { id } = await createEntry('in');

    const entry = await timeEntriesApi.correctTimeEntry(supervisorClient, id, {
      at: START_AT,
      reason: 'Flat battery',
    });

    expect(entry).toMatchObject({ at: START_AT, correctionReason: 'Flat battery' });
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
});
