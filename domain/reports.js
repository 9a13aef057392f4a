import { simplifyText } from './characters.js';
import { countDays, createPresetSchema } from './dateRanges.js';
import { formatReferenceNumber } from './incidents.js';
import { MAX_REPORT_DAY_COUNT, MAX_SUMMARY_COMMENT_LENGTH } from './limits.js';
import { createTextFields } from './textFields.js';

// File systems allow 255 bytes in a name, and a character takes up to 4.
const MAX_SLUG_LENGTH = 40;

export const ALL_SITES_LABEL = 'All sites';

export const SITE_SUMMARY_TYPE = 'site_summary';

/** By the `type` of `GET /reports`. */
export const REPORT_TITLES = {
  visitor: 'Visitor report',
  visit: 'Visit report',
  patrol: 'Patrol report',
  incident: 'Incident report',
  time_clock: 'Time clock report',
  timesheet: 'Timesheet',
  daily_report: 'Daily reports',
  [SITE_SUMMARY_TYPE]: 'Site summary',
};

export const REPORT_FORMAT_LABELS = { csv: 'CSV', xlsx: 'Excel', pdf: 'PDF' };

export const REPORT_MEDIA_TYPES = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  pdf: 'application/pdf',
};

/** Returns the error message when the inclusive range `from` to `to` is invalid, or else null. */
export function findReportRangeError(range) {
  const dayCount = countDays(range);
  if (dayCount < 1) return 'The end date is before the start date';
  if (dayCount > MAX_REPORT_DAY_COUNT) return `Choose at most ${MAX_REPORT_DAY_COUNT} days`;
  return null;
}

/** Returns the message of each invalid field of `query`, and a falsy value for each valid one. */
function findQueryErrors(query) {
  const isSiteSummary = query.type === SITE_SUMMARY_TYPE;
  return {
    to: findReportRangeError(query),
    format: isSiteSummary && query.format !== 'pdf' && 'A site summary is a PDF',
    siteId: isSiteSummary && !query.siteId && 'Choose one site for a site summary',
  };
}

/**
 * The query of `GET /reports`.
 *
 * @param z The caller's zod module.
 * @param {{dateSchema: object, idSchema: object}} schemas
 */
export function createReportQuerySchema(z, { dateSchema, idSchema }) {
  const { createText, makeOptional } = createTextFields(z);
  const commentSchema = makeOptional(createText(MAX_SUMMARY_COMMENT_LENGTH));
  return z
    .object({
      type: z.enum(Object.keys(REPORT_TITLES), 'Choose a report type'),
      from: dateSchema,
      to: dateSchema,
      format: z.enum(Object.keys(REPORT_MEDIA_TYPES), 'Choose CSV, Excel or PDF'),
      siteId: idSchema.optional(),
      preset: createPresetSchema(z),
      comment: commentSchema.meta({ description: 'Printed in a site summary.' }),
    })
    .superRefine((query, context) => {
      for (const [field, message] of Object.entries(findQueryErrors(query))) {
        if (message) context.addIssue({ code: 'custom', path: [field], message });
      }
    });
}

function buildSlug(name) {
  const slug = name
    .split(/[\s/-]/)
    .map(simplifyText)
    .join('-');
  return [...slug].slice(0, MAX_SLUG_LENGTH).join('');
}

function buildFileName(parts, extension) {
  return `${['gatebook', ...parts].join('-').replace(/[-_]+/g, '-')}.${extension}`;
}

/** For example `gatebook-visit-report-harbour-tower-2026-02-01-to-2026-02-28.csv`. */
export function buildReportFileName({ type, from, to, format }, siteName) {
  return buildFileName(
    [buildSlug(REPORT_TITLES[type]), buildSlug(siteName), from, 'to', to],
    format
  );
}

/** For example `gatebook-incident-harbour-tower-0142.pdf`. */
export function buildIncidentFileName({ referenceNumber }, siteName) {
  const parts = ['incident', buildSlug(siteName), formatReferenceNumber(referenceNumber)];
  return buildFileName(parts, 'pdf');
}
