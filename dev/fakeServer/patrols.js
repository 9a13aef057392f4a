export function addPatrolRoutes() {}
