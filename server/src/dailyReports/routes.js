import { siteDirectoryRoutes } from '../siteDirectory/routes.js';

export const dailyReportRoutes = [...siteDirectoryRoutes];
