import { hasRole } from './roles.js';

/**
 * Most urgent first. `minimumRole` is the lowest role that receives the type. A type without
 * `isAudible` is shown without sound or vibration.
 */
export const ALERT_TYPES = {
  sos: { label: 'SOS', minimumRole: 'guard', isAudible: true },
  evacuation: { label: 'Evacuation', minimumRole: 'guard', isAudible: true },
  critical_incident: { label: 'Critical incident', minimumRole: 'supervisor', isAudible: true },
  patrol_overdue: { label: 'Patrol overdue', minimumRole: 'supervisor', isAudible: true },
  watchlist_admission: {
    label: 'Watchlist match admitted',
    minimumRole: 'supervisor',
    isAudible: true,
  },
  watchlist_on_site: {
    label: 'Watchlist match on site',
    minimumRole: 'supervisor',
    isAudible: true,
  },
  understaffed: { label: 'Too few guards', minimumRole: 'supervisor' },
};

export const ALERT_STATUSES = ['open', 'resolved'];

export function listReadableAlertTypes(user) {
  return Object.keys(ALERT_TYPES).filter((type) => hasRole(user, ALERT_TYPES[type].minimumRole));
}

/** Whether `alert` was renewed after the user saw it. False without a `renewalCount`. */
export function isAcknowledgementOutdated(alert, { renewalCount }) {
  return renewalCount < alert.renewalCount;
}
