import { formatNumber, formatPercentage, formatRowCount, sumField } from '../definitions/totals.js';
import { buildNote, buildParagraph, buildTotalsTable, formatDate } from '../pdf/content.js';

const HOUR_DECIMAL_COUNT = 1;

function isCompleted(status) {
  return status === 'completed_on_time' || status === 'completed_late';
}

function countCompleted(statuses) {
  return statuses.filter(isCompleted).length;
}

function listStatuses(days) {
  return days.flatMap((day) => day.patrolStatuses);
}

function formatScheduledPatrolCount(days, expectedStatus) {
  return formatRowCount(listStatuses(days), (status) => status === expectedStatus);
}

function formatHourTotal(days, field) {
  return formatNumber(sumField(days, field), HOUR_DECIMAL_COUNT);
}

function hasRequirement(days) {
  return days.some((day) => day.requiredHours > 0);
}

function buildChart(days, { getTotal, getTarget, ...labels }) {
  const mapByDate = (getValue) => new Map(days.map((day) => [day.date, getValue(day)]));
  const dates = days.map((day) => day.date);
  return { ...labels, dates, totals: mapByDate(getTotal), targets: mapByDate(getTarget) };
}

export function buildPatrolFigure({ days, hasSchedule, patrolOutcomes }) {
  if (!hasSchedule) return { 'Patrols completed': formatRowCount(patrolOutcomes, isCompleted) };
  const statuses = listStatuses(days);
  return { 'Rounds done': formatPercentage(countCompleted(statuses), statuses.length) };
}

export function buildCoverageFigure({ days }) {
  if (!hasRequirement(days)) return { 'Hours on duty': formatHourTotal(days, 'onDutyHours') };
  const percentage = formatPercentage(
    sumField(days, 'coveredHours'),
    sumField(days, 'requiredHours')
  );
  return { 'Hours covered': percentage };
}

export function buildPatrolSection({ days, hasSchedule }) {
  const title = 'Patrol rounds';
  if (!hasSchedule) {
    const note = 'This site had no patrol schedule on these dates, so no rounds were due.';
    return { title, paragraphs: [buildNote(note)] };
  }
  const statuses = listStatuses(days);
  const text =
    `Rounds done: ${formatRowCount(statuses, isCompleted)} of ${formatRowCount(statuses)} due, ` +
    `${formatScheduledPatrolCount(days, 'completed_late')} of them late. ` +
    `Incomplete: ${formatScheduledPatrolCount(days, 'incomplete')}. ` +
    `Missed: ${formatScheduledPatrolCount(days, 'missed')}.`;
  const chart = buildChart(days, {
    title: 'Rounds by day',
    legend: ['Done', 'Due'],
    getTotal: (day) => countCompleted(day.patrolStatuses),
    getTarget: (day) => day.patrolStatuses.length,
  });
  return { title, paragraphs: [buildParagraph(text)], chart, keepsTogether: true };
}

function listUnconfirmedShiftNotes(shiftCount) {
  if (shiftCount === 0) return [];
  return [
    buildNote(`Shifts left out until their hours are confirmed: ${formatNumber(shiftCount)}.`),
  ];
}

export function buildCoverageSection({ days, unconfirmedShiftCount }) {
  const title = 'Guard cover';
  const shiftNotes = listUnconfirmedShiftNotes(unconfirmedShiftCount);
  if (!hasRequirement(days)) {
    const note = 'This site had no required hours on these dates.';
    return { title, paragraphs: [buildNote(note), ...shiftNotes] };
  }
  const text =
    `Hours covered: ${formatHourTotal(days, 'coveredHours')} of ` +
    `${formatHourTotal(days, 'requiredHours')} required. ` +
    `Hours on duty in all: ${formatHourTotal(days, 'onDutyHours')}.`;
  const chart = buildChart(days, {
    title: 'Hours by day',
    legend: ['Covered', 'Required'],
    getTotal: (day) => day.coveredHours,
    getTarget: (day) => day.requiredHours,
  });
  return { title, paragraphs: [buildParagraph(text), ...shiftNotes], chart, keepsTogether: true };
}

// Each function formats the total of the days that it is given.
const PATROL_COLUMNS = {
  'Rounds due': (days) => formatRowCount(listStatuses(days)),
  'Rounds done': (days) => formatRowCount(listStatuses(days), isCompleted),
  'Rounds missed': (days) => formatScheduledPatrolCount(days, 'missed'),
};
const COVERAGE_COLUMNS = {
  'Hours required': (days) => formatHourTotal(days, 'requiredHours'),
  'Hours covered': (days) => formatHourTotal(days, 'coveredHours'),
};
const COMMON_COLUMNS = {
  'Hours on duty': (days) => formatHourTotal(days, 'onDutyHours'),
  Visits: (days) => formatNumber(sumField(days, 'visitCount')),
};

export function buildDailySection({ days, hasSchedule }) {
  const columns = {
    ...(hasSchedule && PATROL_COLUMNS),
    ...(hasRequirement(days) && COVERAGE_COLUMNS),
    ...COMMON_COLUMNS,
  };
  const buildRow = (label, rowDays) => [
    label,
    ...Object.values(columns).map((formatTotal) => formatTotal(rowDays)),
  ];
  const rows = [
    ...days.map((day) => buildRow(formatDate(day.date, 'ccc d LLL'), [day])),
    buildRow('Total', days),
  ];
  const table = buildTotalsTable(['Date', ...Object.keys(columns)], rows);
  return { title: 'Day by day', table, keepsTogether: true };
}
