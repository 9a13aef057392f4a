import { listAuditEntries } from '../../api/auditEntries';
import { getDailyReport } from '../../api/dailyReports';
import { UserFacingError } from '../../utils/errors';

const SCREENS_BY_RECORD_TYPE = {
  fee_collection: { name: 'FeeCollectionDetail', idParameter: 'feeCollectionId' },
  incident: { name: 'IncidentDetail', idParameter: 'incidentId' },
  patrol_session: { name: 'PatrolSessionDetail', idParameter: 'patrolSessionId' },
  roll_call: { name: 'RollCallDetail', idParameter: 'rollCallId' },
  time_entry: { name: 'TimeEntryDetail', idParameter: 'timeEntryId' },
  visit: { name: 'VisitDetail', idParameter: 'visitId' },
  watchlist_match: { name: 'WatchlistMatchDetail', idParameter: 'matchId' },
};

async function resolveDailyReportRoute(client, id) {
  const { siteId, guardId, date } = await getDailyReport(client, id);
  return { name: 'DailyReportDetail', params: { siteId, guardId, date } };
}

async function resolveDeletionRoute(client, siteId, recordId) {
  const { items } = await listAuditEntries(client, { siteId, recordId });
  return { name: 'AuditEntry', params: { entry: items.find(({ action }) => action === 'delete') } };
}

/** Resolves with the `{name, params}` of the screen that shows a review item's record. */
export async function resolveItemRoute(client, { recordType, id, siteId }) {
  if (recordType === 'daily_report') return resolveDailyReportRoute(client, id);
  if (recordType === 'deleted_time_entry') return resolveDeletionRoute(client, siteId, id);
  if (recordType === 'access_link') return { name: 'AccessControl', params: {} };
  if (recordType === 'site_erasure') return { name: 'LateTexts', params: {} };
  const screen = SCREENS_BY_RECORD_TYPE[recordType];
  if (!screen) throw new UserFacingError('Update Gatebook to open this kind of record');
  return { name: screen.name, params: { [screen.idParameter]: id } };
}
