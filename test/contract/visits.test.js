import { CONTRACT_SERVERS } from './servers';
import { createParkingRule } from '../../api/parkingRules';
import { pullChanges } from '../../api/sync';
import * as visitsApi from '../../api/visits';
import {
  buildBooking,
  buildCarParkingRule,
  buildWalkIn,
  SAMPLE_CAR,
} from '../../dev/sampleData/visitBuilders';
import { createUserClient } from '../support/userClient';

describe.each(CONTRACT_SERVERS)('%s', (_name, setUpFixture) => {
  const fixture = setUpFixture();
  let client;
  beforeEach(() => {
    client = createUserClient(fixture.server, fixture.guard);
  });

  function createWalkIn(fields, requestOptions) {
    return visitsApi.createVisit(
      client,
      buildWalkIn(fixture.site, 'Noemí Díaz', fields),
      requestOptions
    );
  }

  test('registers a walk-in as on site', async () => {
    expect(await createWalkIn()).toMatchObject({
      status: 'on_site',
      checkInByName: 'Amir Rahman',
      visitor: { fullName: 'Noemí Díaz' },
    });
  });

  test.each([
    ['contact', { visitor: { fullName: 'Ana' } }],
    ['vehicle.plate', { vehicle: { plate: '!', type: 'car' } }],
  ])('rejects a walk-in with an invalid %s', async (field, fields) => {
    await expect(createWalkIn(fields)).rejects.toMatchObject({ status: 400, field });
  });

  test('returns the first record for a repeated idempotency key', async () => {
    const requestOptions = { headers: { 'Idempotency-Key': 'key-1' } };
    const visit = await createWalkIn({}, requestOptions);

    expect(await createWalkIn({}, requestOptions)).toEqual(visit);
  });

  test('rejects a second check-in', async () => {
    const visit = await createWalkIn();

    await expect(visitsApi.checkInVisit(client, visit.id, {})).rejects.toMatchObject({
      status: 409,
      message: 'Already on site',
    });
  });

  test('rejects the check-in of a cancelled booking', async () => {
    const booking = await visitsApi.createVisit(client, buildBooking(fixture.site, 'Kofi Mensah'));
    await visitsApi.cancelVisit(client, booking.id);

    await expect(visitsApi.checkInVisit(client, booking.id, {})).rejects.toMatchObject({
      status: 422,
      code: 'visit_cancelled',
    });
  });

  test('stores the fee at check-out', async () => {
    await fixture.supervisor.post('/parking-rules', buildCarParkingRule(fixture.site));
    const { id } = await createWalkIn({
      vehicle: SAMPLE_CAR,
      checkInAt: '2026-03-01T08:00:00.000Z',
    });

    const visit = await visitsApi.checkOutVisit(client, id, {
      checkOutAt: '2026-03-01T10:10:00.000Z',
    });

    expect(visit).toMatchObject({
      status: 'completed',
      parkingFeeMinor: 6000,
      parkingRule: { currency: 'MYR' },
    });
  });

  test('rejects the deletion of a visit that is on site', async () => {
    const visit = await createWalkIn();

    await expect(visitsApi.deleteVisit(client, visit.id)).rejects.toMatchObject({
      status: 409,
      code: 'visit_on_site',
    });
  });

  test('searches accent-insensitively', async () => {
    const visit = await createWalkIn();

    const page = await visitsApi.listVisits(client, { siteId: fixture.site.id, q: 'diaz' });

    expect(page.items).toEqual([visit]);
  });

  test('pages on-site visits by oldest check-in', async () => {
    const newerVisit = await createWalkIn({ checkInAt: '2026-03-01T09:00:00.000Z' });
    await createWalkIn({ checkInAt: '2026-03-01T08:00:00.000Z' });
    const filter = { siteId: fixture.site.id, status: 'on_site', limit: 1 };
    const { nextCursor } = await visitsApi.listVisits(client, filter);

    const secondPage = await visitsApi.listVisits(client, { ...filter, cursor: nextCursor });

    expect(secondPage).toEqual({ items: [newerVisit], nextCursor: null });
  });

  test('includes a visit on site in the snapshot', async () => {
    const { id } = await createWalkIn();

    const { changes } = await pullChanges(client, { siteId: fixture.site.id });

    expect(changes.filter(({ collection }) => collection === 'visits')).toMatchObject([
      { id, record: { status: 'on_site' } },
    ]);
  });

  test("rejects a guard's parking rule", async () => {
    await expect(
      createParkingRule(client, buildCarParkingRule(fixture.site))
    ).rejects.toMatchObject({ status: 403 });
  });
});
