import { ALERT_STATUSES, ALERT_TYPES } from '@gatebook/domain/alerts';
import { createGeofenceShape } from '@gatebook/domain/siteFields';
import { z } from 'zod';

import { createPageSchema, timestampPageShape } from '../http/pagination.js';
import { idSchema, timestampSchema } from '../http/schemas.js';

const ACCURACY_MESSAGE = 'Enter the accuracy in metres';

const { geofenceLat: latitudeSchema, geofenceLng: longitudeSchema } = createGeofenceShape(z);

export const alertSchema = z
  .object({
    id: z.guid(),
    siteId: z.guid(),
    siteName: z.string(),
    type: z.string().meta({
      description: `One of ${Object.keys(ALERT_TYPES).join(', ')}. A later release can add types.`,
    }),
    version: z.int().meta({ description: 'Increases with each change.' }),
    causeId: z
      .guid()
      .nullable()
      .meta({ description: 'The incident, watchlist match or evacuation. Null for an SOS.' }),
    status: z.enum(ALERT_STATUSES),
    raisedBy: z.guid().nullable(),
    raisedByName: z.string().nullable(),
    raisedByPhone: z.string().nullable(),
    raisedAt: z.iso.datetime(),
    receivedAt: z.iso.datetime(),
    isFromLockedDevice: z
      .boolean()
      .meta({ description: "If true, `raisedBy` is only the device's last user." }),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    accuracyM: z.number().nullable(),
    checkpointId: z.guid().nullable(),
    checkpointName: z.string().nullable(),
    checkpointScannedAt: z.iso.datetime().nullable(),
    safeAt: z.iso.datetime().nullable(),
    acknowledgements: z
      .array(z.object({ userId: z.guid(), userName: z.string(), acknowledgedAt: z.iso.datetime() }))
      .meta({ description: 'Everyone who has acknowledged the alert, earliest first.' }),
    acknowledgedAt: z.iso.datetime().nullable().meta({ description: 'By the first supervisor.' }),
    acknowledgedBy: z.guid().nullable(),
    acknowledgedByName: z.string().nullable(),
    resolvedAt: z.iso.datetime().nullable(),
    resolvedBy: z.guid().nullable(),
    resolvedByName: z.string().nullable(),
    secondsToAcknowledge: z.number().nullable().meta({ description: 'From `raisedAt`.' }),
    secondsToResolve: z.number().nullable().meta({ description: 'From `raisedAt`.' }),
  })
  .meta({ id: 'Alert' });

export const alertPageSchema = createPageSchema(alertSchema);

export const listAlertsSchema = z.object({
  siteId: idSchema.optional(),
  status: z.enum(ALERT_STATUSES, 'Choose open or resolved').default('open'),
  ...timestampPageShape,
});

export const raiseSosSchema = z
  .object({
    id: idSchema.optional(),
    siteId: idSchema,
    type: z.literal('sos', 'Only an SOS can be raised'),
    raisedAt: timestampSchema.optional(),
    isFromLockedDevice: z.boolean('Choose yes or no').optional(),
  })
  .meta({ id: 'NewAlert' });

export const sosLocationSchema = z
  .object({
    position: z
      .object({
        lat: latitudeSchema,
        lng: longitudeSchema,
        accuracyM: z.number(ACCURACY_MESSAGE).min(0, ACCURACY_MESSAGE).nullable().default(null),
      })
      .optional(),
    lastScan: z.object({ checkpointId: idSchema, scannedAt: timestampSchema }).optional(),
  })
  .meta({ id: 'SosLocation' });

export const reportSafeSchema = z.object({ safeAt: timestampSchema.optional() });

export const acknowledgeAlertSchema = z.object({ acknowledgedAt: timestampSchema.optional() });

export const resolveAlertSchema = z.object({ resolvedAt: timestampSchema.optional() });
