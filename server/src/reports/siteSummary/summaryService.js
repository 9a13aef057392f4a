import { HOUR_MS } from '@gatebook/domain/time';
import { listDates } from '@gatebook/domain/dateRanges';
import { MAX_SUMMARY_INCIDENT_COUNT, MAX_SUMMARY_PHOTO_COUNT } from '@gatebook/domain/limits';

import { loadEvacuationsInPeriod } from '../../evacuations/resultService.js';
import { ApiError } from '../../http/errors.js';
import { encodeJpeg } from '../../media/photoEncoding.js';
import { selectSitePatrolSummaries } from '../../scheduledPatrols/patrolQueries.js';
import { hasPatrolSchedule, loadPatrolResults } from '../../scheduledPatrols/service.js';
import { getDateInterval } from '../../sites/dateRange.js';
import { getZonedTime } from '../../sites/zonedTime.js';
import { loadStaffingPeriods } from '../../staffing/coverageService.js';
import { fetchRowBatches, selectIncidentPhotos, setTimezone } from '../queries.js';
import { renderInThread } from '../renderThread.js';
import { createSizeCheck } from '../sizeLimits.js';
import * as queries from './queries.js';
import { createSummaryRedactor } from './redactionService.js';

const PHOTO_SIDE_PX = 600;

async function loadRecords(db, site, sql, checkRecords) {
  const records = [];
  for await (const { rows } of fetchRowBatches(db, sql, { site })) {
    records.push(...rows);
    checkRecords(rows, records.length);
  }
  return records;
}

async function loadScaledPhotos(db, incidentId) {
  const photos = [];
  for (const jpeg of await selectIncidentPhotos(db, incidentId)) {
    photos.push(await encodeJpeg(jpeg, PHOTO_SIDE_PX, 'inside'));
  }
  return photos;
}

async function loadIncidents(db, site, { checkSize, redactIncident }) {
  const rows = await loadRecords(db, site, queries.SELECT_INCIDENTS, (batch, incidentCount) => {
    if (incidentCount > MAX_SUMMARY_INCIDENT_COUNT) throw new ApiError('summary_too_large');
    checkSize(batch);
  });
  const incidents = [];
  let photoCount = 0;
  for (const row of rows) {
    photoCount += row.photoCount;
    const includesPhotos = row.photoCount > 0 && photoCount <= MAX_SUMMARY_PHOTO_COUNT;
    const photos = includesPhotos ? await loadScaledPhotos(db, row.id) : [];
    incidents.push({ ...(await redactIncident(row)), photos });
  }
  return incidents;
}

/** Counts up to `now`. Surplus guards at one time do not cover a shortfall at another. */
async function loadDayHours(db, site, date, now) {
  const { startAt, endAt } = getDateInterval({ from: date, to: date }, site.timezone);
  const interval = { startAt, endAt: new Date(Math.min(endAt, now)) };
  const periods = (await loadStaffingPeriods(db, [site.id], interval)).get(site.id);
  const sumHours = (countGuards) =>
    periods.reduce(
      (total, period) => total + countGuards(period) * (period.endMs - period.startMs),
      0
    ) / HOUR_MS;
  return {
    requiredHours: sumHours((period) => period.requiredCount),
    coveredHours: sumHours((period) => Math.min(period.presentCount, period.requiredCount)),
    onDutyHours: sumHours((period) => period.presentCount),
  };
}

/** Omits the dates after `now`. */
async function loadDays(db, site, visitCounts, now) {
  const today = getZonedTime(now, site.timezone).toISODate();
  const dates = listDates(site).filter((date) => date <= today);
  const patrolResults = await loadPatrolResults(db, site);
  const days = [];
  for (const date of dates) {
    const isOnDate = (row) => row.date === date;
    days.push({
      date,
      patrolStatuses: patrolResults.filter(isOnDate).map(({ status }) => status),
      visitCount: visitCounts.find(isOnDate)?.visitCount ?? 0,
      ...(await loadDayHours(db, site, date, now)),
    });
  }
  return days;
}

/** The result has no name of a visitor or a guard, and no flag. */
async function loadSummary(db, site, comment) {
  await setTimezone(db, site.timezone);
  const now = Date.now();
  const scope = { siteId: site.id, startAt: site.startAt, endAt: site.endAt };
  const checkSize = createSizeCheck('pdf');
  const { redactComment, redactIncident } = await createSummaryRedactor(db, site);
  const incidents = await loadIncidents(db, site, { checkSize, redactIncident });
  const visitCounts = await queries.selectVisitCounts(db, site);
  const patrols = await selectSitePatrolSummaries(db, scope);
  return {
    comment: comment && (await redactComment(comment)),
    countedUntil: now < site.endAt ? now : null,
    days: await loadDays(db, site, visitCounts, now),
    unconfirmedShiftCount: await queries.countUnconfirmedShifts(db, site),
    hasSchedule: await hasPatrolSchedule(db, site),
    patrolOutcomes: patrols.map(({ outcome }) => outcome),
    incidents,
    alerts: await loadRecords(db, site, queries.SELECT_ALERTS, checkSize),
    evacuations: await loadEvacuationsInPeriod(db, scope),
    visitTotals: visitCounts.find(({ date }) => date === null),
    parkingTotals: await queries.selectParkingTotals(db, site),
  };
}

/** @param {import('../service.js').Report} report */
export async function* generateSiteSummary(db, { comment, ...report }) {
  const summary = await loadSummary(db, report.sites[0], comment);
  yield* renderInThread('siteSummary', { ...report, summary });
}
