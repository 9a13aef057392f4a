import { CONTRACT_SERVERS } from './servers';
import * as timeEntriesApi from '../../api/timeEntries';
import { buildPosition, buildTimeEntry } from '../../dev/sampleData/timeEntryBuilders';
import { createUserClient } from '../support/userClient';

const START_AT = '2026-03-02T00:00:50.000Z';
const END_AT = '2026-03-02T08:00:10.000Z';

describe.each(CONTRACT_SERVERS)('%s', (_name, setUpFixture) => {
  const fixture = setUpFixture();
  let guardClient;
  let supervisorClient;
  beforeEach(() => {
    guardClient = createUserClient(fixture.server, fixture.guard);
    supervisorClient = createUserClient(fixture.server, fixture.supervisor);
  });

  function createEntry(kind, fields) {
    return timeEntriesApi.createTimeEntry(guardClient, buildTimeEntry(fixture.site, kind, fields));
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
    await createEntry('in', { at: START_AT });
    await createEntry('out', { at: END_AT });
    await createEntry('in', { at: '2026-03-03T00:00:00.000Z' });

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

  test('corrects the time of an entry', async () => {
    const { id } = await createEntry('in');

    const entry = await timeEntriesApi.correctTimeEntry(supervisorClient, id, {
      at: START_AT,
      reason: 'Flat battery',
    });

    expect(entry).toMatchObject({ at: START_AT, correctionReason: 'Flat battery' });
  });
});
