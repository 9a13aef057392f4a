export function addVideoRoutes() {}
