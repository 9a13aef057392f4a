export const rollCallActionTypes = {};
