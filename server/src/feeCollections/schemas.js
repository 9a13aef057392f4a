import { FEE_DIFFERENCES, FEE_METHODS, isWaived } from '@gatebook/domain/feeCollections';
import { CLOCK_FLAGS } from '@gatebook/domain/time';
import { z } from 'zod';

import { createPageSchema, timestampPageShape } from '../http/pagination.js';
import {
  createFlagsSchema,
  dateRangeShape,
  idSchema,
  reasonSchema,
  textFields,
  timestampSchema,
} from '../http/schemas.js';

const AMOUNT_MESSAGE = 'Enter an amount above zero';
const CURRENCY_MESSAGE = 'Enter a currency code, such as USD';

const amountShape = {
  guardId: z.guid(),
  guardName: z.string(),
  method: z.enum(FEE_METHODS),
  amountMinor: z.int().meta({ description: 'The money taken, or the fee that was waived.' }),
  currency: z.string(),
};

export const feeCollectionSchema = z
  .object({
    id: z.guid(),
    siteId: z.guid(),
    visitId: z.guid().meta({ description: 'The visit can be deleted.' }),
    ...amountShape,
    waiverReason: z.string().nullable(),
    collectedAt: z.iso.datetime(),
    flags: createFlagsSchema([...FEE_DIFFERENCES, ...CLOCK_FLAGS]),
  })
  .meta({ id: 'FeeCollection' });

export const feeCollectionPageSchema = createPageSchema(feeCollectionSchema);

export const collectedFeeTotalsSchema = z
  .object({
    items: z.array(
      z.object({ ...amountShape, collectionCount: z.int() }).meta({ id: 'CollectedFeeTotal' })
    ),
  })
  .meta({ id: 'CollectedFeeTotals' });

export const listCollectedFeeTotalsSchema = z.object({ siteId: idSchema, ...dateRangeShape });

export const listFeeCollectionsSchema = listCollectedFeeTotalsSchema.extend({
  guardId: idSchema.optional(),
  visitId: idSchema.optional(),
  ...timestampPageShape,
});

export const createFeeCollectionSchema = z
  .object({
    id: idSchema.optional(),
    siteId: idSchema,
    visitId: idSchema,
    method: z.enum(FEE_METHODS, 'Choose Cash, Card or Waive'),
    amountMinor: z.int(AMOUNT_MESSAGE).min(1, AMOUNT_MESSAGE),
    currency: z.string(CURRENCY_MESSAGE).regex(/^[A-Z]{3}$/, CURRENCY_MESSAGE),
    waiverReason: textFields.optionalLine,
    collectedAt: timestampSchema.optional(),
  })
  .refine((fields) => isWaived(fields) === Boolean(fields.waiverReason), {
    path: ['waiverReason'],
    error: 'Enter a reason for a waived fee, and for no other',
  })
  .meta({ id: 'NewFeeCollection' });

export const correctFeeCollectionSchema = reasonSchema
  .extend({ method: z.enum(['cash', 'card'], 'Choose Cash or Card') })
  .meta({ id: 'FeeCollectionCorrection' });
