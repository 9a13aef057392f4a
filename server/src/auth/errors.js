export const authErrors = {
  sign_in_failed: { status: 401, message: 'Sign-in failed, try again' },
  sign_in_throttled: { status: 429, message: 'Too many failed sign-ins, try again in 15 minutes' },
  // Not a 401, which would end the app's session.
  current_password_incorrect: {
    status: 400,
    field: 'currentPassword',
    message: 'This is not your current password',
  },
  password_change_throttled: {
    status: 429,
    message: 'Too many wrong passwords, try again in 15 minutes',
  },
};
