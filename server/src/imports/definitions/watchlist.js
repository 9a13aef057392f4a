import { IMPORT_KINDS } from '@gatebook/domain/imports';
import { buildPhoneKey } from '@gatebook/domain/phoneNumbers';
import { normalizeSearchText } from '@gatebook/domain/search';
import { compactPlate } from '@gatebook/domain/vehicles';
import {
  createWatchlistEntryShape,
  hasWatchlistIdentity,
  IDENTITY_REQUIRED_MESSAGE,
} from '@gatebook/domain/watchlistFields';
import { DateTime } from 'luxon';
import { z } from 'zod';

import { selectSiteEntries } from '../../watchlist/entryQueries.js';
import { createEntries } from '../../watchlist/entryService.js';
import { entrySchema } from '../../watchlist/schemas.js';
import { isDuplicatePhone, readEmail, readPhone } from '../cells/contacts.js';
import { getDateText, readLastDate } from '../cells/dates.js';
import { buildNameMatchKey, getNameText, hasNameFields, readFullName } from '../cells/names.js';
import { isPlaceholder } from '../RowReader.js';
import { markRepeatedRecords } from '../rows.js';
import {
  buildPersonHeaders,
  LAST_DATE_HEADERS,
  listHeaders,
  PLATE_HEADERS,
  STATUS_HEADERS,
} from './commonHeaders.js';

const NO_EXPIRY_PATTERN = /^(|never|no expiry|permanent|indefinite(ly)?|forever|life(time)?)$/i;

const entryShape = createWatchlistEntryShape(z);

function readIdentity(reader) {
  const name = getNameText(reader);
  const errorCount = reader.errors.length;
  const identity = {
    fullName: isPlaceholder(name) ? null : readFullName(reader, entryShape.fullName),
    phone: readPhone(reader),
    email: readEmail(reader),
    plate: reader.parseField(
      'plate',
      entryShape.plate,
      compactPlate(reader.getOptionalText('plate'))
    ),
  };
  if (reader.errors.length === errorCount && !hasWatchlistIdentity(identity)) {
    reader.addError('fullName', IDENTITY_REQUIRED_MESSAGE);
  }
  if (!identity.fullName) reader.addWarning('No name, so only the other details can match');
  return identity;
}

function readExpiresAt(reader, context) {
  if (NO_EXPIRY_PATTERN.test(reader.getOptionalText('lastDate'))) return null;
  const date = readLastDate(reader, context);
  return date && DateTime.fromISO(date, { zone: context.site.timezone }).endOf('day').toJSDate();
}

function buildEntryKey({ fullName, phone, email, plate }) {
  return JSON.stringify([
    fullName && buildNameMatchKey(fullName),
    phone && buildPhoneKey(phone),
    email?.toLowerCase(),
    plate && normalizeSearchText(plate),
  ]);
}

/** @type {import('./index.js').ImportDefinition} */
export const watchlistDefinition = {
  ...IMPORT_KINDS.watchlist,
  operationId: 'importWatchlistEntries',
  schemaName: 'WatchlistImport',
  recordSchema: entrySchema.omit({
    id: true,
    siteId: true,
    createdAt: true,
    dismissedVisitorIds: true,
  }),
  headers: {
    ...buildPersonHeaders(listHeaders('Person, Visitor, Individual')),
    plate: [...PLATE_HEADERS, 'Registration'],
    reason:
      listHeaders(`Reason, Reason for ban, Ban reason, Reason for blocking, Description, Notes,
      Comments, Remarks`),
    lastDate: ['Banned until', ...LAST_DATE_HEADERS],
    ...STATUS_HEADERS,
  },
  currentStatuses: ['banned', 'barred', 'blocked', 'blacklisted', 'denied', 'listed', 'watch'],
  checkRequiredFields: (fields) => ({
    fullName:
      hasNameFields(fields) || ['phone', 'email', 'plate'].some((field) => fields.has(field)),
    reason: fields.has('reason'),
  }),
  listDateTexts: (reader) => [getDateText(reader, 'lastDate')],
  readRecord: (reader, context) => ({
    ...readIdentity(reader),
    reason: reader.parseField('reason', entryShape.reason),
    expiresAt: readExpiresAt(reader, context),
  }),
  async classifyRows(db, rows, { siteId }) {
    const entries = await selectSiteEntries(db, { siteId });
    const currentEntries = entries.filter(({ expiresAt }) => !expiresAt || expiresAt > new Date());
    return markRepeatedRecords(rows, currentEntries, {
      buildKey: buildEntryKey,
      isSameRecord: (first, second) => isDuplicatePhone(first.phone ?? '', second.phone ?? ''),
      describeStoredRecord: () => 'Already on the watchlist',
    });
  },
  saveRecords: createEntries,
};
