import { randomUUID } from 'node:crypto';

import { buildDeviceReport, reportDevice } from '../deviceFixtures.js';
import { createUser, PASSWORD } from '../fixtures.js';
import { buildEmptyRequest, buildListRequest, defineRecordRequest } from './commonValues.js';

function createAccount({ site }) {
  return createUser('guard', [site]);
}

async function createDevice(staff) {
  return reportDevice(await createAccount(staff));
}

function buildAccountFields({ site }) {
  return {
    displayName: 'Mei Lin',
    email: `${randomUUID()}@example.com`,
    role: 'guard',
    password: PASSWORD,
    isPasswordTemporary: true,
    phone: '+60 12-345 6789',
    employeeNumber: '00417',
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

  listDevices: buildListRequest,
  'listDevices (no siteId)': buildEmptyRequest,
  getDevice: defineRecordRequest(createDevice),
  updateDevice: defineRecordRequest(createDevice, { body: { name: 'Desk tablet' } }),
  sendDeviceReport: ({ guard }) => ({
    params: { id: randomUUID() },
    body: buildDeviceReport(guard),
  }),
  signOutDevice: defineRecordRequest(createDevice),
};
