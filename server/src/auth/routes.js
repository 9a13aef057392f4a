import { userSchema } from '../users/schemas.js';
import { deleteToken } from './queries.js';
import { credentialsSchema, passwordChangeSchema, sessionSchema } from './schemas.js';
import { changePassword, signIn } from './service.js';

export const authRoutes = [
  {
    operationId: 'signIn',
    summary: 'Exchange an email and password for a token',
    method: 'post',
    path: '/auth/login',
    role: 'anonymous',
    body: credentialsSchema,
    response: sessionSchema,
    handleRequest({ db, body, request, throttleSignIn }) {
      const attempt = { email: body.email, ipAddress: request.ip, errorCode: 'sign_in_throttled' };
      return throttleSignIn(attempt, () => signIn(db, body));
    },
  },
  {
    operationId: 'signOut',
    summary: "Revoke the request's token",
    method: 'post',
    path: '/auth/logout',
    role: 'guard',
    handleRequest: ({ db, tokenHash }) => deleteToken(db, tokenHash),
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
    handleRequest({ db, user, tokenHash, body, request, throttleSignIn }) {
      const attempt = {
        email: user.email,
        ipAddress: request.ip,
        errorCode: 'password_change_throttled',
      };
      return throttleSignIn(attempt, () => changePassword(db, { user, tokenHash }, body));
    },
  },
];
