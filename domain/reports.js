import { simplifyText } from './characters.js';
import { MAX_REPORT_DAY_COUNT } from './limits.js';

const MS_PER_DAY = 86_400_000;
// File systems allow 255 bytes in a name, and a character takes up to 4.
const MAX_SITE_SLUG_LENGTH = 40;

export const ALL_SITES_LABEL = 'All sites';

export const REPORT_TYPE_LABELS = {
  visitor: 'Visitor',
  visit: 'Visit',
  patrol: 'Patrol',
  incident: 'Incident',
  time_clock: 'Time clock',
};

export const REPORT_MEDIA_TYPES = { csv: 'text/csv', pdf: 'application/pdf' };

/** Returns the error message when the inclusive range `from` to `to` is invalid, or else null. */
export function findReportRangeError({ from, to }) {
  const dayCount = (Date.parse(to) - Date.parse(from)) / MS_PER_DAY + 1;
  if (dayCount < 1) return 'The end date is before the start date';
  if (dayCount > MAX_REPORT_DAY_COUNT) return `Choose at most ${MAX_REPORT_DAY_COUNT} days`;
  return null;
}

/**
 * The query of `GET /reports`.
 *
 * @param z The caller's zod module.
 * @param {{dateSchema: object, idSchema: object}} schemas
 */
export function createReportQuerySchema(z, { dateSchema, idSchema }) {
  return z
    .object({
      type: z.enum(Object.keys(REPORT_TYPE_LABELS), 'Choose a report type'),
      from: dateSchema,
      to: dateSchema,
      format: z.enum(Object.keys(REPORT_MEDIA_TYPES), 'Choose CSV or PDF'),
      siteId: idSchema.optional(),
    })
    .superRefine((query, context) => {
      const message = findReportRangeError(query);
      if (message) context.addIssue({ code: 'custom', path: ['to'], message });
    });
}

/** For example `gatebook-visit-report-harbour-tower-2026-02-01-to-2026-02-28.csv`. */
export function buildReportFileName({ type, from, to, format }, siteName) {
  const siteSlug = siteName
    .split(/[\s/-]/)
    .map(simplifyText)
    .join('-');
  const shortSiteSlug = [...siteSlug].slice(0, MAX_SITE_SLUG_LENGTH).join('');
  const baseName = `gatebook-${type}-report-${shortSiteSlug}-${from}-to-${to}`;
  return `${baseName.replace(/[-_]+/g, '-')}.${format}`;
}
