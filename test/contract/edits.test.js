import { CONTRACT_SERVERS } from './servers';
import { buildBooking, buildWalkIn } from '../../dev/sampleData/visitBuilders';

describe.each(CONTRACT_SERVERS)('%s', (_name, setUpFixture) => {
  const fixture = setUpFixture();
  let booking;
  let path;
  beforeEach(async () => {
    const fields = buildBooking(fixture.site, 'Kofi Mensah', { destination: 'Level 9' });
    booking = await fixture.guard.post('/visits', fields);
    path = `/visits/${booking.id}`;
  });

  test.each([
    ['patch', ''],
    ['post', '/check-in'],
  ])('%s /visits/:id%s does not store expectedValues', async (method, suffix) => {
    const edit = { destination: 'Level 2', expectedValues: { destination: 'Level 9' } };

    const visit = await fixture.guard[method](path + suffix, edit);

    expect(visit).not.toHaveProperty('expectedValues');
  });

  test('rejects an edit of a field that has a third value', async () => {
    const edit = { destination: 'Level 2', expectedValues: { destination: 'Level 4' } };

    await expect(fixture.guard.patch(path, edit)).rejects.toMatchObject({
      response: {
        status: 409,
        data: { code: 'edit_conflict', conflict: { currentValues: { destination: 'Level 9' } } },
      },
    });
  });

  test('rejects a delete of a record that has another status', async () => {
    await fixture.guard.post(`${path}/cancel`);

    await expect(
      fixture.guard.delete(path, { params: { expectedStatus: 'expected' } })
    ).rejects.toMatchObject({
      response: { status: 409, data: { code: 'edit_conflict' } },
    });
  });

  test("updates only the listed fields of a walk-in's earlier visitor", async () => {
    const { id } = booking.visitor;
    await fixture.guard.patch(`/visitors/${id}`, { phone: '555 0199' });
    const visitor = { id, fullName: 'Kofi Mensah', phone: '555 0100', company: 'Northwind' };
    const expectedValues = { visitor: { company: null } };

    const visit = await fixture.guard.post('/visits', {
      ...buildWalkIn(fixture.site, 'Kofi Mensah'),
      visitor,
      expectedValues,
    });

    expect(visit.visitor).toMatchObject({ phone: '555 0199', company: 'Northwind' });
  });
});
