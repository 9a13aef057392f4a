import { listChangedPaths } from '@gatebook/domain/edits';

import { checkEdit } from '../audit/editConflicts.js';
import { recordAudit } from '../audit/recordAudit.js';
import { logRecordChanges } from '../changeLog/writeTransaction.js';
import { requireSiteRecord } from '../http/authorization.js';
import { ApiError } from '../http/errors.js';
import { buildPage } from '../http/pagination.js';
import * as queries from './queries.js';

const recordType = 'patrol_schedule';

/** The route is listed by name, which stays readable after it is deleted. */
async function getAuditValues(db, { routeId, ...schedule }) {
  return { ...schedule, routeName: await queries.findRouteName(db, routeId) };
}

async function requireSiteRoute(db, schedule) {
  if (!(await queries.lockSiteRoute(db, schedule))) throw new ApiError('route_unknown');
}

/** Keeps `schedule` as it is for the time until now. Returns the `validFrom` of its next version. */
async function archivePatrolSchedule(db, schedule) {
  const now = new Date();
  if (schedule.validFrom >= now) return schedule.validFrom;
  const pastScheduleId = await queries.insertPastSchedule(db, schedule.id, now);
  logRecordChanges(db, schedule.siteId, 'past-patrol-schedules', [pastScheduleId]);
  return now;
}

async function saveNextVersion(db, schedule, changes) {
  const nextSchedule = {
    ...schedule,
    ...changes,
    validFrom: await archivePatrolSchedule(db, schedule),
  };
  await queries.updatePatrolScheduleRow(db, nextSchedule);
  await queries.resetOverdueCheck(db, nextSchedule);
}

export async function getPatrolSchedule(db, user, id) {
  return requireSiteRecord(user, await queries.findPatrolSchedule(db, id));
}

export async function listPatrolSchedules(db, query) {
  return buildPage(await queries.selectPatrolSchedules(db, query), query.limit, ({ id }) => ({
    id,
  }));
}

export async function createPatrolSchedule(db, user, id, { validFrom = new Date(), ...fields }) {
  const schedule = { ...fields, id, validFrom };
  await requireSiteRoute(db, schedule);
  await queries.insertPatrolSchedule(db, schedule);
  await queries.resetOverdueCheck(db, schedule);
  const newValues = await getAuditValues(db, schedule);
  await recordAudit(db, user, { recordType, action: 'create', newValues });
}

export async function updatePatrolSchedule(db, user, id, edit) {
  const schedule = requireSiteRecord(user, await queries.lockPatrolSchedule(db, id));
  const changes = await checkEdit(db, schedule, edit);
  if (listChangedPaths(schedule, changes).length === 0) return;
  await requireSiteRoute(db, { ...schedule, ...changes });
  await saveNextVersion(db, schedule, changes);
  await recordAudit(db, user, {
    recordType,
    action: 'update',
    oldValues: await getAuditValues(db, schedule),
    newValues: await getAuditValues(db, { ...schedule, ...changes }),
  });
}

export async function deletePatrolSchedule(db, user, id) {
  const schedule = requireSiteRecord(user, await queries.lockPatrolSchedule(db, id));
  const oldValues = await getAuditValues(db, schedule);
  await archivePatrolSchedule(db, schedule);
  await queries.deletePatrolScheduleRow(db, id);
  await recordAudit(db, user, { recordType, action: 'delete', oldValues });
}

/** Call it before the site's timezone changes, so that past due times keep the old one. */
export async function archiveSiteSchedules(db, siteId) {
  for (const schedule of await queries.lockSiteSchedules(db, siteId)) {
    await saveNextVersion(db, schedule, {});
  }
}
