import { createStaffingRuleShape } from '@gatebook/domain/staffing';
import { z } from 'zod';

import { createPageSchema, namePageShape } from '../http/pagination.js';
import { createPatchSchema, idSchema, timestampSchema } from '../http/schemas.js';

const staffingRuleShape = createStaffingRuleShape(z);

export const staffingRuleSchema = z
  .object({
    id: z.guid(),
    siteId: z.guid(),
    ...staffingRuleShape,
    validFrom: z.iso.datetime().meta({ description: 'Since when these values apply.' }),
  })
  .meta({ id: 'StaffingRule' });

export const staffingRulePageSchema = createPageSchema(staffingRuleSchema);

export const listStaffingRulesSchema = z.object({ siteId: idSchema, ...namePageShape });

export const createStaffingRuleSchema = z
  .object({
    id: idSchema.optional(),
    siteId: idSchema,
    ...staffingRuleShape,
    validFrom: timestampSchema.optional().meta({ description: 'Defaults to now.' }),
  })
  .meta({ id: 'NewStaffingRule' });

export const updateStaffingRuleSchema = createPatchSchema(staffingRuleShape).meta({
  id: 'StaffingRuleChanges',
});
