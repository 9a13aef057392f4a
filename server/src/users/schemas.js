import { ROLES } from '@gatebook/domain/roles';
import { createUserFields } from '@gatebook/domain/userFields';
import { z } from 'zod';

import { createPageSchema, namePageShape } from '../http/pagination.js';
import { createPatchSchema, idSchema } from '../http/schemas.js';

const userShape = {
  ...createUserFields(z).userShape,
  siteIds: z.array(idSchema, 'Choose the sites').transform((ids) => [...new Set(ids)].sort()),
  isPasswordTemporary: z
    .boolean()
    .optional()
    .meta({ description: 'Sent with `password`. The app then asks the user for a new one.' }),
  isOrganisationAdmin: z
    .boolean()
    .optional()
    .meta({ description: 'Only an organisation admin sets it, and only on an admin.' }),
};

export const userSchema = z
  .object({
    id: z.guid(),
    displayName: z.string(),
    email: z.string(),
    role: z.enum(ROLES),
    siteIds: z.array(z.guid()),
    isActive: z.boolean(),
    phone: z.string().nullable(),
    employeeNumber: z.string().nullable(),
    isPasswordTemporary: z.boolean(),
    isOrganisationAdmin: z.boolean(),
    createdBy: z.guid().nullable(),
  })
  .meta({ id: 'User' });

export const userPageSchema = createPageSchema(userSchema);

export const listUsersSchema = z.object({ siteId: idSchema.optional(), ...namePageShape });

export const createUserSchema = z
  .object({ id: idSchema.optional(), ...userShape })
  .meta({ id: 'NewUser' });

export const updateUserSchema = createPatchSchema({ ...userShape, isActive: z.boolean() }).meta({
  id: 'UserChanges',
});
