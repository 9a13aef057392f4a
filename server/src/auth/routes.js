import { userSchema } from '../users/schemas.js';
import { deleteToken } from './queries.js';
import { credentialsSchema, sessionSchema } from './schemas.js';
import { signIn } from './service.js';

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
      return throttleSignIn({ email: body.email, ipAddress: request.ip }, () => signIn(db, body));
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
];
