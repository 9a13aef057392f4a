import { groupByKey } from '@gatebook/domain/grouping';
import { IMPORT_KINDS } from '@gatebook/domain/imports';
import { hasOrderedDates, PASS_DATE_ORDER_MESSAGE } from '@gatebook/domain/recurringPasses';

import { textFields } from '../../http/schemas.js';
import { selectRecentPasses } from '../../recurringPasses/queries.js';
import { passSchema } from '../../recurringPasses/schemas.js';
import { createRecurringPasses } from '../../recurringPasses/service.js';
import { getDateText, readLastDate } from '../cells/dates.js';
import { readOptionalTime } from '../cells/schedule.js';
import {
  checkVisitFields,
  readVisitDetails,
  splitVisitors,
  visitDetailsSchema,
} from '../cells/visitDetails.js';
import { readWeekdays } from '../cells/weekdays.js';
import { loadHostLookups } from '../hostDirectory.js';
import { addRowWarning, mapNewRows, markRepeatedRecords } from '../rows.js';
import {
  addOriginalValues,
  buildNameAndHostKey,
  isPossiblySameVisitor,
  saveVisitors,
} from '../visitors.js';
import {
  LAST_DATE_HEADERS,
  listHeaders,
  MERIDIEM_HEADERS,
  STATUS_HEADERS,
  VISIT_HEADERS,
} from './commonHeaders.js';

const DATE_FIELDS = ['firstDate', 'lastDate'];

function readValidity(reader, context) {
  const [firstText, lastText] = DATE_FIELDS.map((field) => getDateText(reader, field));
  const firstDate = firstText
    ? context.readDate(reader, 'firstDate', firstText)
    : reader.rejectValue('firstDate', 'Enter the first day');
  const lastDate = lastText
    ? readLastDate(reader, context)
    : reader.rejectValue('lastDate', 'Enter the last day');
  if (firstDate && lastDate && !hasOrderedDates({ firstDate, lastDate })) {
    reader.addError('lastDate', PASS_DATE_ORDER_MESSAGE);
  }
  return { firstDate, lastDate, weekdays: readWeekdays(reader) };
}

function buildPassKey(pass) {
  return JSON.stringify([buildNameAndHostKey(pass), pass.firstDate, pass.lastDate, pass.weekdays]);
}

function describeStoredPass({ revokedAt, firstDate, lastDate }) {
  return `Already has a ${revokedAt ? 'revoked pass' : 'pass'} from ${firstDate} to ${lastDate}`;
}

async function classifyPassRows(db, parsedRows, { siteId, today }) {
  const recentPasses = await selectRecentPasses(db, { siteId, startAt: new Date() });
  const passes = await addOriginalValues(db, recentPasses);
  // With its original values, a pass that was shortened or corrected is not issued again.
  const knownPasses = [...passes, ...passes.map((pass) => pass.original)];
  const rows = markRepeatedRecords(parsedRows, knownPasses, {
    buildKey: buildPassKey,
    isSameRecord: isPossiblySameVisitor,
    describeStoredRecord: describeStoredPass,
  });
  const currentPasses = passes.filter((pass) => pass.lastDate >= today);
  const passesByKey = groupByKey(currentPasses, buildNameAndHostKey);
  return mapNewRows(rows, (row) => {
    const [otherPass] = passesByKey.get(buildNameAndHostKey(row.record)) ?? [];
    return otherPass ? addRowWarning(row, describeStoredPass(otherPass)) : row;
  });
}

/** @type {import('./index.js').ImportDefinition} */
export const passDefinition = {
  ...IMPORT_KINDS.passes,
  operationId: 'importRecurringPasses',
  schemaName: 'RecurringPassImport',
  recordSchema: passSchema
    .pick({ firstDate: true, lastDate: true, weekdays: true, arrivalTime: true, groupName: true })
    .extend(visitDetailsSchema.shape),
  headers: {
    ...VISIT_HEADERS,
    groupName: listHeaders('Group, Group name, Crew, Crew name, Team, Team name'),
    firstDate: listHeaders(`First day, First date, Start date, Valid from, Date from, From date,
      From, Start`),
    lastDate: LAST_DATE_HEADERS,
    weekdays: listHeaders(
      'Weekdays, Days of the week, Days of week, Working days, Work days, Days'
    ),
    arrivalTime: listHeaders(`Arrival time, Time of arrival, Expected time, Expected arrival time,
      Start time, Time in, ETA, Time`),
    meridiem: MERIDIEM_HEADERS,
    ...STATUS_HEADERS,
  },
  isCancellable: true,
  loadLookups: loadHostLookups,
  splitValues: splitVisitors,
  checkRequiredFields: (fields, readers, context) => ({
    ...checkVisitFields(fields, readers, context),
    firstDate: fields.has('firstDate'),
    lastDate: fields.has('lastDate'),
  }),
  listDateTexts: (reader) => DATE_FIELDS.map((field) => getDateText(reader, field)),
  readRecord: (reader, context) => ({
    ...readVisitDetails(reader, context),
    ...readValidity(reader, context),
    arrivalTime: readOptionalTime(reader, 'arrivalTime', context),
    groupName: reader.parseOptionalField('groupName', textFields.optionalLine),
  }),
  classifyRows: classifyPassRows,
  async saveRecords(db, user, siteId, passes) {
    const fileVisitors = passes.map((pass) => pass.visitor);
    const visitors = await saveVisitors(db, user, siteId, fileVisitors);
    const buildFields = ({ visitor, ...pass }, index) => ({
      ...pass,
      siteId,
      visitorId: visitors[index].id,
    });
    await createRecurringPasses(db, user, passes.map(buildFields));
  },
};
