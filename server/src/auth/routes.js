import { lockAccounts } from '../accounts/userQueries.js';
import { deviceHeadersSchema } from '../http/authentication.js';
import { userSchema } from '../users/schemas.js';
import { credentialsSchema, passwordChangeSchema, sessionSchema } from './schemas.js';
import {
  changePassword,
  createSession,
  deleteSession,
  preparePasswordChange,
  verifyRepeatedPasswordChange,
  verifySignIn,
} from './service.js';

export const authRoutes = [
  {
    operationId: 'signIn',
    summary: 'Exchange an email and password for a token',
    method: 'post',
    path: '/auth/login',
    role: 'anonymous',
    headers: deviceHeadersSchema,
    body: credentialsSchema,
    response: sessionSchema,
    ignoresIdempotencyKey: true,
    prepareInput: verifySignIn,
    writeRecord: createSession,
  },
  {
    operationId: 'signOut',
    summary: "Revoke the request's token",
    method: 'post',
    path: '/auth/logout',
    role: 'guard',
    ignoresIdempotencyKey: true,
    ignoresWriteLimit: true,
    prepareInput: ({ tokenHash }) => ({ tokenHash }),
    writeRecord: deleteSession,
  },
  {
    operationId: 'getCurrentUser',
    summary: 'Get the signed-in user',
    method: 'get',
    path: '/auth/me',
    role: 'guard',
    response: userSchema,
    handleRequest: ({ user }) => user,
  },
  {
    operationId: 'changePassword',
    summary: "Change the signed-in user's password and revoke their other tokens",
    method: 'post',
    path: '/auth/password',
    role: 'guard',
    body: passwordChangeSchema,
    prepareInput: preparePasswordChange,
    acquireLock: lockAccounts,
    writeRecord: changePassword,
    verifyRepeat: verifyRepeatedPasswordChange,
  },
];
