import { MAX_PATROL_INTERVAL_MIN } from '@gatebook/domain/patrolSchedules';
import {
  DISPLAY_STATUS_LABELS,
  getDisplayStatus,
  RESULT_STATUSES,
} from '@gatebook/domain/scheduledPatrols';
import { addMinutes } from '@gatebook/domain/time';

import {
  hasPatrolSchedule,
  loadPatrolResults,
  loadScheduledPatrols,
} from '../../scheduledPatrols/service.js';
import { countMinutesSql, formatDateSql, getLocalTimeSql, getLabelSql } from './sqlExpressions.js';
import { calculateDailyTotals, formatPercentage, formatRowCount } from './totals.js';

const STATUS_SQL = `CASE
  WHEN sessions.status = 'in_progress' AND completion_status IS NULL
    AND started_at + max_duration_min * interval '1 minute' < now() THEN 'overdue'
  ELSE coalesce(completion_status, sessions.status) END`;

const RESULT_SQL = `coalesce(
  ${getLabelSql('results.status', DISPLAY_STATUS_LABELS)},
  CASE WHEN $5 THEN 'Extra patrol' ELSE 'No schedule' END)`;

/** A patrol near midnight can count for a scheduled patrol that is due outside the range. */
async function loadNearbyResults(db, { id, startAt, endAt }) {
  const scheduledPatrols = await loadScheduledPatrols(db, {
    siteIds: [id],
    startAt: addMinutes(startAt, -MAX_PATROL_INTERVAL_MIN),
    endAt: addMinutes(endAt, MAX_PATROL_INTERVAL_MIN),
  });
  const now = new Date();
  return scheduledPatrols.map((scheduledPatrol) => {
    const { patrolSessionId, routeName, date, dueAt, reasons } = scheduledPatrol;
    const status = getDisplayStatus(scheduledPatrol, now);
    const reason = reasons.map((record) => record.reason).join('; ') || null;
    return { patrolSessionId, routeName, date, dueAt, status, reason };
  });
}

/**
 * Returns the results of the scheduled patrols, and the rows of all other patrols. The rows alone
 * would split an overnight schedule: its patrols by their start, and its misses by its first date.
 */
function listOutcomes(rows, sites) {
  return [...sites.flatMap((site) => site.results), ...rows.filter((row) => !row.isScheduled)];
}

/** The share of the finished patrols and the missed ones. */
function formatOnTimeRate(outcomes) {
  const onTimeCount = outcomes.filter(({ status }) => status === 'completed_on_time').length;
  const finishedCount = outcomes.filter(({ status }) => status !== 'in_progress').length;
  return formatPercentage(onTimeCount, finishedCount);
}

function formatStatusCount(results, expectedStatus) {
  return formatRowCount(results, ({ status }) => status === expectedStatus);
}

/** Returns the parts of the summary that describe the scheduled patrols of `sites`. */
function summarizeSchedules(sites) {
  const scheduledSites = sites.filter((site) => site.hasSchedule);
  const otherNames = sites.filter((site) => !site.hasSchedule).map((site) => site.name);
  const allResults = scheduledSites.flatMap((site) => site.results);
  const statusLabels = RESULT_STATUSES.map((status) => DISPLAY_STATUS_LABELS[status]);
  return {
    figures: scheduledSites.length > 0 && {
      'Rounds due': formatRowCount(allResults),
      'Rounds missed': formatStatusCount(allResults, 'missed'),
    },
    notice:
      otherNames.length > 0 &&
      `No patrol schedule on these dates, so no round counts as missed: ${otherNames.join(', ')}.`,
    breakdown: {
      title: 'Scheduled rounds',
      headers: ['Site', 'Due', ...statusLabels],
      rows: scheduledSites.map(({ name, results }) => [
        name,
        formatRowCount(results),
        ...RESULT_STATUSES.map((status) => formatStatusCount(results, status)),
      ]),
    },
  };
}

/**
 * Has a row for each patrol, and one for each missed scheduled patrol.
 *
 * @type {import('./index.js').ReportDefinition}
 */
