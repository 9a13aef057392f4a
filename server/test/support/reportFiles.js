import { inflateSync } from 'node:zlib';
import Papa from 'papaparse';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { readSheet } from 'read-excel-file/node';

import { db } from './testServer.js';
import { createWalkIn } from './visitFixtures.js';

/** 09:00 on 2 March at the default site, which is within the default range of `requestReport`. */
export const MARCH_TIMESTAMP = '2026-03-02T09:00:00+08:00';

export function buildReportQuery(user, fields) {
  const range = { from: '2026-03-01', to: '2026-03-31' };
  return { type: 'visit', format: 'csv', siteId: user.siteIds[0], ...range, ...fields };
}

export function requestReport(user, fields) {
  return user.get('/reports', buildReportQuery(user, fields));
}

/** Returns the rows as objects keyed by header. */
export async function readCsvRows(user, fields) {
  const { text } = await requestReport(user, fields).expect(200);
  const { data, errors } = Papa.parse(text, { header: true, skipEmptyLines: true });
  if (errors.length > 0) throw new Error(`Invalid CSV: ${errors[0].message}`);
  return data;
}

/** Returns the cells of each row, starting with the header. */
export async function readWorksheet(user, fields) {
  const { body } = await requestReport(user, { ...fields, format: 'xlsx' })
    .responseType('blob')
    .expect(200);
  return readSheet(body);
}

/** Returns the rows as objects keyed by header. */
export async function readWorkbookRows(user, fields) {
  const [headers, ...rows] = await readWorksheet(user, fields);
  return rows.map((row) =>
    Object.fromEntries(headers.map((header, index) => [header, row[index]]))
  );
}

export async function downloadPdf(user, fields) {
  const { body } = await requestReport(user, { ...fields, format: 'pdf' })
    .buffer()
    .expect(200);
  return body;
}

/** Returns each page's text in drawing order, with one space between lines and cells. */
export async function extractPageTexts(file) {
  const document = await getDocument(new Uint8Array(file)).promise;
  const pageTexts = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
    const { items } = await (await document.getPage(pageNumber)).getTextContent();
    pageTexts.push(
      items
        .map((item) => item.str)
        .join(' ')
        .replace(/ +/g, ' ')
    );
  }
  await document.destroy();
  return pageTexts;
}

export function countImages(file) {
  return file.toString('latin1').split('/Subtype /Image').length - 1;
}

export async function readPdfPages(user, fields) {
  return extractPageTexts(await downloadPdf(user, fields));
}

export async function readPdfText(user, fields) {
  return (await readPdfPages(user, fields)).join(' ');
}

/** Returns the ActualText of each span of shaped text, which pdf.js does not report. */
export async function readPdfActualTexts(user, fields) {
  const file = (await downloadPdf(user, fields)).toString('latin1');
  const content = [...file.matchAll(/\/FlateDecode\s*>>\s*stream\n(.*?)\nendstream/gs)]
    .map(([, stream]) => inflateSync(Buffer.from(stream, 'latin1')))
    .map((bytes) => bytes.toString('latin1'))
    .join('');
  const escapes = { n: '\n', r: '\r', t: '\t', b: '\b', f: '\f' };
  return [...content.matchAll(/\/ActualText \(((?:\\.|[^\\)])*)\)/gs)].map(([, literal]) => {
    const bytes = literal.replace(/\\(.)/gs, (_, character) => escapes[character] ?? character);
    return new TextDecoder('utf-16be').decode(Buffer.from(bytes, 'latin1'));
  });
}

/** Adds `visitCount` visits in March, whose hosts are "Host 1", "Host 2" and so on, in time order. */
export async function insertNumberedVisits(guard, visitCount) {
  const visit = await createWalkIn(guard, { hostName: 'Host 1', checkInAt: MARCH_TIMESTAMP });
  await db.query(
    `INSERT INTO visits (id, site_id, visitor_id, host_name, purpose, destination, status,
       check_in_at, check_in_by, search_text)
     SELECT gen_random_uuid(), site_id, visitor_id, 'Host ' || number, purpose, destination, status,
       check_in_at + number * interval '1 second', check_in_by, search_text
     FROM visits, generate_series(2, $2) AS number WHERE id = $1`,
    [visit.id, visitCount]
  );
}

/** Adds `incidentCount` incidents in March, five minutes apart. */
export async function insertIncidents(user, incidentCount, description) {
  await db.query(
    `INSERT INTO incidents (id, site_id, reporter_id, category, severity, description, created_at)
     SELECT gen_random_uuid(), $1, $2, 'other', 'low', $3,
       $4::timestamptz + number * interval '5 minutes'
     FROM generate_series(1, $5) AS number`,
    [user.siteIds[0], user.id, description, MARCH_TIMESTAMP, incidentCount]
  );
}
