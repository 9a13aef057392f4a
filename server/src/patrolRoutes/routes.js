export const patrolRouteRoutes = [];
