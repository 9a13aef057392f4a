import { authRoutes } from './auth/routes.js';
import { healthRoutes } from './health/routes.js';
import { parkingRuleRoutes } from './parkingRules/routes.js';
import { siteRoutes } from './sites/routes.js';
import { userRoutes } from './users/routes.js';
import { visitorRoutes } from './visitors/routes.js';
import { visitRoutes } from './visits/routes.js';

/** @type {import('./http/router.js').Route[]} */
export const routes = [
  ...healthRoutes,
  ...authRoutes,
  ...userRoutes,
  ...siteRoutes,
  ...visitorRoutes,
  ...visitRoutes,
  ...parkingRuleRoutes,
];
