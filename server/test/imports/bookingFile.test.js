import { buildImportTemplate, IMPORT_KINDS } from '@gatebook/domain/imports';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { ApiError } from '../../src/http/errors.js';
import { FUZZ_SEED } from '../support/fuzzSeed.js';
import { parseBookingFile, parseBookingRows } from '../support/importFixtures.js';

const IMPORT_TEMPLATE = buildImportTemplate(IMPORT_KINDS.bookings);
const HEADER = 'Name,Host,Purpose,Destination,Date,Time';
const ROW = 'Noemí Díaz,Priya Nair,Audit,Level 4,2027-03-04,09:30';
const VALID_FILE = `${HEADER}\n${ROW}\n`;

const EXPECTED_BOOKING = {
  visitor: { fullName: 'Noemí Díaz', phone: null, email: null, company: null },
  hostName: 'Priya Nair',
  purpose: 'Audit',
  destination: 'Level 4',
  scheduledAt: new Date('2027-03-04T01:30:00Z'),
  vehicle: null,
  bookingCode: null,
};

async function parseExtraCells(headers, cells) {
  const [row] = await parseBookingRows(`${HEADER},${headers}\n${ROW},${cells}`);
  return row;
}

describe('file parsing', () => {
  test.for(
    Object.entries({
      'no changes': VALID_FILE,
      'the template as its header': IMPORT_TEMPLATE + ROW,
      semicolons: VALID_FILE.replaceAll(',', ';'),
      tabs: VALID_FILE.replaceAll(',', '\t'),
      CRLF: VALID_FILE.replaceAll('\n', '\r\n'),
      CR: VALID_FILE.replaceAll('\n', '\r'),
      'a byte-order mark': `\ufeff${VALID_FILE}`,
      'a title with another delimiter': `Visitors, March, 2027\n\n${VALID_FILE.replaceAll(',', ';')}`,
      'empty rows': `${HEADER}\n\n,,,,,\n${ROW}\n \n`,
      'a separator line': `${HEADER}\n-----\n${ROW}`,
      'a repeated header': `${VALID_FILE}${HEADER}\n`,
      'trailing delimiters': `${HEADER}\n${ROW},,\n`,
      'an extra column': `Notes,${HEADER}\nVIP,${ROW}`,
      'reversed columns': [HEADER, ROW].map((line) => line.split(',').reverse()).join('\n'),
      'other header spellings': ` VISITOR_NAME ,host name,Purpose*,destination,DATE,time\n${ROW}`,
      'spaces before quoted values': VALID_FILE.replace(',Audit', ', "Audit"'),
      'decomposed accents': VALID_FILE.normalize('NFD'),
      'non-breaking spaces': VALID_FILE.replaceAll(' ', '\u00a0'),
      'two name columns': VALID_FILE.replace('Name', 'Last name,First name').replace(
        'Noemí Díaz',
        'Díaz,Noemí'
      ),
      'a first name in Name, beside Surname': `${HEADER},Surname\n${ROW.replace(' Díaz', '')},Díaz`,
      'a whole name in Name, beside Surname': `${HEADER},Surname\n${ROW},Díaz`,
      'a delimiter line': `sep=,\n${VALID_FILE}`,
      'a German total row': `${VALID_FILE}Summe,1`,
      'an unused numbered row': `No.,${HEADER}\n1,${ROW}\n2,,0,,,,`,
      'a footer': `${VALID_FILE}Page 1 of 2\nGenerated on 08/01/2027 by HR`,
      'a total row': `${VALID_FILE}Total,1`,
      'one column for date and time': VALID_FILE.replace('Date,', 'Date & ').replace(',09', ' 09'),
    })
  )('parses the same booking from a file with %s', async ([, content]) => {
    const rows = await parseBookingRows(content);

    expect(rows.map((row) => row.record)).toEqual([EXPECTED_BOOKING]);
  });

  test('numbers rows as a spreadsheet does, where a multiline cell is one row', async () => {
    const content = `Visitors\n\n${HEADER},Notes\n${ROW},"first\r\nsecond"\n\n${ROW}`;

    const rows = await parseBookingRows(content);

    expect(rows.map((row) => row.line)).toEqual([4, 6]);
  });

  test('returns unknown headers in ignoredColumns', async () => {
    const { ignoredColumns } = await parseBookingFile(`${HEADER},Notes\n${ROW},VIP`);

    expect(ignoredColumns).toEqual(['Notes']);
  });

  test('marks a row invalid when an unquoted comma shifts its cells', async () => {
    const rows = await parseBookingRows(`Date,Time,Name,Host,Purpose,Destination,Company
      2027-03-04,09:30,Díaz, Noemí,Priya Nair,Audit,Level 4,
      2027-03-04,09:30,Jonas Berg,Priya Nair,Audit,Level 4,`);

    expect(rows.map((row) => row.status)).toEqual(['invalid', 'new']);
  });

  test.for([
    ['Windows-1252', Buffer.from(VALID_FILE, 'latin1'), 'Save As, then CSV UTF-8'],
    ['UTF-16', Buffer.from(`\ufeff${VALID_FILE}`, 'utf16le'), 'Save As, then CSV UTF-8'],
    ['no content', '', 'This file has no bookings'],
    ['only a header', IMPORT_TEMPLATE, 'This file has no bookings'],
    ['a missing column', VALID_FILE.replace('Host', 'Contact'), 'has no column for: Host'],
    [
      'a repeated column',
      `${HEADER},Name\n${ROW},Ana`,
      '"Name" and "Name (column G)" mean the same',
    ],
    ['an unclosed quote', `${VALID_FILE}"${ROW}\n${ROW}`, 'Row 3 has a quotation mark'],
  ])('throws a specific error for a file with %s', async ([, content, message]) => {
    await expect(parseBookingFile(content)).rejects.toThrow(message);
  });
});

