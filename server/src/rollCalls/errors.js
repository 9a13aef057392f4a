export const rollCallErrors = {};
