import { IMPORT_KINDS } from '@gatebook/domain/imports';
import { createVisitFields } from '@gatebook/domain/visitFields';
import { z } from 'zod';

import { visitSchema } from '../../visits/schemas.js';
import { classifyBookingRows, saveBookings } from '../bookings/service.js';
import { getScheduleTexts, readScheduledAt } from '../cells/schedule.js';
import {
  checkVisitFields,
  readVisitDetails,
  splitVisitors,
  visitDetailsSchema,
} from '../cells/visitDetails.js';
import { loadHostLookups } from '../hostDirectory.js';
import { listHeaders, MERIDIEM_HEADERS, STATUS_HEADERS, VISIT_HEADERS } from './commonHeaders.js';

const visitFields = createVisitFields(z);
const { scheduledAt, bookingCode } = visitSchema.shape;

/** @type {import('./index.js').ImportDefinition} */
export const bookingDefinition = {
  ...IMPORT_KINDS.bookings,
  operationId: 'importBookings',
  schemaName: 'BookingImport',
  recordSchema: visitDetailsSchema.extend({ scheduledAt, bookingCode }),
  headers: {
    ...VISIT_HEADERS,
    date: listHeaders(`Visit date, Date of visit, Arrival date, Expected date, Expected arrival date,
      Meeting date, Appointment date, Scheduled date, Date, Start date, Event date,
      Event start date`),
    time: listHeaders(`Visit time, Time of visit, Arrival time, Expected time, Expected arrival time,
      Meeting time, Appointment time, Scheduled time, Time, Start time, Time in, ETA,
      Time of arrival, Time slot, Event time, Event start time`),
    dateTime:
      listHeaders(`Date and time, Date time, Start date time, Start date and time, Scheduled,
      Scheduled at, Expected arrival, Expected at, Arrival, When, Start, Starts, Starts at, From`),
    meridiem: MERIDIEM_HEADERS,
    timezone: listHeaders('Time zone, Event time zone'),
    isAllDay: listHeaders('All day, All day event'),
    bookingCode: listHeaders('Booking code, Booking reference, Confirmation code, Code'),
    ...STATUS_HEADERS,
  },
  isCancellable: true,
  loadLookups: loadHostLookups,
  splitValues: splitVisitors,
  checkRequiredFields: (fields, readers, context) => ({
    ...checkVisitFields(fields, readers, context),
    date: fields.has('date') || readers.some((reader) => getScheduleTexts(reader).dateText),
    time: fields.has('time') || readers.some((reader) => getScheduleTexts(reader).timeText),
  }),
  listDateTexts: (reader) => [getScheduleTexts(reader).dateText],
  readRecord: (reader, context) => ({
    ...readVisitDetails(reader, context),
    scheduledAt: readScheduledAt(reader, context),
    bookingCode: reader.parseField(
      'bookingCode',
      visitFields.bookingCode,
      reader.getIdentifierText('bookingCode')
    ),
  }),
  classifyRows: classifyBookingRows,
  saveRecords: saveBookings,
};
