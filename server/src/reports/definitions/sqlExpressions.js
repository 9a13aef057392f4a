import currencyCodes from 'currency-codes';
import pg from 'pg';

const DIGIT_COUNTS_JSON = JSON.stringify(
  Object.fromEntries(currencyCodes.data.map(({ code, digits }) => [code, digits]))
);

// Each function takes and returns SQL. No value from a request or a record may be passed to one.

export function formatDateSql(timestamp) {
  return `to_char(${timestamp}, 'YYYY-MM-DD')`;
}

export function getLocalTimeSql(timestamp) {
  return `${timestamp}::timestamp`;
}

/** A started minute counts. */
export function countMinutesSql(startAt, endAt) {
  return `ceil(date_part('epoch', ${endAt} - ${startAt}) / 60)::bigint`;
}

export function calculateHoursSql(minutes) {
  return `round(${minutes} / 60.0, 2)`;
}

export function countDigitsSql(currency) {
  // ISO 4217 drops a withdrawn currency, while its completed visits remain.
  return `coalesce(('${DIGIT_COUNTS_JSON}'::jsonb -> ${currency})::int, 2)`;
}

export function getLabelSql(column, labelsByValue) {
  const branches = Object.entries(labelsByValue).map(
    ([value, label]) => `WHEN ${pg.escapeLiteral(value)} THEN ${pg.escapeLiteral(label)}`
  );
  return `CASE ${column} ${branches.join(' ')} END`;
}
