import { createDeviceShape } from '@gatebook/domain/deviceFields';
import { z } from 'zod';

import { createPageSchema, namePageShape } from '../http/pagination.js';
import { createPatchSchema, idSchema, textFields } from '../http/schemas.js';

const deviceShape = createDeviceShape(z);
const countSchema = z.int32().min(0);

export const deviceSchema = z
  .object({
    id: z.guid(),
    name: z.string(),
    siteIds: z.array(z.guid()),
    users: z
      .array(z.object({ id: z.guid(), displayName: z.string() }))
      .meta({ description: 'The users who have a valid token on the device.' }),
    appVersion: z.string(),
    unsentCount: z.int(),
    rejectedCount: z.int(),
    lastContactAt: z.iso.datetime().meta({ description: 'The time of its last report.' }),
    signedOutAt: z.iso
      .datetime()
      .nullable()
      .meta({ description: "Set from a supervisor's sign-out until the device's next report." }),
  })
  .meta({ id: 'Device' });

export const devicePageSchema = createPageSchema(deviceSchema);

export const listDevicesSchema = z.object({ siteId: idSchema.optional(), ...namePageShape });

export const deviceReportSchema = z
  .object({
    siteId: idSchema,
    defaultName: deviceShape.name.meta({ description: 'Used only by the first report.' }),
    appVersion: textFields.requireLine('Enter the app version'),
    unsentCount: countSchema,
    rejectedCount: countSchema,
  })
  .meta({ id: 'DeviceReport' });

export const updateDeviceSchema = createPatchSchema(deviceShape).meta({ id: 'DeviceChanges' });
