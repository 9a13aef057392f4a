import { DateTime } from 'luxon';

import { lockSite } from '../sites/queries.js';
import { getSite } from '../sites/service.js';
import { parseImportFile } from './parseFile.js';
import { filterRows, listNewRecords, mapNewRows } from './rows.js';

/** Parses the upload, and does the other slow work that needs no transaction. */
export async function prepareImport(definition, { db, user, file, body }) {
  const site = await getSite(db, user, body.siteId);
  const today = DateTime.now().setZone(site.timezone).toISODate();
  const lookups = await definition.loadLookups?.(db, user, site.id);
  const context = { ...body, user, site, today, ...lookups };
  const { rows, ...summary } = await parseImportFile(definition, file, context);
  const preparation = !body.dryRun && (await definition.prepareSave?.(listNewRecords(rows)));
  return { context: { ...context, ...preparation }, summary, rows };
}

/** Returns `{rows, importId}`, where each new row has its record as it was saved. */
async function saveNewRows(definition, db, user, rows, context) {
  const newRecords = listNewRecords(rows);
  if (newRecords.length === 0) return { rows };
  const { records = newRecords, importId } =
    (await definition.saveRecords(db, user, context.siteId, newRecords, context)) ?? {};
  const savedRecords = new Map(newRecords.map((record, index) => [record, records[index]]));
  const savedRows = mapNewRows(rows, (row) => ({ ...row, record: savedRecords.get(row.record) }));
  return { rows: savedRows, importId };
}

function formatRow({ recordKey }, { record, ...row }) {
  return { ...row, message: row.messages.join('\n') || null, [recordKey]: record };
}

/** @param input The result of `prepareImport`. */
export async function importRows(definition, db, user, input) {
  const { site, dryRun } = input.context;
  // Serializes a site's imports, so that each one sees the records of the previous one.
  if (!dryRun) await lockSite(db, site.id);
  const classifiedRows = await definition.classifyRows(db, input.rows, input.context);
  const { rows, importId = null } = dryRun
    ? { rows: classifiedRows }
    : await saveNewRows(definition, db, user, classifiedRows, input.context);
  return {
    importId,
    newCount: filterRows(rows, 'new').length,
    duplicateCount: filterRows(rows, 'duplicate').length,
    invalidCount: filterRows(rows, 'invalid').length,
    ...input.summary,
    rows: rows.map((row) => formatRow(definition, row)),
  };
}
