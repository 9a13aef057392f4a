import { ACCESS_CONTROL_STATUSES } from '@gatebook/domain/accessControlFields';
import { CONTACT_OUTCOMES } from '@gatebook/domain/hosts';
import { MIN_SEARCH_LENGTH } from '@gatebook/domain/limits';
import { createAmountSchema } from '@gatebook/domain/parkingRuleFields';
import { createVisitFields } from '@gatebook/domain/visitFields';
import { VISIT_FLAGS, VISIT_STATUSES } from '@gatebook/domain/visits';
import { z } from 'zod';

import { createPageSchema, createPageShape, cursorTimestampSchema } from '../http/pagination.js';
import {
  createDeletionSchema,
  createFlagsSchema,
  createPartialSchema,
  createPatchSchema,
  dateRangeShape,
  expectedValuesSchema,
  idSchema,
  textFields,
  timestampSchema,
} from '../http/schemas.js';
import { parkingRuleVersionSchema } from '../parkingRules/schemas.js';
import { vehicleSchema, visitorSchema } from '../visitors/schemas.js';
import { admissionSchema, matchSummarySchema } from '../watchlist/schemas.js';

const { visitorShape, visitShape, bookingCode, gateNote } = createVisitFields(z);

const hostContactAttemptSchema = z
  .object({
    id: z.guid(),
    outcome: z.enum(CONTACT_OUTCOMES),
    attemptedAt: z.iso.datetime(),
    guardId: z.guid(),
    guardName: z.string(),
  })
  .meta({ id: 'HostContactAttempt' });

export const visitSchema = z
  .object({
    id: z.guid(),
    siteId: z.guid(),
    visitorId: z.guid(),
    visitor: visitorSchema,
    bookingCode: z.string().nullable(),
    hostName: z.string(),
    hostId: z.guid().nullable().meta({
      description: 'The chosen one of `/hosts`, who can be deleted. A new `hostName` clears it.',
    }),
    hostContactAttempts: z.array(hostContactAttemptSchema).meta({ description: 'Earliest first.' }),
    gateNote: z.string().nullable(),
    purpose: z.string(),
    destination: z.string(),
    scheduledAt: z.iso.datetime().nullable(),
    status: z.enum(VISIT_STATUSES),
    checkInAt: z.iso.datetime().nullable(),
    checkInBy: z.guid().nullable(),
    checkInByName: z.string().nullable(),
    checkOutAt: z.iso.datetime().nullable(),
    checkOutBy: z.guid().nullable(),
    checkOutByName: z.string().nullable(),
    vehicle: vehicleSchema,
    parkingFeeMinor: z.int().nullable(),
    parkingCurrency: z.string().nullable(),
    parkingRuleVersionId: z.guid().nullable(),
    parkingRule: parkingRuleVersionSchema
      .nullable()
      .meta({ description: 'The version that priced the check-out.' }),
    quotedFeeMinor: z.int().nullable().meta({ description: 'The fee that the guard was shown.' }),
    quotedCurrency: z.string().nullable(),
    fixedFeeMinor: z.int().nullable().meta({ description: 'The fee that a supervisor set.' }),
    correctedAt: z.iso.datetime().nullable().meta({ description: 'Of the latest correction.' }),
    correctedByName: z.string().nullable(),
    correctionReason: z.string().nullable(),
    flags: createFlagsSchema(VISIT_FLAGS),
    bookingId: z.guid().nullable().meta({
      description: 'The cancelled, deleted or used booking on which the visitor arrived.',
    }),
    arrivalVisitId: z
      .guid()
      .nullable()
      .meta({ description: "The latest visit whose `bookingId` is this visit's ID." }),
    recurringPassId: z.guid().nullable().meta({ description: 'The multi-day pass of this entry.' }),
    aliasIds: z.array(z.guid()).meta({
      description:
        'The IDs of walk-ins that were merged with this visit. Each can replace `id` in a path.',
    }),
    accessControlStatus: z.enum(ACCESS_CONTROL_STATUSES).meta({
      description: 'The delivery of the latest event. `not_configured` for a visit that has none.',
    }),
    watchlistMatch: matchSummarySchema
      .nullable()
      .meta({ description: 'The admission, or else the latest refusal.' }),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'Visit' });

export const visitPageSchema = createPageSchema(visitSchema);

export const listVisitsSchema = z.object({
  siteId: idSchema,
  q: textFields.line
    .min(MIN_SEARCH_LENGTH, `Type at least ${MIN_SEARCH_LENGTH} characters`)
    .optional(),
  status: z.enum(VISIT_STATUSES, 'Choose a visit status').optional(),
  visitorId: idSchema.optional(),
  order: z.enum(['newest', 'departure'], 'Choose newest or departure').optional().meta({
    description:
      '`departure` lists completed visits by latest check-out, and matches the dates with any part of the stay. By default, open visits are listed oldest first and others newest first.',
  }),
  ...dateRangeShape,
  ...createPageShape({
    timestamp: cursorTimestampSchema,
    id: idSchema,
    status: z.enum(VISIT_STATUSES),
    firstPageAt: cursorTimestampSchema.optional(),
    isDetailMatch: z.boolean().optional(),
  }),
});

