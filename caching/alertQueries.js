import { createRecordQuery } from './recordQuery';
import { getAlert, listAlerts } from '../api/alerts';
import { compareDescending } from '../utils/comparators';

/** Screens read open alerts from stores/alertStore.js, and past ones from this collection. */
export const alertCollection = { name: 'alerts', spansSites: true };

export const compareAlerts = compareDescending((alert) => alert.raisedAt);

export function createResolvedAlertsQuery(site) {
  return {
    key: 'resolved',
    siteId: site.id,
    collection: alertCollection,
    fetchPage: (client, page) => listAlerts(client, { status: 'resolved', ...page }),
    matchesRecord: (alert) => alert.status === 'resolved',
    compareRecords: compareAlerts,
  };
}

export function createAlertQuery(site, alertId) {
  return createRecordQuery(site, alertCollection, alertId, getAlert);
}
