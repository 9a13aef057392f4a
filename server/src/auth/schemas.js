import { MAX_PASSWORD_LENGTH } from '@gatebook/domain/limits';
import { createUserFields } from '@gatebook/domain/userFields';
import { z } from 'zod';

import { textFields } from '../http/schemas.js';
import { userSchema } from '../users/schemas.js';

export const credentialsSchema = z
  .object({
    email: textFields.requireLine('Enter your work email').toLowerCase(),
    password: z
      .string('Enter your password')
      .max(MAX_PASSWORD_LENGTH, `A password has at most ${MAX_PASSWORD_LENGTH} characters`),
  })
  .meta({ id: 'Credentials' });

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'Session' });

export const passwordChangeSchema = z
  .object(createUserFields(z).passwordChangeShape)
  .meta({ id: 'PasswordChange' });
