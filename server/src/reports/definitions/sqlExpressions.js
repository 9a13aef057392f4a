import pg from 'pg';

// Each function takes and returns SQL. No value from a request or a record may be passed to one.

export function formatDateSql(timestamp) {
  return `to_char(${timestamp}, 'YYYY-MM-DD')`;
}

export function formatTimestampSql(timestamp) {
  return `to_char(${timestamp}, 'YYYY-MM-DD HH24:MI')`;
}

/** A started minute counts. */
export function countMinutesSql(startAt, endAt) {
  return `ceil(date_part('epoch', ${endAt} - ${startAt}) / 60)::bigint`;
}

export function getLabelSql(column, labelsByValue) {
  const branches = Object.entries(labelsByValue).map(
    ([value, label]) => `WHEN ${pg.escapeLiteral(value)} THEN ${pg.escapeLiteral(label)}`
  );
  return `CASE ${column} ${branches.join(' ')} END`;
}
