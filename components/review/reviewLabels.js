import { FEE_DIFFERENCE_LABELS } from '@gatebook/domain/feeCollections';
import { INCIDENT_FLAG_LABELS } from '@gatebook/domain/incidents';
import { PATROL_FLAG_LABELS } from '@gatebook/domain/patrols';
import { TIME_ENTRY_FLAGS } from '@gatebook/domain/timeEntries';
import { VISIT_FLAG_LABELS } from '@gatebook/domain/visits';

import { humanizeIdentifier } from '../../utils/text';
import { getSeverityBadge } from '../incidents/incidentBadges';
import { getFlagBadge, OVER_MAXIMUM_BADGE } from '../timeClock/timeClockText';
import { getMatchBadge } from '../watchlist/watchlistLabels';

const FLAG_LABELS = {
  ...VISIT_FLAG_LABELS,
  ...FEE_DIFFERENCE_LABELS,
  ...PATROL_FLAG_LABELS,
  ...INCIDENT_FLAG_LABELS,
};

const CAUSE_BADGES = {
  high: { ...getSeverityBadge({ severity: 'high' }), label: 'High severity' },
  critical: getSeverityBadge({ severity: 'critical' }),
  overdue: { label: 'Overdue', tone: 'red' },
  completed_late: { label: 'Completed late', tone: 'amber' },
  incomplete: { label: 'Incomplete', tone: 'red' },
  long_shift: OVER_MAXIMUM_BADGE,
  long_visit: { label: 'On site over 12 h', tone: 'amber' },
  on_site_not_notified: { label: 'Access system not notified', tone: 'amber' },
  completed_not_notified: { label: 'Access system not notified of check-out', tone: 'amber' },
  link_down: { label: 'Link down', tone: 'red' },
  sent_after_erasure: { label: 'May name an erased visitor', tone: 'amber' },
  turned_away: getMatchBadge({ outcome: 'turned_away' }),
  admitted: getMatchBadge({ outcome: 'admitted' }),
  admitted_unchecked: getMatchBadge({ outcome: 'admitted', isFlagged: true }),
  matched_after_edit: getMatchBadge({ kind: 'matched_after_edit' }),
  listed_on_site: getMatchBadge({ kind: 'listed_on_site' }),
};

/** Also labels a `cause` that only a later server knows. */
export function getCauseBadge(cause) {
  if (TIME_ENTRY_FLAGS.includes(cause)) return getFlagBadge(cause);
  return (
    CAUSE_BADGES[cause] ?? { label: FLAG_LABELS[cause] ?? humanizeIdentifier(cause), tone: 'amber' }
  );
}
