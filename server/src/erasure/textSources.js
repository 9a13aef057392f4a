/**
 * A column whose free text can name any visitor.
 *
 * @typedef {object} TextSource
 * @property {string} table
 * @property {string} field The text's name in requests and audit rows.
 * @property {string} column An SQL expression.
 * @property {string} assignment The SQL that sets `column` to `new_text`.
 * @property {string} recordType That of the record that shows the text.
 * @property {string} recordId The column with that record's ID.
 * @property {string} rowId The column with the ID by which an erasure finds a visitor's own rows.
 * @property {string} writtenAt An SQL expression.
 * @property {string} siteId An SQL expression.
 * @property {string} condition Selects the rows that are searched.
 * @property {boolean} [isIndexed] The table has an index on `site_id` and `column`.
 */

/** Many records of a site have the same text in these fields, such as the purpose "Delivery". */
export const REPEATED_FIELDS = ['purpose', 'destination', 'hostName', 'groupName'];

const VISIT_DETAIL_FIELDS = ['purpose', 'destination', 'hostName'];

const ROLL_CALL_PEOPLE = {
  table: 'roll_call_people',
  recordType: 'roll_call',
  recordId: 'roll_call_id',
  rowId: 'id',
  writtenAt: '(SELECT started_at FROM roll_calls WHERE roll_calls.id = roll_call_id)',
  siteId: '(SELECT site_id FROM roll_calls WHERE roll_calls.id = roll_call_id)',
};

/** In their writers' lock order. */
const FREE_TEXT_TABLES = [
  {
    table: 'recurring_passes',
    fields: [...VISIT_DETAIL_FIELDS, 'groupName', 'gateNote'],
    recordType: 'recurring_pass',
  },
  { table: 'visits', fields: VISIT_DETAIL_FIELDS, recordType: 'visit', isIndexed: true },
  { table: 'visits', fields: ['gateNote', 'correctionReason'], recordType: 'visit' },
  {
    table: 'merged_check_ins',
    fields: VISIT_DETAIL_FIELDS,
    jsonColumn: 'walk_in',
    recordType: 'visit',
    recordId: 'visit_id',
    writtenAt: 'check_in_at',
    siteId: '(SELECT site_id FROM visits WHERE visits.id = visit_id)',
  },
  {
    table: 'fee_collections',
    fields: ['waiverReason'],
    recordType: 'fee_collection',
    writtenAt: 'collected_at',
  },
  { table: 'watchlist_entries', fields: ['reason'], recordType: 'watchlist_entry' },
  {
    table: 'watchlist_matches',
    fields: ['admissionReason'],
    recordType: 'watchlist_match',
    writtenAt: 'occurred_at',
  },
  {
    table: 'incidents',
    fields: ['description', 'locationText', 'closingNote'],
    recordType: 'incident',
  },
  { table: 'incident_comments', fields: ['text'], recordType: 'incident', recordId: 'incident_id' },
  { table: 'site_notes', fields: ['text'], recordType: 'site_note' },
  {
    table: 'missed_patrol_reasons',
    fields: ['reason'],
    recordType: 'missed_patrol_reason',
    writtenAt: 'due_at',
  },
  {
    table: 'time_entries',
    fields: ['overrideReason', 'correctionReason'],
    recordType: 'time_entry',
    writtenAt: 'at',
  },
  {
    table: 'daily_reports',
    fields: ['summary', 'notes'],
    recordType: 'daily_report',
    writtenAt: 'submitted_at',
  },
  {
    table: 'replaced_report_texts',
    fields: ['summary', 'notes'],
    recordType: 'daily_report',
    recordId: 'report_id',
    writtenAt: 'submitted_at',
    siteId: '(SELECT site_id FROM daily_reports WHERE daily_reports.id = report_id)',
  },
  { ...ROLL_CALL_PEOPLE, fields: ['destination', 'hostName'] },
  {
    ...ROLL_CALL_PEOPLE,
    fields: ['fullName'],
    condition: "kind = 'unlisted'",
  },
];

function buildColumnSql(field, jsonColumn) {
  if (jsonColumn) {
    return {
      column: `(${jsonColumn} ->> '${field}')`,
      assignment: `${jsonColumn} = jsonb_set(${jsonColumn}, '{${field}}', to_jsonb(new_text))`,
    };
  }
  const column = field.replace(/[A-Z]/g, '_$&').toLowerCase();
  return { column, assignment: `${column} = new_text` };
}

function buildSources({ fields, jsonColumn, recordId = 'id', ...table }) {
  const defaults = {
    rowId: recordId,
    writtenAt: 'created_at',
    siteId: 'site_id',
    condition: 'true',
  };
  return fields.map((field) => ({
    ...defaults,
    ...table,
    ...buildColumnSql(field, jsonColumn),
    field,
    recordId,
  }));
}

/** @type {TextSource[]} */
export const TEXT_SOURCES = FREE_TEXT_TABLES.flatMap(buildSources);

/** The fields of a request or an audit row that can name a visitor. */
export const TEXT_FIELDS = [
  ...TEXT_SOURCES.map(({ field }) => field),
  'changeReason',
  'commentText',
];

/** An audit row's `fullName` belongs to a visitor, host or watchlist entry, and is no mention. */
export const AUDITED_TEXT_FIELDS = TEXT_FIELDS.filter((field) => field !== 'fullName');

/** Returns `{field, text}` for each of `fields` that `values` has, at any depth. */
export function listTexts(values, fields) {
  return Object.entries(values ?? {}).flatMap(([field, value]) => {
    if (typeof value !== 'string') return listTexts(value, fields);
    return fields.includes(field) ? [{ field, text: value }] : [];
  });
}