export const patrolReport = {
  recordName: 'Patrols',
  columns: [
    {
      width: 14,
      fields: { Route: 'coalesce(versions.name, "routeName")', Guard: 'guards.display_name' },
    },
    {
      width: 14,
      isLastInCsv: true,
      fields: { Due: getLocalTimeSql('"dueAt"'), Round: RESULT_SQL, Reason: 'results.reason' },
    },
    { width: 14, fields: { Started: getLocalTimeSql('started_at') } },
    { width: 14, fields: { 'Last scan': getLocalTimeSql('last_scanned_at') } },
    { width: 14, fields: { Ended: getLocalTimeSql('ended_at') } },
    {
      width: 15,
      fields: {
        Status: `coalesce(${getLabelSql(STATUS_SQL, DISPLAY_STATUS_LABELS)}, ${RESULT_SQL})`,
        'Missed checkpoints': `(
          SELECT string_agg(name, ', ' ORDER BY position)
          FROM patrol_route_checkpoints
          WHERE sessions.status = 'incomplete' AND route_version_id = versions.id
            AND checkpoint_id <> ALL (scanned_checkpoint_ids))`,
      },
    },
    {
      width: 8,
      align: 'right',
      fields: { 'Duration (min)': countMinutesSql('started_at', 'ended_at') },
    },
    { width: 6, align: 'right', fields: { 'Limit (min)': 'max_duration_min' } },
    { width: 8, align: 'right', fields: { Scanned: 'cardinality(scanned_checkpoint_ids)' } },
    {
      width: 11,
      align: 'right',
      fields: {
        Checkpoints: `(
          SELECT nullif(count(*), 0) FROM patrol_route_checkpoints
          WHERE route_version_id = versions.id)`,
      },
    },
    { width: 10, align: 'right', fields: { 'Scans added by supervisor': 'added_scan_count' } },
  ],
  source: `
    FROM (
      SELECT * FROM patrol_sessions WHERE site_id = $1 AND started_at >= $2 AND started_at < $3
    ) AS sessions
    FULL JOIN json_to_recordset($4) AS results(
      "patrolSessionId" uuid, "routeName" text, date date, "dueAt" timestamptz, status text,
      reason text
    ) ON results."patrolSessionId" = sessions.id
    LEFT JOIN patrol_route_versions AS versions ON versions.id = sessions.route_version_id
    LEFT JOIN users AS guards ON guards.id = guard_id
    LEFT JOIN LATERAL (
      SELECT coalesce(array_agg(checkpoint_id), '{}') AS scanned_checkpoint_ids,
        max(scanned_at) AS last_scanned_at, count(added_by) AS added_scan_count
      FROM patrol_scans WHERE patrol_session_id = sessions.id
    ) AS scans ON sessions.id IS NOT NULL
    WHERE sessions.id IS NOT NULL OR (results.status = 'missed' AND date >= $2::date AND date < $3::date)
    ORDER BY coalesce(started_at, "dueAt"), sessions.id, "routeName"`,
  summaryFields: {
    date: formatDateSql('started_at'),
    status: 'coalesce(completion_status, sessions.status)',
    isScheduled: 'results.status IS NOT NULL',
  },

  async loadParameters(db, site) {
    return [JSON.stringify(await loadNearbyResults(db, site)), await hasPatrolSchedule(db, site)];
  },

  async loadSiteDetails(db, site) {
    return {
      hasSchedule: await hasPatrolSchedule(db, site),
      results: await loadPatrolResults(db, site),
    };
  },

  summarizeRows(rows, sites) {
    const patrolRows = rows.filter((row) => row.status);
    const outcomes = listOutcomes(rows, sites);
    const scheduleSummary = summarizeSchedules(sites);
    return {
      ...scheduleSummary,
      figures: {
        Patrols: formatRowCount(patrolRows),
        'On-time rate': formatOnTimeRate(outcomes),
        Late: formatStatusCount(outcomes, 'completed_late'),
        Incomplete: formatStatusCount(outcomes, 'incomplete'),
        ...scheduleSummary.figures,
      },
      chart: { title: 'Patrols by day', totals: calculateDailyTotals(patrolRows) },
    };
  },
};
