import { groupByKey } from '@gatebook/domain/grouping';

/**
 * @typedef {object} ImportRow
 * @property {number} line The row number that a spreadsheet shows.
 * @property {?string} name
 * @property {'new' | 'duplicate' | 'invalid'} status
 * @property {string[]} messages The warnings of a new row, or why any other is left out.
 * @property {?object} record Null when the row could not be read.
 */

export function filterRows(rows, status) {
  return rows.filter((row) => row.status === status);
}

export function listNewRecords(rows) {
  return filterRows(rows, 'new').map((row) => row.record);
}

export function mapNewRows(rows, mapRow) {
  return rows.map((row) => (row.status === 'new' ? mapRow(row) : row));
}

export function markRow(row, status, message) {
  return { ...row, status, messages: [message] };
}

export function addRowWarning(row, message) {
  return { ...row, messages: [...row.messages, message] };
}

/**
 * Marks each new row that repeats a stored record or an earlier row.
 *
 * @param {(record) => string} options.buildKey Equal for records that can be the same.
 * @param {(first, second) => boolean} [options.isSameRecord] Decides between those.
 * @param {(record) => string} [options.describeStoredRecord]
 * @param {(row) => string} [options.describeRow]
 */
export function markRepeatedRecords(rows, storedRecords, options) {
  const {
    buildKey,
    isSameRecord = () => true,
    describeStoredRecord,
    describeRow = ({ line }) => `Same as row ${line}`,
  } = options;
  const knownRowsByKey = groupByKey(
    storedRecords.map((record) => ({ record })),
    ({ record }) => buildKey(record)
  );
  return mapNewRows(rows, (row) => {
    const key = buildKey(row.record);
    const knownRows = knownRowsByKey.get(key) ?? [];
    const match = knownRows.find(({ record }) => isSameRecord(record, row.record));
    if (match) {
      const message = match.line ? describeRow(match) : describeStoredRecord(match.record);
      return markRow(row, 'duplicate', message);
    }
    knownRowsByKey.set(key, [...knownRows, row]);
    return row;
  });
}
