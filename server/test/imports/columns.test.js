import { describe, expect, test } from 'vitest';

import { createHostDirectory } from '../../src/imports/hostDirectory.js';
import { parseBookingFile, parseBookingRows } from '../support/importFixtures.js';

const CALENDAR_HEADER =
  'Subject,Start Date,Start Time,Meeting Organizer,Required Attendees,Location';
const INVITATION_FILE = `First Name,Last Name,Email,Company,From,To,Host Email,Mobile
Dorian,Vasko,dv@example.com,Jurvik,25/03/2027 14:30,25/03/2027 16:00,lena@example.com,555 0100`;
const UNKNOWN_FILE = `Besucherliste
Wer;Bei wem;Tag;Wann
Dorian Vasko;Lena Fischer;25.03.2027;14:30`;
const DEFAULTS = { purpose: 'Audit', destination: 'Lobby' };
const HOST = {
  id: 'host-1',
  fullName: 'Lena Fischer',
  email: 'Lena@example.com',
  destination: 'Level 4',
};

const EXPECTED_BOOKING = {
  visitor: { fullName: 'Dorian Vasko' },
  hostName: 'Lena Fischer',
  purpose: 'Audit',
  destination: 'Lobby',
  scheduledAt: new Date('2027-03-25T06:30:00Z'),
};

function parseAttendees(cell) {
  return parseBookingRows(
    `${CALENDAR_HEADER}\nAudit,3/25/2027,2:30:00 PM,Lena Fischer,"${cell}",Lobby`
  );
}

describe('header recognition', () => {
  test.for([
    'visitor_name,host_name,visit_purpose,meeting_room,visit_date,arrival_time',
    "Guest's Name*,Name (host),Reason for visit,Room No.,Date (yyyy-mm-dd),Time (24h)",
    'visitorFullName,hostName,purpose,location,expectedDate,expectedTime',
    'Besucher,Gastgeber,Besuchsgrund,Raum,Datum,Uhrzeit',
    'Nom,Personne visitée,Motif,Lieu,Date,Heure',
    'Visitante,Anfitrión,Motivo,Sala,Fecha,Hora',
  ])('recognises %s', async (header) => {
    const rows = await parseBookingRows(
      `${header}\nDorian Vasko,Lena Fischer,Audit,Lobby,2027-03-25,14:30`
    );

    expect(rows).toMatchObject([{ record: EXPECTED_BOOKING }]);
  });

  test('recognises a calendar export', async () => {
    expect(await parseAttendees('Dorian Vasko')).toMatchObject([{ record: EXPECTED_BOOKING }]);
  });

  test("prefers the visitor's columns to those of a form's respondent", async () => {
    const rows =
      await parseBookingRows(`Start time,Name,Visitor name,Host,Purpose,Room,Visit date,Time
      2027-01-04 08:12,Omar Haddad,Dorian Vasko,Lena Fischer,Audit,Lobby,2027-03-25,14:30`);

    expect(rows).toMatchObject([{ record: EXPECTED_BOOKING }]);
  });

  test.for([
    ['Vorname,Name,Gastgeber', 'Dorian,Vasko,Lena Fischer'],
    ['Name,Name of visitor,Host', 'Omar Haddad,Dorian Vasko,Lena Fischer'],
    ['Visitor,Host first name,Host last name', 'Dorian Vasko,Lena,Fischer'],
  ])('reads both names from %s', async ([headers, cells]) => {
    const content = `${headers},Date,Time\n${cells},2027-03-25,14:30`;

    const rows = await parseBookingRows(content, { defaults: DEFAULTS });

    expect(rows).toMatchObject([{ record: EXPECTED_BOOKING }]);
  });

  test('ignores the columns that Microsoft Forms adds to a response', async () => {
    const content = `Start time,Completion time,Email,Visitor name,Host,Visit date,When do you come?
      1/5/27 9:12:44,1/5/27 9:14:02,omar@example.com,Dorian Vasko,Lena Fischer,3/25/2027,14:30`;

    await expect(parseBookingFile(content, { defaults: DEFAULTS })).rejects.toMatchObject({
      mapping: { columns: { email: null, time: null }, missingFields: ['time'] },
    });
  });

  test('ignores a header whose hint names another person', async () => {
    const content = INVITATION_FILE.replace('Mobile', 'Mobile (host)');

    const { ignoredColumns } = await parseBookingFile(content, { defaults: DEFAULTS });

    expect(ignoredColumns).toContain('Mobile (host)');
  });

  test('throws with the headers and their samples when a required field has no column', async () => {
    await expect(parseBookingFile(UNKNOWN_FILE)).rejects.toMatchObject({
      code: 'import_unreadable',
      mapping: {
        headers: expect.arrayContaining([{ name: 'Bei wem', samples: ['Lena Fischer'] }]),
        missingFields: ['fullName', 'hostName', 'purpose', 'destination', 'date', 'time'],
      },
    });
  });
});

