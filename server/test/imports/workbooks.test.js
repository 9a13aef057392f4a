import { unzipSync, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';

import { parseBookingFile, parseBookingRows } from '../support/importFixtures.js';

const HEADERS = ['Name', 'Host', 'Purpose', 'Destination', 'Date', 'Time'];
const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const OVERSIZED_LENGTH = 21 * 1024 * 1024;

function readSample(fileName) {
  return readFileSync(new URL(`samples/${fileName}`, import.meta.url));
}

function buildRow(date, time, name = 'Jonas Berg') {
  return [name, 'Priya Nair', 'Audit', 'Lobby', date, time];
}

function buildDateCell(isoText) {
  return { value: new Date(isoText), format: 'dd/mm/yyyy hh:mm' };
}

function buildWorkbook(rows) {
  return writeWorkbook([HEADERS, ...rows]).toBuffer();
}

function replaceXml(file, path, pattern, replacement) {
  const entries = unzipSync(file);
  const xml = String(Buffer.from(entries[path]));
  expect(xml).toMatch(pattern);
  return zipSync({ ...entries, [path]: Buffer.from(xml.replace(pattern, replacement)) });
}

function buildWeeklyWorkbook() {
  return writeWorkbook([
    { sheet: 'Notes', data: [['Fill in one sheet a week']] },
    { sheet: 'Week 1', data: [HEADERS, buildRow('2027-03-18', '14:30')] },
    { sheet: 'Week 2', data: [HEADERS, buildRow('2027-03-25', '14:30', 'Petra Lindqvist')] },
  ]).toBuffer();
}

/** An archive whose entry header and directory both state `declaredSize` as the unzipped size. */
function buildArchive(xml, declaredSize = xml.length) {
  const archive = Buffer.from(zipSync({ [SHEET_PATH]: Buffer.from(xml) }, { level: 1 }));
  archive.writeUInt32LE(declaredSize, 22);
  archive.writeUInt32LE(declaredSize, archive.lastIndexOf('PK\x01\x02') + 24);
  return archive;
}

// LibreOffice Calc saved bookings.xlsx from bookings.csv, with date, time and number cells.
test('a workbook gives the rows of the CSV file from which it was saved', async () => {
  const rows = await parseBookingRows(readSample('bookings.xlsx'));

  expect(rows.map((row) => row.status)).toEqual(['new', 'new', 'new', 'new']);
  expect(rows).toEqual(await parseBookingRows(readSample('bookings.csv')));
});

test('parses a date and time cell as site-local time', async () => {
  const file = await buildWorkbook([buildRow(buildDateCell('2027-03-25T09:10:00Z'), null)]);

  const [{ record }] = await parseBookingRows(file);

  expect(record.scheduledAt).toEqual(new Date('2027-03-25T01:10:00Z'));
});

test('rejects a row with an error cell in an optional column', async () => {
  const file = replaceXml(
    readSample('bookings.xlsx'),
    SHEET_PATH,
    't="n"><v>480215',
    't="e"><v>#REF!'
  );

  const rows = await parseBookingRows(file);

  expect(rows[1].messages).toEqual([
    'Booking code "#REF!": Replace this spreadsheet error with the value',
  ]);
});

test.for([
  [42, '0000', '0042'],
  [480215, '0000', '480215'],
  [42, '000\\-000', '000-042'],
  [42, '"BK-"0000', 'BK-0042'],
  [42, '####', '42'],
  [1042, '#,##0.00', '1042'],
])('reads the number %i with the format %s as the code %s', async ([value, format, code]) => {
  const file = await writeWorkbook([
    [...HEADERS, 'Booking code'],
    [...buildRow('2027-03-25', '14:30'), { value, format }],
  ]).toBuffer();

  const [{ record }] = await parseBookingRows(file);

  expect(record.bookingCode).toBe(code);
});

test('reports a time cell of 2:30 as ambiguous', async () => {
  const file = await buildWorkbook([buildRow('2027-03-25', { value: 2.5 / 24, format: 'hh:mm' })]);

  expect(await parseBookingFile(file)).toMatchObject({
    ambiguousTime: '2:30',
    rows: [{ status: 'invalid' }],
  });
});

test('rejects a date cell beside a date that the spreadsheet left as text', async () => {
  const file = await buildWorkbook([
    buildRow(buildDateCell('2027-02-04'), '14:30'),
    buildRow('25/04/2027', '14:30'),
  ]);

  expect(await parseBookingRows(file)).toMatchObject([
    { messages: [expect.stringContaining('may have swapped day and month in 4 February 2027')] },
    { status: 'new' },
  ]);
});

test.for([
  [undefined, 'Jonas Berg'],
  ['Week 2', 'Petra Lindqvist'],
])('reads one sheet for the sheetName %s', async ([sheetName, name]) => {
  const file = await buildWeeklyWorkbook();

  expect(await parseBookingRows(file, { sheetName })).toMatchObject([{ name }]);
});

test('does not select a hidden sheet', async () => {
  const file = replaceXml(
    await buildWeeklyWorkbook(),
    'xl/workbook.xml',
    'name="Week 1"',
    '$& state="hidden"'
  );

  expect(await parseBookingRows(file)).toMatchObject([{ name: 'Petra Lindqvist' }]);
});

test('skips a chart sheet', async () => {
  const file = replaceXml(
    await buildWeeklyWorkbook(),
    'xl/_rels/workbook.xml.rels',
    'relationships/worksheet',
    'relationships/chartsheet'
  );

  const { mapping } = await parseBookingFile(file);

  expect(mapping.sheetNames).toEqual(['Week 1', 'Week 2']);
});

test('parses a workbook that LibreOffice saved with the 1904 date system', async () => {
  const [{ record }] = await parseBookingRows(readSample('bookings1904.xlsx'));

  expect(record.scheduledAt).toEqual(new Date('2027-03-25T06:30:00Z'));
});

test('applies a merged cell to each of its rows', async () => {
  const file = await buildWorkbook([
    buildRow({ value: '2027-03-25', rowSpan: 2 }, '14:30'),
    buildRow(null, '15:30'),
    buildRow(null, '16:30'),
  ]);

  const rows = await parseBookingRows(file);

  expect(rows.map((row) => row.messages)).toEqual([[], [], ['Enter the date']]);
});

test('rejects a hidden row', async () => {
  const file = replaceXml(
    await buildWorkbook([buildRow('2027-03-25', '14:30')]),
    SHEET_PATH,
    '<row r="2"',
    '$& hidden="1"'
  );

  const [row] = await parseBookingRows(file);

  expect(row).toMatchObject({ status: 'invalid', messages: [expect.stringContaining('hidden')] });
});

test('rejects a row with strikethrough text', async () => {
  const file = await buildWorkbook([
    buildRow('2027-03-25', '14:30', { value: 'Jonas Berg', fontWeight: 'bold' }),
    buildRow('2027-03-25', '14:30', { value: 'Li Na', textDecoration: { strikethrough: true } }),
  ]);

  expect(await parseBookingRows(file)).toMatchObject([
    { status: 'new' },
    { status: 'invalid', messages: [expect.stringContaining('crossed-out')] },
  ]);
});

test.for([
  ['states its size', OVERSIZED_LENGTH],
  ['understates its size', 1000],
])('rejects an oversized workbook that %s', async ([, declaredSize]) => {
  const file = buildArchive(Buffer.alloc(OVERSIZED_LENGTH), declaredSize);

  await expect(parseBookingFile(file)).rejects.toThrow('at most 20 MB once unzipped');
});

test('rejects a small workbook whose cells repeat one long text', async () => {
  const file = await buildWorkbook(Array(700).fill(['x'.repeat(32_000)]));

  await expect(parseBookingFile(file)).rejects.toThrow('at most 20 MB once unzipped');
});

test('rejects a small workbook with a value in the last cell of a sheet', async () => {
  const file = buildArchive('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>');

  await expect(parseBookingFile(file)).rejects.toThrow('cells far outside its list');
});

test.for([4, 40, 3000])('rejects a workbook that is truncated to %i bytes', async (length) => {
  const file = readSample('bookings.xlsx').subarray(0, length);

  await expect(parseBookingFile(file)).rejects.toThrow('it is damaged');
});
