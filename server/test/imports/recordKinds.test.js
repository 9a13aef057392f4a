import { buildImportTemplate, IMPORT_KINDS } from '@gatebook/domain/imports';
import { describe, expect } from 'vitest';

import { getSuccessBody } from '../support/fixtures.js';
import { importFile, NEXT_YEAR, postImportFile } from '../support/importFixtures.js';
import { test } from '../support/siteTest.js';
import { createWalkIn } from '../support/visitFixtures.js';

const HOST_LINES = ['Employee,Office,Ext,Work Email', 'Lena Fischer,Level 4,4821,lena@example.com'];
const PASS_HEADER = 'Worker,Host,Purpose,Work area,Valid from,Valid until,Days';
const PASS_ROW = `Tomas Ek,Omar Haddad,Repairs,Roof,${NEXT_YEAR}-03-01,${NEXT_YEAR}-03-19`;
const WATCHLIST_HEADER = 'Name,License Plate,Reason,Expires';
const WATCHLIST_LINES = [WATCHLIST_HEADER, `Dorian Vasko,wxy 4821,Theft,${NEXT_YEAR}-03-19`];

async function listItems(user, path) {
  const { items } = await getSuccessBody(user.get(path, { siteId: user.siteIds[0] }));
  return items;
}

test.for(Object.keys(IMPORT_KINDS))(
  'recognises every column of the %s template',
  async (kind, { admin }) => {
    const result = await importFile(admin, kind, [
      buildImportTemplate(IMPORT_KINDS[kind]),
      'Tomas Ek',
    ]);

    expect(result.ignoredColumns).toEqual([]);
  }
);

test.for([
  ['hosts', HOST_LINES],
  ['passes', [PASS_HEADER, PASS_ROW]],
  ['watchlist', WATCHLIST_LINES],
])('a repeated import of %s adds nothing', async ([kind, lines], { supervisor }) => {
  await importFile(supervisor, kind, lines);

  expect(await importFile(supervisor, kind, lines)).toMatchObject({
    newCount: 0,
    duplicateCount: 1,
  });
});

describe.for([
  ['hosts', 'Name', 'Lena Fischer'],
  ['passes', PASS_HEADER, `${PASS_ROW},`],
  ['watchlist', 'Name,Reason', 'Dorian Vasko,Theft'],
])('a second import of %s', ([kind, header, line]) => {
  test.for([
    ['+60 12-555 0142', '012-555 0142', 'duplicate'],
    ['000 000 0000', '000 000 0000', 'duplicate'],
    ['555 0142 x12', '555 0142 x13', 'new'],
  ])('with the phone %s as %s is %s', async ([firstPhone, secondPhone, status], { supervisor }) => {
    const importPhone = (phone) =>
      importFile(supervisor, kind, [`${header},Phone`, `${line},${phone}`]);
    await importPhone(firstPhone);

    expect(await importPhone(secondPhone)).toMatchObject({ rows: [{ status }] });
  });
});

test.for(['{', '[]', '{"colour":"Office"}', '{"fullName":7}'])(
  'returns 400 for the columns %s',
  async (columns, { supervisor }) => {
    const response = await postImportFile(supervisor, 'hosts', HOST_LINES, { columns });

    expect(response).toMatchObject({
      status: 400,
      body: { field: expect.stringMatching(/^columns/) },
    });
  }
);

describe('POST /hosts/import', () => {
  test('creates a host', async ({ supervisor }) => {
    await importFile(supervisor, 'hosts', HOST_LINES);

    expect(await listItems(supervisor, '/hosts')).toMatchObject([
      {
        fullName: 'Lena Fischer',
        destination: 'Level 4',
        phone: '4821',
        email: 'lena@example.com',
      },
    ]);
  });

  test('creates two hosts with one name and different emails', async ({ supervisor }) => {
    const lines = [...HOST_LINES, 'Lena Fischer,Level 4,,l.fischer@example.com'];

    expect(await importFile(supervisor, 'hosts', lines)).toMatchObject({ newCount: 2 });
  });
});

describe('a booking with a host email', () => {
  const lines = [
    'Name,Host Email,Purpose,Room,From',
    `Tomas Ek,lena@example.com,Audit,Lobby,${NEXT_YEAR}-03-25 14:30`,
  ];

  test('is linked to the host', async ({ supervisor }) => {
    await importFile(supervisor, 'hosts', HOST_LINES);
    const [host] = await listItems(supervisor, '/hosts');

    await importFile(supervisor, 'bookings', lines);

    expect(await listItems(supervisor, '/visits')).toMatchObject([
      { hostId: host.id, hostName: 'Lena Fischer' },
    ]);
  });

  test('is a duplicate after its host has been added', async ({ supervisor }) => {
    await importFile(supervisor, 'bookings', lines);
    await importFile(supervisor, 'hosts', HOST_LINES);

    expect(await importFile(supervisor, 'bookings', lines)).toMatchObject({ duplicateCount: 1 });
  });
});

