/** Returns the SQL that formats the timestamp `expression` as `Date.prototype.toJSON` does. */
export function formatJsonTimestamp(expression) {
  return `to_char(${expression} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
