export const patrolSessionRoutes = [];
