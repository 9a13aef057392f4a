export const patrolRouteErrors = {};
