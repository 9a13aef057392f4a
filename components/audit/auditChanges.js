import { formatReferenceNumber } from '@gatebook/domain/incidents';
import { REPORT_FORMAT_LABELS } from '@gatebook/domain/reports';
import { TIME_ENTRY_KIND_LABELS } from '@gatebook/domain/timeEntries';
import { VISIT_STATUS_LABELS } from '@gatebook/domain/visits';
import { formatWeekdays } from '@gatebook/domain/weeklyWindows';

import { getFieldLabel } from './auditLabels';
import { compareAscending } from '../../utils/comparators';
import { formatDate, formatDuration, formatFullTimestamp } from '../../utils/dates';
import { formatVehicle, ROLE_LABELS } from '../../utils/labels';
import { formatAmount, formatMoney } from '../../utils/money';
import { formatCount, humanizeIdentifier } from '../../utils/text';
import { getCauseBadge } from '../review/reviewLabels';

const HIDDEN_FIELD_PATTERN =
  /^(id|siteId|parkingCurrency|quotedCurrency|parkingRule|photoPath)$|Hash$/;
const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d/;
const SNAKE_CASE_PATTERN = /^[a-z]+(_[a-z]+)+$/;

const ENUM_LABELS = {
  sos: 'SOS',
  ...REPORT_FORMAT_LABELS,
  ...ROLE_LABELS,
  ...VISIT_STATUS_LABELS,
  ...TIME_ENTRY_KIND_LABELS,
};

function formatEnum(value) {
  return ENUM_LABELS[value] ?? humanizeIdentifier(String(value));
}

function formatAuditedAmount(amountMinor, { currency }) {
  return currency ? formatMoney(amountMinor, currency) : formatAmount(amountMinor, '');
}

function formatQuotedFee(amountMinor, { quotedCurrency, currency }) {
  return formatAuditedAmount(amountMinor, { currency: quotedCurrency ?? currency });
}

function formatSiteTimestamp(timestamp, { timezone }) {
  return formatFullTimestamp(timestamp, timezone);
}

/** An API field's name implies its type, so these patterns also match fields added later. */
const FORMATTERS_BY_FIELD_PATTERN = [
  [/^referenceNumber$/, formatReferenceNumber],
  // Free-text fields are never reformatted, even when a value resembles an enum or a timestamp.
  [
    /(names?|text|note|reason|code|number)$|^(purpose|destination|company|description|summary|notes|title|sites)$/i,
    String,
  ],
  [/^at$|At$/, formatSiteTimestamp],
  [/^(date|from|to)$|Date$/, (date, { today }) => formatDate(date, today)],
  [/^quotedFeeMinor$/, formatQuotedFee],
  [/Minor$/, formatAuditedAmount],
  [/Min(utes)?$/, formatDuration],
  [/^(lat|lng)$|(Lat|Lng)$/, (degrees) => `${Number(degrees.toFixed(6))}°`],
  [/Sec$/, (seconds) => `${seconds} s`],
  [/M$/, (metres) => `${Math.round(metres)} m`],
  [/(status|type|role|kind|category|severity|method|outcome|format)$/i, formatEnum],
  [/^(flags|reviewedCauses)$/, (cause) => getCauseBadge(cause).label],
  [/Fields$/, getFieldLabel],
  [/^vehicle$/, formatVehicle],
];

function formatUnknownValue(value, context) {
  if (typeof value === 'object') {
    const parts = Object.entries(formatValues(value, context));
    return parts.map(([field, text]) => `${getFieldLabel(field)}: ${text}`).join(', ');
  }
  if (UUID_PATTERN.test(value)) return context.namesById[value];
  if (TIMESTAMP_PATTERN.test(value)) return formatSiteTimestamp(value, context);
  return SNAKE_CASE_PATTERN.test(value) ? formatEnum(value) : String(value);
}

/** Returns a falsy value when `value` is empty, or is an ID that `context.namesById` lacks. */
function formatValue(field, value, context) {
  if (value === null) return null;
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (field === 'photoPaths') return formatCount(value.length, 'photo');
  if (field === 'scans') return formatCount(value.length, 'scan');
  if (field === 'weekdays') return formatWeekdays(value);
  if (Array.isArray(value)) {
    return value
      .map((item) => formatValue(field, item, context))
      .filter(Boolean)
      .join(', ');
  }
  const [, formatScalar = formatUnknownValue] =
    FORMATTERS_BY_FIELD_PATTERN.find(([pattern]) => pattern.test(field)) ?? [];
  return formatScalar(value, context);
}

/** True for a `field` such as `guardName` when `namesById` already resolves `guardId`. */
function isRepeatedName(field, values, namesById) {
  const [, prefix] = field.match(/^(.+)Name$/) ?? [];
  return Boolean(prefix && namesById[values[prefix] ?? values[`${prefix}Id`]]);
}

/** Returns the formatted text by field name, without hidden and empty fields. */
function formatValues(values, context) {
  const currency = values.currency ?? values.parkingCurrency ?? context.currency;
  const valueContext = { ...context, currency, quotedCurrency: values.quotedCurrency };
  return Object.fromEntries(
    Object.entries(values)
      .filter(([field]) => !HIDDEN_FIELD_PATTERN.test(field))
      .filter(([field]) => !isRepeatedName(field, values, context.namesById))
      .map(([field, value]) => [field, formatValue(field, value, valueContext)])
      .filter(([, text]) => text)
  );
}

/**
 * Formats `entry.oldValues` and `entry.newValues` for display, sorted by label.
 *
 * @param {import('../../api/schema').AuditEntry} entry
 * @param {{timezone: string, today: string}} siteTime
 * @returns {{field: string, label: string, oldText?: string, newText?: string}[]}
 */
export function describeChanges(
  { oldValues, newValues, namesById, currency },
  { timezone, today }
) {
  const context = { timezone, today, namesById, currency };
  const oldTexts = formatValues(oldValues ?? {}, context);
  const newTexts = formatValues(newValues ?? {}, context);
  return Object.keys({ ...oldTexts, ...newTexts })
    .map((field) => ({
      field,
      label: getFieldLabel(field),
      oldText: oldTexts[field],
      newText: newTexts[field],
    }))
    .sort(compareAscending((change) => change.label));
}
