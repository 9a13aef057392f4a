import { buildEdit, listChangedPaths, setFieldValue } from '@gatebook/domain/edits';
import { describe, expect } from 'vitest';

import { getSuccessBody } from '../support/fixtures.js';
import { test } from '../support/siteTest.js';
import {
  buildValidRequest,
  createAdminStaff,
  OPERATIONS,
  sendRequest,
} from '../support/validRequests/index.js';
import { createBooking } from '../support/visitFixtures.js';

const EDIT_NAMES = OPERATIONS.filter(({ method }) => method === 'patch').map(
  ({ operationId }) => operationId
);

/** Returns the record, the paths that the valid request changes, and functions that send requests. */
async function prepareEdit(requestName) {
  const staff = await createAdminStaff();
  const request = await buildValidRequest(requestName, staff);
  const fetchRecord = () =>
    getSuccessBody(sendRequest(staff.admin, { ...request, method: 'get', body: undefined }));
  const record = await fetchRecord();
  const changedPaths = listChangedPaths(record, request.body).filter(
    (path) => path.split('.')[0] in record
  );
  const { expectedValues } = buildEdit(record, request.body, changedPaths);
  const sendEdit = (values) =>
    sendRequest(staff.admin, { ...request, body: { ...request.body, expectedValues: values } });
  return { record, changedPaths, expectedValues, fetchRecord, sendEdit };
}

describe.for(EDIT_NAMES)('%s', (requestName) => {
  test('returns 200 when each field has its expected value', async () => {
    const { expectedValues, sendEdit } = await prepareEdit(requestName);

    const response = await sendEdit(expectedValues);

    expect(response.status).toBe(200);
  });

  test('returns 409 and changes nothing when a field has a third value', async () => {
    const { record, changedPaths, expectedValues, fetchRecord, sendEdit } =
      await prepareEdit(requestName);
    const [field] = changedPaths;

    const response = await sendEdit(setFieldValue(expectedValues, field, 'An older value'));

    expect(response).toMatchObject({ status: 409, body: { code: 'edit_conflict', field } });
    expect(await fetchRecord()).toEqual(record);
  });

  test('returns 200 when each field already has its new value', async () => {
    const { expectedValues, sendEdit } = await prepareEdit(requestName);
    await getSuccessBody(sendEdit(expectedValues));

    const response = await sendEdit(expectedValues);

    expect(response.status).toBe(200);
  });
});

test.for([
  [
    'deleteVisit (completed)',
    'expected',
    'Not deleted: this visitor has come and left (recorded by Test admin)',
  ],
  [
    'deleteIncident (closed)',
    'open',
    'Not deleted: this incident has been closed (recorded by Test admin)',
  ],
  [
    'deletePatrolSession',
    'incomplete',
    'Not deleted: this patrol is still in progress (recorded by Test admin)',
  ],
])('%s returns 409 for expectedStatus=%s', async ([requestName, expectedStatus, message]) => {
  const staff = await createAdminStaff();
  const request = await buildValidRequest(requestName, staff);

  const response = await sendRequest(staff.admin, {
    ...request,
    query: { ...request.query, expectedStatus },
  });

  expect(response).toMatchObject({ status: 409, body: { code: 'edit_conflict', message } });
});

describe('the conflict of an edit of two fields', () => {
  async function sendEdit(user, { id, purpose, destination }) {
    const edit = {
      purpose: 'Audit',
      destination: 'Level 2',
      expectedValues: { purpose, destination },
    };
    const response = await user.patch(`/visits/${id}`, edit);
    return response.body.conflict;
  }

  test('names nobody when two users changed them', async ({ guard, supervisor, admin }) => {
    const booking = await createBooking(guard);
    await supervisor.patch(`/visits/${booking.id}`, { purpose: 'Inspection' });
    await admin.patch(`/visits/${booking.id}`, { destination: 'Level 9' });

    expect(await sendEdit(guard, booking)).toEqual({
      currentValues: { purpose: 'Inspection', destination: 'Level 9' },
    });
  });

  test('includes the field that already has its new value', async ({ guard, supervisor }) => {
    const booking = await createBooking(guard);
    const changes = { purpose: 'Audit', destination: 'Level 9' };
    await supervisor.patch(`/visits/${booking.id}`, changes);

    expect(await sendEdit(guard, booking)).toMatchObject({
      currentValues: changes,
      changedBy: supervisor.id,
    });
  });
});
