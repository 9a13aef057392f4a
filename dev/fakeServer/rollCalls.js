export function addRollCallRoutes() {}
