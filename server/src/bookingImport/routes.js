export const bookingImportRoutes = [];
