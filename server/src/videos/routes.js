export const videoRoutes = [];
