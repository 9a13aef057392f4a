import { IMPORT_TEMPLATE } from '@gatebook/domain/bookingImport';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { parseBookingFile } from '../../src/bookingImport/bookingRows.js';
import { ApiError } from '../../src/http/errors.js';
import { FUZZ_SEED } from '../support/fuzzSeed.js';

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

function parseFile(content) {
  return parseBookingFile(Buffer.from(content), { timezone: 'Asia/Kuala_Lumpur' });
}

function parseExtraCells(headers, cells) {
  return parseFile(`${HEADER},${headers}\n${ROW},${cells}`).rows[0];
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
      'one column for date and time': VALID_FILE.replace('Date,', 'Date & ').replace(',09', ' 09'),
    })
  )('parses the same booking from a file with %s', ([, content]) => {
    expect(parseFile(content).rows.map((row) => row.booking)).toEqual([EXPECTED_BOOKING]);
  });

  test('counts title lines, empty lines and multiline cells in line numbers', () => {
    const content = `Visitors\n\n${HEADER},Notes\n${ROW},"first\r\nsecond"\n\n${ROW}`;

    expect(parseFile(content).rows.map((row) => row.line)).toEqual([4, 7]);
  });

  test('returns unknown headers in ignoredColumns', () => {
    expect(parseFile(`${HEADER},Notes\n${ROW},VIP`).ignoredColumns).toEqual(['Notes']);
  });

  test('marks a row invalid when an unquoted comma shifts its cells', () => {
    const { rows } = parseFile(`Date,Time,Name,Host,Purpose,Destination,Company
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
    ['a repeated column', `${HEADER},Name\n${ROW},Ana`, '"Name" and "Name" mean the same'],
    ['Name beside Surname', `${HEADER},Surname\n${ROW},Lund`, 'both First name and Last name'],
    ['an unclosed quote', `${VALID_FILE}"${ROW}\n${ROW}`, 'Line 3 has a quotation mark'],
  ])('throws a specific error for a file with %s', ([, content, message]) => {
    expect(() => parseFile(content)).toThrow(message);
  });
});

describe('cell parsing', () => {
  test.for([
    ['012-555 0142', '012-555 0142'],
    ["'+60 12 555", '+60 12 555'],
    ['="0125550142"', '0125550142'],
    ['125550142.0', '125550142'],
    ['N/A', null],
  ])('parses the phone %s as %s', ([cell, phone]) => {
    expect(parseExtraCells('Phone', cell).booking.visitor.phone).toBe(phone);
  });

  test('parses the vehicle type case-insensitively', () => {
    const { booking } = parseExtraCells('Plate,Vehicle type', 'wxy 4821,VAN');

    expect(booking.vehicle).toEqual({ plate: 'WXY 4821', type: 'van', colour: null });
  });

  test('defaults the vehicle type to "other" and sets a message', () => {
    expect(parseExtraCells('Plate', 'WXY 4821')).toMatchObject({
      message: 'No vehicle type, so it is saved as Other',
      booking: { vehicle: { type: 'other' } },
    });
  });

  test.for([
    ['Phone', '6.01256E+10', 'Phone "6.01256E+10": The spreadsheet shortened this number'],
    ['Email', 'noemi@', 'Email "noemi@": Enter a valid email'],
    ['Company', '#REF!', 'Replace this spreadsheet error'],
    ['Company', 'M\ufffdller', 'A character is unreadable'],
    ['Company', 'a\0b', 'A character is unreadable'],
    ['Plate,Vehicle type', 'WXY 4821,boat', 'Use one of car, motorcycle, truck, van, other'],
  ])('marks a row invalid when %s is %j', ([headers, cells, message]) => {
    expect(parseExtraCells(headers, cells)).toMatchObject({
      status: 'invalid',
      message: expect.stringContaining(message),
    });
  });
});

test('returns rows or throws ApiError for any text inserted into a valid file', () => {
  fc.assert(
    fc.property(fc.nat(VALID_FILE.length), fc.string(), (index, text) => {
      try {
        return (
          parseFile(VALID_FILE.slice(0, index) + text + VALID_FILE.slice(index)).rows.length > 0
        );
      } catch (error) {
        return error instanceof ApiError;
      }
    }),
    { numRuns: 500, seed: FUZZ_SEED }
  );
});
