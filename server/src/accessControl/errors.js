export const accessControlErrors = {
  access_control_not_configured: {
    status: 409,
    field: 'accessControlRef',
    message: "Save the access system's URL first",
  },
};
