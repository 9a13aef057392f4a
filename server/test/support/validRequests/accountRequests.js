import { randomUUID } from 'node:crypto';

import { createUser, PASSWORD } from '../fixtures.js';
import { buildEmptyRequest, buildListRequest, defineRecordRequest } from './commonValues.js';

function createAccount({ site }) {
  return createUser('guard', [site]);
}

function buildAccountFields({ site }) {
  return {
    displayName: 'Mei Lin',
    email: `${randomUUID()}@example.com`,
    role: 'guard',
    password: PASSWORD,
    siteIds: [site.id],
  };
}

export const accountRequests = {
  getHealth: buildEmptyRequest,
  signIn: ({ guard }) => ({ body: { email: guard.email, password: PASSWORD } }),
  signOut: buildEmptyRequest,
  getCurrentUser: buildEmptyRequest,
  changePassword: () => ({ body: { currentPassword: PASSWORD, newPassword: `new ${PASSWORD}` } }),

  listUsers: buildListRequest,
  'listUsers (no siteId)': buildEmptyRequest,
  createUser: (staff) => ({ body: { id: randomUUID(), ...buildAccountFields(staff) } }),
  getUser: defineRecordRequest(createAccount),
  async updateUser(staff) {
    const { id } = await createAccount(staff);
    return { params: { id }, body: { ...buildAccountFields(staff), isActive: true } };
  },
  deleteUser: defineRecordRequest(createAccount),
};
