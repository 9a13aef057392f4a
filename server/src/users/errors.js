export const userErrors = {
  email_in_use: {
    status: 409,
    field: 'email',
    message: 'Another account uses this email',
    constraint: 'users_email_unique',
  },
  account_not_administered: {
    status: 403,
    message: "Only an admin of all this person's sites can change this",
  },
  last_admin: { status: 409, message: 'Each site needs at least one active admin' },
};
