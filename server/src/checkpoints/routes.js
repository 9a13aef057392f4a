export const checkpointRoutes = [];
