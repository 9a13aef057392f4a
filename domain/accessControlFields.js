import { createTextFields } from './textFields.js';

export const ACCESS_CONTROL_STATUSES = ['not_configured', 'pending', 'notified', 'failed'];
export const NOT_NOTIFIED_MESSAGE = 'Access system not notified';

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