export const visitorChoiceCheck = z.refine(
  ({ visitor, visitorId }) => Boolean(visitor) !== Boolean(visitorId),
  { path: ['visitor'], error: 'Enter a new visitor or choose an earlier one' }
);

const mergesDuplicates = z.boolean('Send true or false').optional().meta({
  description:
    'True makes one visit of this arrival and a stay that another gate recorded for the same person: the same visitor, or the same name with the same phone, email or plate. By default, the check-ins must also be within 12 hours, and two visitor records must have the name in the same word order and be checked in by different users. A visit on site that is not merged adds the flag `possible_duplicate`. False neither merges nor flags.',
});

export const createVisitSchema = z
  .object({
    id: idSchema.optional(),
    siteId: idSchema,
    status: z.enum(['on_site', 'expected'], 'A new visit is a walk-in or a booking'),
    visitor: z
      .object({ id: idSchema.optional(), ...visitorShape })
      .optional()
      .meta({
        description:
          'Creates the visitor, or updates the one that has this `id`. With `expectedValues`, only the fields of `expectedValues.visitor` are updated.',
      }),
    visitorId: idSchema.optional(),
    ...visitShape,
    hostId: idSchema.nullish(),
    gateNote,
    scheduledAt: timestampSchema.nullish(),
    bookingCode,
    checkInAt: timestampSchema.nullish(),
    mergesDuplicates,
    watchlistAdmission: admissionSchema.optional(),
    expectedValues: expectedValuesSchema,
    recurringPassId: idSchema.nullish().meta({
      description:
        "Records an entry of this multi-day pass's holder. `visitor` and `visitorId` are used only if the pass was deleted.",
    }),
    isDelayed: z.boolean().optional().meta({
      description:
        'The holder has already been admitted. An invalid pass then flags the visit, and a stay that another gate has recorded is returned in place of a new visit.',
    }),
  })
  .check(visitorChoiceCheck)
  .refine((visit) => visit.status === 'on_site' || !visit.recurringPassId, {
    path: ['recurringPassId'],
    error: 'A multi-day pass needs no booking',
  })
  .refine((visit) => visit.status === 'on_site' || !visit.checkInAt, {
    path: ['checkInAt'],
    error: 'A booking has no check-in time',
  })
  .refine((visit) => visit.status === 'on_site' || !visit.watchlistAdmission, {
    path: ['watchlistAdmission'],
    error: 'A booking is admitted when it is checked in',
  })
  .meta({ id: 'NewVisit' });

export const updateVisitSchema = createPatchSchema({
  visitor: createPartialSchema(visitorShape),
  visitorId: idSchema.meta({
    description:
      'Gives the visit to a different person. `visitor` then creates them if the ID is new, and changes nobody.',
  }),
  ...visitShape,
  hostId: idSchema.nullable(),
  gateNote,
  scheduledAt: timestampSchema,
  bookingCode,
}).meta({ id: 'VisitChanges' });

export const correctVisitSchema = createPatchSchema({
  checkInAt: timestampSchema,
  checkOutAt: timestampSchema,
  vehicle: visitShape.vehicle,
  fixedFeeMinor: createAmountSchema(z)
    .nullable()
    .meta({ description: 'Replaces the calculated fee, until it is set to null.' }),
})
  .extend({ reason: textFields.reason })
  .meta({ id: 'VisitCorrection' });

export const checkInSchema = z
  .object({
    checkInAt: timestampSchema.optional(),
    mergesDuplicates,
    destination: visitShape.destination.optional(),
    vehicle: visitShape.vehicle,
    watchlistAdmission: admissionSchema.optional(),
    expectedValues: expectedValuesSchema,
  })
  .meta({ id: 'CheckIn' });

export const delayedCheckInSchema = z
  .object({
    id: idSchema.optional().meta({ description: 'The ID of the new visit, if one is needed.' }),
    siteId: idSchema,
    booking: z
      .object({
        id: idSchema,
        visitor: z.object({ id: idSchema, ...visitorShape }),
        ...visitShape,
        hostId: idSchema.nullish(),
      })
      .meta({ description: 'As the device saw it. Its values are used only if it was deleted.' }),
    checkIn: checkInSchema,
  })
  .meta({ id: 'DelayedCheckIn' });

export const checkOutSchema = z
  .object({
    checkOutAt: timestampSchema.optional(),
    parkingRuleVersionId: idSchema.nullish().meta({
      description: 'The version that the device quoted. Without one, the current version applies.',
    }),
    quotedFeeMinor: z.int().min(0).optional().meta({
      description: 'The fee that the guard was shown. A supervisor reviews a difference.',
    }),
    isDelayed: z
      .boolean()
      .optional()
      .meta({ description: 'Also accepts a visit that another gate has checked out meanwhile.' }),
  })
  .meta({ id: 'CheckOut' });

export const newHostContactAttemptSchema = z
  .object({
    id: idSchema.optional(),
    outcome: z.enum(CONTACT_OUTCOMES, 'Choose Told or No answer'),
    attemptedAt: timestampSchema.optional(),
  })
  .meta({ id: 'NewHostContactAttempt' });

export const deleteVisitSchema = createDeletionSchema(VISIT_STATUSES);
