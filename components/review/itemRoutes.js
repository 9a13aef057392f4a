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

/** Resolves with the `{name, params}` of the screen that shows a review item's record. */
export async function resolveItemRoute(client, { recordType, id }) {
  if (recordType === 'daily_report') {
    const { siteId, guardId, date } = await getDailyReport(client, id);
    return { name: 'DailyReportDetail', params: { siteId, guardId, date } };
  }
  const screen = SCREENS_BY_RECORD_TYPE[recordType];
  if (!screen) throw new UserFacingError('Update Gatebook to open this kind of record');
  return { name: screen.name, params: { [screen.idParameter]: id } };
}
