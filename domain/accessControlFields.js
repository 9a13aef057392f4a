import { createTextFields } from './textFields.js';

export const ACCESS_CONTROL_STATUSES = ['not_configured', 'pending', 'notified', 'failed'];
export const NOT_NOTIFIED_MESSAGE = 'Access system not notified';

const HTTP_URL_PATTERN = /^https?:\/\/\S+$/i;

/**
 * The rule for a site's `accessControlRef` in both the app's form and the server's requests. A
 * blank value removes the link.
 *
 * @param z The caller's zod.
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
