import { DEFAULT_ACCESS_CONTROL_EVENTS } from '@gatebook/domain/accessControlFields';

export const EVENT_LABELS = {
  'visit.checked_in': 'Visitor checked in',
  'visit.checked_out': 'Visitor checked out',
  'alert.raised': 'Alert raised',
  'alert.resolved': 'Alert resolved',
};

/** A site that an earlier release stored has no `accessControlEvents` until it is reloaded. */
export function getLinkEvents(site) {
  return site.accessControlEvents ?? DEFAULT_ACCESS_CONTROL_EVENTS;
}

export function formatEvents(eventTypes) {
  return eventTypes.map((eventType) => EVENT_LABELS[eventType] ?? eventType).join('\n');
}
