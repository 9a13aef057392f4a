import { z } from 'zod';

export const secretSchema = z
  .object({ secret: z.string().meta({ description: 'A Standard Webhooks secret: `whsec_...`.' }) })
  .meta({ id: 'AccessControlSecret' });

export const testResultSchema = z
  .object({
    isDelivered: z.boolean(),
    isSlow: z
      .literal(true)
      .optional()
      .meta({ description: "Delivered after a check-in's timeout." }),
    message: z.string(),
  })
  .meta({ id: 'AccessControlTestResult' });
