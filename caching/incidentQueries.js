import { defineFeedCollection } from './collections';
import { createRecordQuery } from './recordQuery';
import { getIncident, listIncidents } from '../api/incidents';
import { compareDescending } from '../utils/comparators';

export const incidentCollection = defineFeedCollection('incidents');

/** @param {{status?: string, severity?: string}} filter */
export function createIncidentListQuery(site, filter) {
  const { status, severity } = filter;
  return {
    key: JSON.stringify(filter),
    siteId: site.id,
    collection: incidentCollection,
    fetchPage: (client, page) => listIncidents(client, { siteId: site.id, ...filter, ...page }),
    matchesRecord: (incident) =>
      (!status || incident.status === status) && (!severity || incident.severity === severity),
    compareRecords: compareDescending((incident) => incident.createdAt),
  };
}

export function createIncidentQuery(site, incidentId) {
  return createRecordQuery(site, incidentCollection, incidentId, getIncident);
}
