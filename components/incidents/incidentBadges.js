import { INCIDENT_SEVERITY_LABELS, INCIDENT_STATUS_LABELS } from '@gatebook/domain/incidents';

const SEVERITY_TONES = { low: 'grey', medium: 'violet', high: 'amber', critical: 'red' };
const STATUS_TONES = { open: 'indigo', closed: 'green' };

export function getSeverityBadge({ severity }) {
  return { label: INCIDENT_SEVERITY_LABELS[severity], tone: SEVERITY_TONES[severity] };
}

export function getStatusBadge({ status, isPending }) {
  return { label: INCIDENT_STATUS_LABELS[status], tone: STATUS_TONES[status], isPending };
}
