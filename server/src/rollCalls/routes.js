export const rollCallRoutes = [];
