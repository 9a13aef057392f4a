export const patrolActionTypes = {};
