export const authErrors = {
  sign_in_failed: { status: 401, message: 'Sign-in failed, try again' },
  sign_in_throttled: { status: 429, message: 'Too many failed sign-ins, try again in 15 minutes' },
};