describe('cell parsing', () => {
  test.for([
    ['012-555 0142', '012-555 0142'],
    ["'+60 12 555", '+60 12 555'],
    ['="0125550142"', '0125550142'],
    ['125550142.0', '125550142'],
    ['"125,550,142"', '125550142'],
    ['012-555 0142 / 012-555 0143', '012-555 0142'],
    ['+49 171/5550142', '+49 171/5550142'],
    ['N/A', null],
  ])('parses the phone %s as %s', async ([cell, phone]) => {
    const { record } = await parseExtraCells('Phone', cell);

    expect(record.visitor.phone).toBe(phone);
  });

  test('parses the vehicle type case-insensitively', async () => {
    const { record } = await parseExtraCells('Plate,Vehicle type', 'wxy 4821,VAN');

    expect(record.vehicle).toEqual({ plate: 'WXY 4821', type: 'van', colour: null });
  });

  test('parses the plate "No car" as no vehicle', async () => {
    const { record } = await parseExtraCells('Plate', 'No car');

    expect(record.vehicle).toBeNull();
  });

  test('compacts a plate', async () => {
    const { record } = await parseExtraCells('Plate', 'MH 12 AB 4821');

    expect(record.vehicle.plate).toBe('MH12AB4821');
  });

  test.for([
    ['Status', 'Confirmed', []],
    ['Status', 'Tentative', ['The file gives its status as "Tentative"']],
    ['Canceled', 'false', []],
    ['Statut', 'Confirmé', []],
    ['Notes', 'Replaces the cancelled audit', []],
  ])('accepts a row whose %s is %s', async ([header, cell, messages]) => {
    expect(await parseExtraCells(header, cell)).toMatchObject({ status: 'new', messages });
  });

  test('defaults the vehicle type to "other" and sets a message', async () => {
    expect(await parseExtraCells('Plate', 'WXY 4821')).toMatchObject({
      messages: ['No vehicle type, so it is saved as Other'],
      record: { vehicle: { type: 'other' } },
    });
  });

  test.for([
    ['Phone', '6.01256E+10', 'Phone "6.01256E+10": The spreadsheet shortened this number'],
    ['Phone', '-898', 'Phone "-898": The spreadsheet calculated this number'],
    ['Phone', '0.0216216', 'The spreadsheet calculated this number'],
    ['Phone', '413', 'This is too short'],
    ['Company', '???', 'Letters were replaced with ?'],
    ['Company', 'M?ller', 'Letters were replaced with ?'],
    ['Company', 'DÃ\u00adaz', 'Some letters are garbled'],
    ['Company', 'é™ˆä¼Ÿ', 'Some letters are garbled'],
    ['Company', 'Berg &amp; Lund', 'Remove the web page code'],
    ['Status', 'Cancelled', 'Status "Cancelled": This row is left out'],
    ['Status', 'Storniert', 'clear the status or skip that column'],
    ['Canceled', 'TRUE', 'Cancelled "TRUE": This row is left out'],
    ['Attendee Status', 'Not Attending', 'This row is left out'],
    ['Remarks', 'CANCELLED', '"CANCELLED": This row is left out'],
    ['Subject', 'Canceled: Audit', 'This row is left out'],
    ['Company', 'Jurvik (cancelled)', 'This row is left out'],
    ['Booking code', '12-Mar', 'The spreadsheet turned this into a date'],
    ['Phone', '2027-03-12', 'The spreadsheet turned this into a date'],
    ['Email', 'nd_example.com#EXT#@example.org', "This is a guest's Microsoft account"],
    ['Time zone', 'IST', 'Write it like Europe/Berlin'],
    ['Email', 'noemi@', 'Email "noemi@": Enter a valid email'],
    ['Company', '#REF!', 'Replace this spreadsheet error'],
    ['Company', 'M\ufffdller', 'A character is unreadable'],
    ['Company', 'a\0b', 'A character is unreadable'],
    ['Plate,Vehicle type', 'WXY 4821,boat', 'Use one of car, motorcycle, truck, van, other'],
  ])('marks a row invalid when %s is %j', async ([headers, cells, message]) => {
    expect(await parseExtraCells(headers, cells)).toMatchObject({
      status: 'invalid',
      messages: [expect.stringContaining(message)],
    });
  });
});

test('returns rows or throws ApiError for any text inserted into a valid file', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(VALID_FILE.length), fc.string(), (index, text) =>
      parseBookingRows(VALID_FILE.slice(0, index) + text + VALID_FILE.slice(index)).then(
        (rows) => rows.length > 0,
        (error) => error instanceof ApiError
      )
    ),
    { numRuns: 500, seed: FUZZ_SEED }
  );
});
