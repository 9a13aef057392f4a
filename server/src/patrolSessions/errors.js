export const patrolSessionErrors = {};
