import { getSeverityBadge } from '../incidents/incidentBadges';
import { getFlagBadge } from '../timeClock/timeClockText';
import { getMatchBadge } from '../watchlist/watchlistLabels';

export const RECORD_TYPES = {
  incident: { label: 'Incident', screen: 'IncidentDetail', idParameter: 'incidentId' },
  patrol_session: {
    label: 'Patrol',
    screen: 'PatrolSessionDetail',
    idParameter: 'patrolSessionId',
  },
  time_entry: { label: 'Time entry', screen: 'TimeEntryDetail', idParameter: 'timeEntryId' },
  visit: { label: 'Visit', screen: 'VisitDetail', idParameter: 'visitId' },
  watchlist_match: {
    label: 'Watchlist match',
    screen: 'WatchlistMatchDetail',
    idParameter: 'matchId',
  },
};

const CAUSE_BADGES = {
  high: { ...getSeverityBadge({ severity: 'high' }), label: 'High severity' },
  critical: getSeverityBadge({ severity: 'critical' }),
  overdue: { label: 'Overdue', tone: 'red' },
  completed_late: { label: 'Completed late', tone: 'amber' },
  incomplete: { label: 'Incomplete', tone: 'red' },
  long_shift: { label: 'On shift over 16 h', tone: 'amber' },
  long_visit: { label: 'On site over 12 h', tone: 'amber' },
  on_site_not_notified: { label: 'Access system not notified', tone: 'amber' },
  completed_not_notified: { label: 'Access system not notified of check-out', tone: 'amber' },
  turned_away: getMatchBadge({ outcome: 'turned_away' }),
  admitted: getMatchBadge({ outcome: 'admitted' }),
  admitted_unchecked: getMatchBadge({ outcome: 'admitted', isFlagged: true }),
};

/** A `cause` that is not in CAUSE_BADGES is a time entry flag. */
export function getCauseBadge(cause) {
  return CAUSE_BADGES[cause] ?? getFlagBadge(cause);
}
