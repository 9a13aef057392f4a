import { IMPORT_TEMPLATE } from '@gatebook/domain/bookingImport';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { parseBookingFile } from '../../src/bookingImport/bookingRows.js';
import { ApiError } from '../../src/http/errors.js';
import { FUZZ_SEED } from '../support/fuzzSeed.js';

const HEADER = 'Name,Host,Purpose,Destination,Date,Time';
const ROW = 'Noemí Díaz,Priya Nair,Audit,Level 4,2027-03-04,09:30';
const CLEAN_FILE = `${HEADER}\n${ROW}\n`;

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

describe('the layout', () => {
  test.for(
    Object.entries({
      'no changes': CLEAN_FILE,
      'the template as its header': IMPORT_TEMPLATE + ROW,
      semicolons: CLEAN_FILE.replaceAll(',', ';'),
      tabs: CLEAN_FILE.replaceAll(',', '\t'),
      CRLF: CLEAN_FILE.replaceAll('\n', '\r\n'),
      CR: CLEAN_FILE.replaceAll('\n', '\r'),
      'a byte-order mark': `\ufeff${CLEAN_FILE}`,
      'a title with another delimiter': `Visitors, March, 2027\n\n${CLEAN_FILE.replaceAll(',', ';')}`,
      'empty rows': `${HEADER}\n\n,,,,,\n${ROW}\n \n`,
      'a separator line': `${HEADER}\n-----\n${ROW}`,
      'a repeated header': `${CLEAN_FILE}${HEADER}\n`,
      'trailing delimiters': `${HEADER}\n${ROW},,\n`,
      'an extra column': `Notes,${HEADER}\nVIP,${ROW}`,
      'reversed columns': [HEADER, ROW].map((line) => line.split(',').reverse()).join('\n'),
      'other header spellings': ` VISITOR_NAME ,host name,Purpose*,destination,DATE,time\n${ROW}`,
      'spaces before quoted values': CLEAN_FILE.replace(',Audit', ', "Audit"'),
      'decomposed accents': CLEAN_FILE.normalize('NFD'),
      'non-breaking spaces': CLEAN_FILE.replaceAll(' ', '\u00a0'),
      'two name columns': CLEAN_FILE.replace('Name', 'Last name,First name').replace(
        'Noemí Díaz',
        'Díaz,Noemí'
      ),
      'one column for date and time': CLEAN_FILE.replace('Date,', 'Date & ').replace(',09', ' 09'),
    })
  )('of a file with %s gives the same booking', ([, content]) => {
    expect(parseFile(content).rows.map((row) => row.booking)).toEqual([EXPECTED_BOOKING]);
  });

  test('counts title, empty and continued lines in line numbers', () => {
    const content = `Visitors\n\n${HEADER},Notes\n${ROW},"first\r\nsecond"\n\n${ROW}`;

    expect(parseFile(content).rows.map((row) => row.line)).toEqual([4, 7]);
  });

  test('lists the ignored columns', () => {
    expect(parseFile(`${HEADER},Notes\n${ROW},VIP`).ignoredColumns).toEqual(['Notes']);
  });

  test('invalidates a row that an unquoted comma has shifted', () => {
    const { rows } = parseFile(`Date,Time,Name,Host,Purpose,Destination,Company
      2027-03-04,09:30,Díaz, Noemí,Priya Nair,Audit,Level 4,
      2027-03-04,09:30,Jonas Berg,Priya Nair,Audit,Level 4,`);

    expect(rows.map((row) => row.status)).toEqual(['invalid', 'new']);
  });

  test.for([
    ['Windows-1252', Buffer.from(CLEAN_FILE, 'latin1'), 'Save As, then CSV UTF-8'],
    ['UTF-16', Buffer.from(`\ufeff${CLEAN_FILE}`, 'utf16le'), 'Save As, then CSV UTF-8'],
    ['no content', '', 'This file has no bookings'],
    ['only a header', IMPORT_TEMPLATE, 'This file has no bookings'],
    ['a missing column', CLEAN_FILE.replace('Host', 'Contact'), 'has no column for: Host'],
    ['a repeated column', `${HEADER},Name\n${ROW},Ana`, '"Name" and "Name" mean the same'],
    ['Name beside Surname', `${HEADER},Surname\n${ROW},Lund`, 'both First name and Last name'],
    ['an unclosed quote', `${CLEAN_FILE}"${ROW}\n${ROW}`, 'Line 3 has a quotation mark'],
  ])('with %s is refused with its cause', ([, content, message]) => {
    expect(() => parseFile(content)).toThrow(message);
  });
});

describe('a cell', () => {
  test.for([
    ['012-555 0142', '012-555 0142'],
    ["'+60 12 555", '+60 12 555'],
    ['="0125550142"', '0125550142'],
    ['125550142.0', '125550142'],
    ['N/A', null],
  ])('with the phone %s gives %s', ([cell, phone]) => {
    expect(parseExtraCells('Phone', cell).booking.visitor.phone).toBe(phone);
  });

  test('with a vehicle type ignores its case', () => {
    const { booking } = parseExtraCells('Plate,Vehicle type', 'wxy 4821,VAN');

    expect(booking.vehicle).toEqual({ plate: 'WXY 4821', type: 'van', colour: null });
  });

  test('with a plate and no vehicle type says which type is saved', () => {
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
  ])('under %s with %j invalidates its row', ([headers, cells, message]) => {
    expect(parseExtraCells(headers, cells)).toMatchObject({
      status: 'invalid',
      message: expect.stringContaining(message),
    });
  });
});

test('any edit of a file gives rows or an API error', () => {
  fc.assert(
    fc.property(fc.nat(CLEAN_FILE.length), fc.string(), (index, text) => {
      try {
        return (
          parseFile(CLEAN_FILE.slice(0, index) + text + CLEAN_FILE.slice(index)).rows.length > 0
        );
      } catch (error) {
        return error instanceof ApiError;
      }
    }),
    { numRuns: 500, seed: FUZZ_SEED }
  );
});