describe('columns and defaults', () => {
  test('supply the fields of a file with unknown headers', async () => {
    const columns = { fullName: 'Wer', hostName: 'Bei wem', date: 'Tag', time: 'Wann' };

    const rows = await parseBookingRows(UNKNOWN_FILE, { columns, defaults: DEFAULTS });

    expect(rows).toMatchObject([{ line: 3, record: EXPECTED_BOOKING }]);
  });

  test('name the columns of a file without a header by letter', async () => {
    const columns = { fullName: 'Column A', hostName: 'Column B', date: 'Column C' };

    const rows = await parseBookingRows('Dorian Vasko,Lena Fischer,2027-03-25 14:30', {
      columns,
      defaults: DEFAULTS,
    });

    expect(rows).toMatchObject([{ line: 1, record: EXPECTED_BOOKING }]);
  });

  test('skip a recognised column for null', async () => {
    const { ignoredColumns } = await parseBookingFile(INVITATION_FILE, {
      columns: { phone: null },
      defaults: DEFAULTS,
    });

    expect(ignoredColumns).toEqual(['To', 'Mobile']);
  });

  test('throw for a column that the file does not have', async () => {
    await expect(
      parseBookingFile(INVITATION_FILE, { columns: { purpose: 'Topic' } })
    ).rejects.toThrow('This file has no column "Topic" for Purpose');
  });
});

describe('a host email', () => {
  test("gives the name, ID and destination of the site's host", async () => {
    const [{ record }] = await parseBookingRows(INVITATION_FILE, {
      defaults: { purpose: 'Audit' },
      hostDirectory: createHostDirectory([HOST]),
    });

    expect(record).toMatchObject({ ...EXPECTED_BOOKING, hostId: 'host-1', destination: 'Level 4' });
  });

  test('is the hostName, with a warning, when no host has it', async () => {
    expect(await parseBookingRows(INVITATION_FILE, { defaults: DEFAULTS })).toMatchObject([
      {
        messages: ['No host has this email, so it is saved as the host'],
        record: { hostName: 'lena@example.com' },
      },
    ]);
  });
});

describe('names', () => {
  test.for([
    'Dorian Vasko;Petra Lindqvist',
    'Dorian Vasko\nPetra Lindqvist',
    'Lena Fischer; Dorian Vasko <dv@example.com>; Petra Lindqvist;',
  ])('splits %j into two visitors', async (cell) => {
    const rows = await parseAttendees(cell);

    expect(rows.map((row) => row.record.visitor.fullName)).toEqual([
      'Dorian Vasko',
      'Petra Lindqvist',
    ]);
  });

  test.for(['Vasko, Dorian', 'Tan, Wei Ming', 'Ravi a/l Kumar', 'Dorian Vasko, Jr.', 'Li Na'])(
    'parses %s as one visitor',
    async (fullName) => {
      expect(await parseAttendees(fullName)).toMatchObject([{ record: { visitor: { fullName } } }]);
    }
  );

  test.for([
    ['Dorian Vasko, Petra Lindqvist', 'several people'],
    ['Dorian and Petra Vasko', 'several people'],
    ['Dorian Vasko +1', 'several people'],
    ['Dorian und Petra Vasko', 'several people'],
    ['Dorian Vasko or Petra Lindqvist', 'several people'],
    ['Dorian Vasko x2', 'several people'],
    ['Dorian Vasko (3 pax)', 'several people'],
    ['Vasko; Dorian', 'several people'],
    ['???', 'Letters were replaced with ?'],
    ['Noem? Lund', 'Letters were replaced with ?'],
    ['TBC', 'Enter a name'],
  ])('rejects %s', async ([cell, cause]) => {
    expect(await parseAttendees(cell)).toMatchObject([
      { status: 'invalid', messages: [expect.stringContaining(cause)] },
    ]);
  });

  test('rejects a list of visitors that has one phone number', async () => {
    const rows = await parseBookingRows(`${CALENDAR_HEADER},Phone
      Audit,2027-03-25,14:30,Lena Fischer,Dorian Vasko;Petra Lindqvist,Lobby,555 0100`);

    expect(rows).toMatchObject([{ status: 'invalid' }]);
  });
});

test('does not skip a booking whose first cell resembles a footer', async () => {
  const rows = await parseBookingRows(`${CALENDAR_HEADER}
    Page 1 redesign,2027-03-25,14:30,Lena Fischer,Dorian Vasko,Lobby`);

  expect(rows).toMatchObject([{ status: 'new' }]);
});

test('an invalid row has its name and every error', async () => {
  const [row] = await parseBookingRows(`Name,Host,Purpose,Destination,Date,Time,Email
    Dorian Vasko,,Audit,,soon,25:00,dv@`);

  expect(row).toMatchObject({
    name: 'Dorian Vasko',
    messages: [
      'Email "dv@": Enter a valid email',
      'Enter the host',
      'Enter the destination',
      '"soon" is not a date. Write it as YYYY-MM-DD.',
      '"25:00" is not a time. Write it as 14:30 or 2:30 pm.',
    ],
  });
});
