export const accessControlErrors = {};
