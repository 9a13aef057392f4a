import { createParkingRuleShape } from '@gatebook/domain/parkingRuleFields';
import { VEHICLE_TYPES } from '@gatebook/domain/vehicles';
import currencyCodes from 'currency-codes';
import { z } from 'zod';

import { createPageSchema, namePageShape } from '../http/pagination.js';
import { createPatchSchema, idSchema } from '../http/schemas.js';

const parkingRuleShape = createParkingRuleShape(z, currencyCodes.codes());

export const parkingRuleVersionSchema = z.object({
  versionId: z.guid(),
  vehicleType: z.enum(VEHICLE_TYPES),
  graceMinutes: z.int(),
  ratePerHourMinor: z.int(),
  dailyCapMinor: z.int().nullable(),
  currency: z.string(),
});

export const parkingRuleSchema = z
  .object({ id: z.guid(), siteId: z.guid(), ...parkingRuleVersionSchema.shape })
  .meta({ id: 'ParkingRule' });

export const parkingRulePageSchema = createPageSchema(parkingRuleSchema);

export const listParkingRulesSchema = z.object({ siteId: idSchema, ...namePageShape });

export const createParkingRuleSchema = z
  .object({ id: idSchema.optional(), siteId: idSchema, ...parkingRuleShape })
  .meta({ id: 'NewParkingRule' });

export const updateParkingRuleSchema = createPatchSchema(parkingRuleShape).meta({
  id: 'ParkingRuleChanges',
});
