import { createRetentionDaysSchema } from '@gatebook/domain/siteFields';
import { z } from 'zod';

import { createPatchSchema } from '../http/schemas.js';

const daysSchema = createRetentionDaysSchema(z);
const queryDaysSchema = z.preprocess(Number, daysSchema).optional();

const policyShape = {
  visitorRetentionDays: daysSchema
    .nullable()
    .meta({ description: "Whole site days after a visitor's last visit. Null keeps them." }),
  selfieRetentionDays: daysSchema
    .nullable()
    .meta({ description: "Likewise for a time entry's selfie and position." }),
};

export const policySchema = z
  .object({ id: z.guid().meta({ description: "The site's ID." }), ...policyShape })
  .meta({ id: 'RetentionPolicy' });

export const updatePolicySchema = createPatchSchema(policyShape).meta({
  id: 'RetentionPolicyChanges',
});

export const previewPolicySchema = z.object({
  visitorRetentionDays: queryDaysSchema,
  selfieRetentionDays: queryDaysSchema,
});

export const policyPreviewSchema = z
  .object({ visitorCount: z.int(), timeEntryCount: z.int() })
  .meta({ id: 'RetentionPreview' });
