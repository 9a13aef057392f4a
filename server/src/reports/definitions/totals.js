import { groupByKey } from '@gatebook/domain/grouping';

export function formatNumber(value, decimalCount = 0) {
  return value.toLocaleString('en', {
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
  });
}

export function formatMinorUnits(amountMinor, digitCount) {
  return formatNumber(amountMinor / 10 ** digitCount, digitCount);
}

/** Rounds down, so that 100% means all of `total`. */
export function formatPercentage(part, total) {
  if (total === 0) return '–';
  return `${part === total ? 100 : Math.floor((100 * part) / total)}%`;
}

export function formatRowCount(rows, isCounted = () => true) {
  return formatNumber(rows.filter(isCounted).length);
}

/** A null counts as 0. */
export function sumField(rows, field) {
  return rows.reduce((total, row) => total + Number(row[field]), 0);
}

/** Adding the two-decimal Hours column instead would accumulate rounding errors. */
export function sumHours(rows) {
  return sumField(rows, 'Minutes') / 60;
}

/** Returns the rows of each value of `field`, as an array of arrays. */
export function groupRows(rows, field) {
  return [...groupByKey(rows, (row) => row[field]).values()];
}

export function sortByFirstCell(tableRows) {
  return tableRows.toSorted(([first], [second]) => first.localeCompare(second, 'en'));
}

/** @param {(rows: object[]) => number} [calculateTotal] The row count by default. */
export function calculateDailyTotals(rows, calculateTotal = (dayRows) => dayRows.length) {
  return new Map(
    groupRows(rows, 'date').map((dayRows) => [dayRows[0].date, calculateTotal(dayRows)])
  );
}
