import { ALERT_STATUSES, ALERT_TYPES } from '@gatebook/domain/alerts';
import { createGeofenceShape } from '@gatebook/domain/siteFields';
import { z } from 'zod';

import { createPageSchema, timestampPageShape } from '../http/pagination.js';
import { accuracySchema, idSchema, timestampSchema } from '../http/schemas.js';

const { geofenceLat: latitudeSchema, geofenceLng: longitudeSchema } = createGeofenceShape(z);

const overduePatrolsSchema = z.object({
  routeId: z.guid(),
  routeName: z.string(),
  unstartedCount: z.int().meta({ description: 'Scheduled patrols whose grace passed unstarted.' }),
  firstDueAt: z.iso.datetime().nullable(),
  lastDueAt: z.iso.datetime().nullable(),
  unfinishedPatrols: z.array(
    z.object({
      patrolSessionId: z.guid(),
      guardName: z.string(),
      guardPhone: z.string().nullable(),
      startedAt: z.iso.datetime(),
      checkpointName: z.string().nullable(),
      checkpointScannedAt: z.iso.datetime().nullable(),
    })
  ),
});

const deviceContactSchema = z.object({
  deviceId: z.guid(),
  deviceName: z.string().nullable(),
  lastContactAt: z.iso.datetime(),
});

export const alertSchema = z
  .object({
    id: z.guid(),
    siteId: z.guid(),
    siteName: z.string(),
    type: z.string().meta({
      description: `One of ${Object.keys(ALERT_TYPES).join(', ')}. A later release can add types.`,
    }),
    version: z.int().meta({ description: 'Increases with each change.' }),
    causeId: z.guid().nullable().meta({
      description:
        'The incident, watchlist match or evacuation. Null for an SOS and an overdue patrol.',
    }),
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
    overduePatrols: overduePatrolsSchema
      .nullable()
      .meta({ description: 'What a `patrol_overdue` alert covers.' }),
    deviceContacts: z.array(deviceContactSchema).meta({
      description: "As of a `patrol_overdue` alert's last cause. Guards' devices are first.",
    }),
    lastDeviceContactAt: z.iso
      .datetime()
      .nullable()
      .meta({ description: 'Of the first of `deviceContacts`.' }),
    renewalCount: z
      .int()
      .meta({ description: 'How often a further cause has cleared the acknowledgements.' }),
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
        accuracyM: accuracySchema.nullable().default(null),
      })
      .optional(),
    lastScan: z.object({ checkpointId: idSchema, scannedAt: timestampSchema }).optional(),
  })
  .meta({ id: 'SosLocation' });

export const reportSafeSchema = z.object({ safeAt: timestampSchema.optional() });

export const acknowledgeAlertSchema = z.object({
  acknowledgedAt: timestampSchema.optional(),
  renewalCount: z.int('Enter a whole number').optional().meta({
    description: 'As the user saw it. If the alert was renewed since, nothing is acknowledged.',
  }),
});

export const resolveAlertSchema = z.object({ resolvedAt: timestampSchema.optional() });
