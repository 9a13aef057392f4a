import { describe, expect } from 'vitest';

import { createUser, getSuccessBody, PASSWORD, postSignIn } from '../support/fixtures.js';
import { startLongPoll } from '../support/longPolls.js';
import { test } from '../support/siteTest.js';

function editAccount(admin, { id }, changes) {
  return getSuccessBody(admin.patch(`/users/${id}`, changes));
}

describe('the phone and employee number', () => {
  const details = { phone: '+60 12-345 6789', employeeNumber: '00417' };

  test('are stored as typed', async ({ admin, guard }) => {
    expect(await editAccount(admin, guard, details)).toMatchObject(details);
  });

  test('reach the feed without the employee number', async ({ admin, guard, otherGuard, site }) => {
    await editAccount(admin, guard, details);

    const { changes } = await getSuccessBody(otherGuard.get('/sync', { siteId: site.id }));

    const { record } = changes.find(({ id }) => id === guard.id);
    expect(record.phone).toBe('+60 12-345 6789');
    expect(record).not.toHaveProperty('employeeNumber');
  });
});

describe('isPasswordTemporary', () => {
  const reset = { password: PASSWORD, isPasswordTemporary: true };

  test.for([
    [true, reset],
    [false, { password: PASSWORD }],
  ])('is %s at the sign-in after a reset', async ([expectedValue, changes], { admin, guard }) => {
    await editAccount(admin, guard, changes);

    const { user } = await getSuccessBody(postSignIn(guard.email, PASSWORD));

    expect(user.isPasswordTemporary).toBe(expectedValue);
  });

  test('is rejected without a password', async ({ admin, guard }) => {
    const response = await admin.patch(`/users/${guard.id}`, { isPasswordTemporary: true });

    expect(response).toMatchObject({ status: 400, body: { field: 'password' } });
  });

  test('is cleared by a password change', async ({ site }) => {
    const user = await createUser('guard', [site], { isPasswordTemporary: true });
    await user.post('/auth/password', {
      currentPassword: PASSWORD,
      newPassword: `new ${PASSWORD}`,
    });

    const response = await user.get('/auth/me');

    expect(response.body.isPasswordTemporary).toBe(false);
  });

  test('requires a different new password', async ({ site }) => {
    const user = await createUser('guard', [site], { isPasswordTemporary: true });

    const response = await user.post('/auth/password', {
      currentPassword: PASSWORD,
      newPassword: PASSWORD,
    });

    expect(response).toMatchObject({ status: 400, body: { field: 'newPassword' } });
  });
});

describe('a deactivated user', () => {
  const deactivation = { isActive: false };
  const expectedResponse = {
    status: 401,
    body: { message: 'Your account is deactivated, contact your supervisor' },
  };

  test('gets the cause at a sign-in with the correct password', async ({ admin, guard }) => {
    await editAccount(admin, guard, deactivation);

    expect(await postSignIn(guard.email, PASSWORD)).toMatchObject(expectedResponse);
  });

  test('gets sign_in_failed for an incorrect password', async ({ admin, guard }) => {
    await editAccount(admin, guard, deactivation);

    const response = await postSignIn(guard.email, 'incorrect');

    expect(response.body.code).toBe('sign_in_failed');
  });

  test('gets the cause in a waiting long poll', async ({ admin, guard, site }) => {
    const { responsePromise } = await startLongPoll(guard, site);

    await editAccount(admin, guard, deactivation);

    expect(await responsePromise).toMatchObject(expectedResponse);
  });

  test('cannot use an earlier token after a reactivation', async ({ admin, guard }) => {
    await editAccount(admin, guard, deactivation);
    await editAccount(admin, guard, { isActive: true });

    const response = await guard.get('/auth/me');

    expect(response.body.code).toBe('not_signed_in');
  });
});