describe('POST /recurring-passes/import', () => {
  test('creates a pass in the group that defaults names', async ({ guard }) => {
    await importFile(guard, 'passes', [PASS_HEADER, PASS_ROW], {
      defaults: '{"groupName":"Lift crew"}',
    });

    expect(await listItems(guard, '/recurring-passes')).toMatchObject([
      {
        visitor: { fullName: 'Tomas Ek' },
        groupName: 'Lift crew',
        firstDate: `${NEXT_YEAR}-03-01`,
        lastDate: `${NEXT_YEAR}-03-19`,
        weekdays: null,
      },
    ]);
  });

  test.for([
    ['7:30 am', {}, '07:30'],
    ['08:00-17:00', {}, '08:00'],
    ['2:30', { meridiem: 'pm' }, '14:30'],
    ['TBC', {}, null],
  ])('saves the arrival time %s with %j as %s', async ([cell, fields, arrivalTime], { guard }) => {
    const lines = [`${PASS_HEADER},Arrival time`, `${PASS_ROW},,${cell}`];

    await importFile(guard, 'passes', lines, fields);

    expect(await listItems(guard, '/recurring-passes')).toMatchObject([{ arrivalTime }]);
  });

  test.for([
    ['Monday to Friday', [1, 2, 3, 4, 5]],
    ['Tues/Thurs', [2, 4]],
    ['Sat – Mon', [1, 6, 7]],
    ['Weekends', [6, 7]],
    ['Every day', null],
  ])('parses the days %s', async ([cell, weekdays], { guard }) => {
    const { rows } = await importFile(guard, 'passes', [PASS_HEADER, `${PASS_ROW},${cell}`]);

    expect(rows[0].pass.weekdays).toEqual(weekdays);
  });

  test.for([
    [`${PASS_ROW},5`, 'Days "5": Write the days like Mon-Fri or Mon, Wed'],
    [PASS_ROW.replace('03-19', '02-19'), 'The last day cannot be before the first day'],
  ])('rejects %s', async ([line, message], { guard }) => {
    const { rows } = await importFile(guard, 'passes', [PASS_HEADER, line]);

    expect(rows).toMatchObject([{ status: 'invalid', message }]);
  });

  test.for(
    Object.entries({
      revoked: (user, id) => user.post(`/recurring-passes/${id}/revoke`),
      shortened: (user, id) =>
        user.patch(`/recurring-passes/${id}`, { lastDate: `${NEXT_YEAR}-03-05` }),
    })
  )('skips the row of a pass that was %s', async ([, sendChange], { guard }) => {
    await importFile(guard, 'passes', [PASS_HEADER, PASS_ROW]);
    const [pass] = await listItems(guard, '/recurring-passes');
    await getSuccessBody(sendChange(guard, pass.id));

    expect(await importFile(guard, 'passes', [PASS_HEADER, PASS_ROW])).toMatchObject({
      duplicateCount: 1,
    });
  });
});

describe('POST /watchlist-entries/import', () => {
  test("creates an entry that expires at the end of the site's day", async ({ supervisor }) => {
    await importFile(supervisor, 'watchlist', WATCHLIST_LINES);

    expect(await listItems(supervisor, '/watchlist-entries')).toMatchObject([
      {
        fullName: 'Dorian Vasko',
        plate: 'WXY 4821',
        reason: 'Theft',
        expiresAt: `${NEXT_YEAR}-03-19T15:59:59.999Z`,
      },
    ]);
  });

  test('raises an alert for a listed visitor who is on site', async ({ supervisor }) => {
    await createWalkIn(supervisor, { visitor: { fullName: 'Dorian Vasko', phone: '555 0100' } });

    await importFile(supervisor, 'watchlist', WATCHLIST_LINES);

    expect(await listItems(supervisor, '/alerts')).toMatchObject([{ type: 'watchlist_on_site' }]);
  });

  test('creates a permanent entry for a plate with an unknown driver', async ({ supervisor }) => {
    const { rows } = await importFile(supervisor, 'watchlist', [
      WATCHLIST_HEADER,
      'Unknown,JB 77,Theft,Permanent',
    ]);

    expect(rows[0].entry).toMatchObject({ fullName: null, plate: 'JB 77', expiresAt: null });
  });

  test.for([
    [',,Theft,', 'Enter a name, phone number, email or plate'],
    [`Dorian Vasko,,Theft,${NEXT_YEAR - 2}-03-19`, 'This day has passed'],
  ])('rejects %s', async ([line, cause], { supervisor }) => {
    const { rows } = await importFile(supervisor, 'watchlist', [WATCHLIST_HEADER, line]);

    expect(rows).toMatchObject([{ status: 'invalid', message: expect.stringContaining(cause) }]);
  });
});
