import { createTextFields } from './textFields.js';

export const ACCESS_CONTROL_STATUSES = ['not_configured', 'pending', 'notified', 'failed'];
export const NOT_NOTIFIED_MESSAGE = 'Access system not notified';

export const DEFAULT_ACCESS_CONTROL_EVENTS = ['visit.checked_in', 'visit.checked_out'];
export const ACCESS_CONTROL_EVENTS = [
  ...DEFAULT_ACCESS_CONTROL_EVENTS,
  'alert.raised',
  'alert.resolved',
];

const HTTP_URL_PATTERN = /^https?:\/\/\S+$/i;

/**
 * Returns the schema of a site's `accessControlRef`. A blank value parses to null, which disables
 * the integration.
 *
 * @param z The caller's zod module.
 */
export function createAccessControlRefSchema(z) {
  const text = createTextFields(z);
  const isHttpUrl = (url) => HTTP_URL_PATTERN.test(url) && z.url().safeParse(url).success;
  return text.makeOptional(
    text.line.refine(
      (url) => !url || isHttpUrl(url),
      'Enter a full address that starts with https:// or http://'
    )
  );
}

/** @param z The caller's zod module. */
export function createAccessControlEventsSchema(z) {
  const message = 'Choose at least one event from the list';
  return z
    .array(z.enum(ACCESS_CONTROL_EVENTS, message), message)
    .min(1, message)
    .max(ACCESS_CONTROL_EVENTS.length, message);
}
