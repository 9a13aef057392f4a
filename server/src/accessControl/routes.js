export const accessControlRoutes = [];
