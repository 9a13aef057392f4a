import { createGeofenceShape } from '@gatebook/domain/siteFields';
import { TIME_ENTRY_FLAGS, TIME_ENTRY_KINDS } from '@gatebook/domain/timeEntries';
import { z } from 'zod';

import { createPageSchema, timestampPageShape } from '../http/pagination.js';
import {
  accuracySchema,
  dateRangeShape,
  expectedValuesSchema,
  idSchema,
  textFields,
  timestampSchema,
} from '../http/schemas.js';

const { geofenceLat: latitudeSchema, geofenceLng: longitudeSchema } = createGeofenceShape(z);

export const timeEntrySchema = z
  .object({
    id: z.guid(),
    sequenceNumber: z.int().meta({ description: 'Orders entries whose `at` is equal.' }),
    siteId: z.guid(),
    userId: z.guid(),
    userName: z.string(),
    kind: z.enum(TIME_ENTRY_KINDS),
    at: z.iso.datetime(),
    deviceAt: z.iso
      .datetime()
      .nullable()
      .meta({ description: 'Null for an entry that a supervisor added.' }),
    receivedAt: z.iso.datetime(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    accuracyM: z.number().nullable(),
    distanceM: z.number().nullable(),
    outsideZone: z.boolean(),
    flags: z.array(z.enum(TIME_ENTRY_FLAGS)),
    overrideReason: z.string().nullable(),
    photoPath: z.string().nullable(),
    erasedAt: z.iso
      .datetime()
      .nullish()
      .meta({ description: 'When retention erased the selfie and the position.' }),
    correctedByName: z.string().nullable(),
    correctionReason: z.string().nullable(),
    leftAt: z.iso.datetime().nullable(),
    maxShiftMinutes: z.int().meta({ description: "For a clock-in, its shift's `maxMinutes`." }),
  })
  .meta({ id: 'TimeEntry' });

export const timeEntryPageSchema = createPageSchema(timeEntrySchema);

export const timeEntrySummaryPageSchema = createPageSchema(
  timeEntrySchema
    .pick({
      id: true,
      sequenceNumber: true,
      siteId: true,
      userId: true,
      kind: true,
      at: true,
      maxShiftMinutes: true,
    })
    .meta({ id: 'TimeEntrySummary' })
);

export const listTimeEntriesSchema = z.object({
  siteId: idSchema,
  userId: idSchema.optional(),
  isFlagged: z
    .literal('true', 'Use true, or leave this out')
    .optional()
    .meta({ description: 'Lists only the entries that have a flag.' }),
  ...dateRangeShape,
  ...timestampPageShape,
});

function isPositionConsistent({ lat, lng, accuracyM }) {
  return [lng, accuracyM].every((value) => (value === null) === (lat === null));
}

function isLeftAtConsistent({ kind, leftAt, at = new Date() }) {
  return !leftAt || (kind === 'out' && leftAt <= at);
}

export const createTimeEntrySchema = z
  .object({
    id: idSchema.optional(),
    siteId: idSchema,
    kind: z.enum(TIME_ENTRY_KINDS, 'Choose clock in or clock out'),
    at: timestampSchema.optional(),
    lat: latitudeSchema.nullable(),
    lng: longitudeSchema.nullable(),
    accuracyM: accuracySchema.nullable(),
    isMockLocation: z.boolean('Use true or false').optional(),
    overrideReason: textFields.optionalLine,
    leftAt: timestampSchema.optional().meta({
      description: 'When the user says that they left, for a supervisor. It changes no hours.',
    }),
    isDelayed: z
      .boolean()
      .optional()
      .meta({ description: 'Also accepts, and flags, an entry that is out of sequence.' }),
  })
  .refine(isPositionConsistent, {
    path: ['lat'],
    error: 'A location needs its latitude, longitude and accuracy',
  })
  .refine(isLeftAtConsistent, { path: ['leftAt'], error: 'Choose a time before the clock-out' })
  .meta({ id: 'NewTimeEntry' });

// A header, because its value differs between the attempts of one idempotent request.
export const createTimeEntryHeadersSchema = z.object({
  'sent-at': timestampSchema.optional().meta({
    description: "The device's time at this attempt. It distinguishes a slow clock from a retry.",
  }),
});

export const timeCorrectionSchema = z
  .strictObject({ reason: textFields.reason, at: timestampSchema }, 'This cannot be changed')
  .meta({ id: 'TimeCorrection' });

export const correctTimeEntrySchema = timeCorrectionSchema
  .extend({ expectedValues: expectedValuesSchema })
  .meta({ id: 'TimeEntryChanges' });
