import { accessControlRoutes } from './accessControl/routes.js';
import { alertRoutes } from './alerts/routes.js';
import { auditLogRoutes } from './auditLog/routes.js';
import { authRoutes } from './auth/routes.js';
import { checkpointRoutes } from './checkpoints/routes.js';
import { dailyReportRoutes } from './dailyReports/routes.js';
import { denialRoute } from './denials/routes.js';
import { deviceRoutes } from './devices/routes.js';
import { addLateTextCheck } from './erasure/lateTexts.js';
import { erasureRoutes } from './erasure/routes.js';
import { evacuationRoutes } from './evacuations/routes.js';
import { feeCollectionRoutes } from './feeCollections/routes.js';
import { healthRoutes } from './health/routes.js';
import { hostRoutes } from './hosts/routes.js';
import { importRoutes } from './imports/routes.js';
import { incidentRoutes } from './incidents/routes.js';
import { mediaRoutes } from './media/routes.js';
import { organisationRoutes } from './organisation/routes.js';
import { parkingRuleRoutes } from './parkingRules/routes.js';
import { patrolRouteRoutes } from './patrolRoutes/routes.js';
import { patrolScheduleRoutes } from './patrolSchedules/routes.js';
import { patrolSessionRoutes } from './patrolSessions/routes.js';
import { recurringPassRoutes } from './recurringPasses/routes.js';
import { reportRoutes } from './reports/routes.js';
import { retentionRoutes } from './retention/routes.js';
import { reviewRoutes } from './review/routes.js';
import { rollCallRoutes } from './rollCalls/routes.js';
import { scheduledPatrolRoutes } from './scheduledPatrols/routes.js';
import { shiftRoutes } from './shifts/routes.js';
import { siteDirectoryRoutes } from './siteDirectory/routes.js';
import { siteLogRoutes } from './siteLog/routes.js';
import { siteRoutes } from './sites/routes.js';
import { siteStatusRoutes } from './siteStatuses/routes.js';
import { staffingRuleRoutes } from './staffing/routes.js';
import { syncRoutes } from './sync/routes.js';
import { timeEntryRoutes } from './timeEntries/routes.js';
import { userRoutes } from './users/routes.js';
import { videoRoutes } from './videos/routes.js';
import { visitorExportRoutes } from './visitorExport/routes.js';
import { visitorMergeRoutes } from './visitorMerge/routes.js';
import { visitorRoutes } from './visitors/routes.js';
import { visitRoutes } from './visits/routes.js';
import { visitSuggestionRoutes } from './visitSuggestions/routes.js';
import { watchlistRoutes } from './watchlist/routes.js';

/** @type {import('./http/router.js').Route[]} */
export const routes = [
  // Express tries the routes in order, and this is the most frequent request.
  ...syncRoutes,
  ...healthRoutes,
  ...authRoutes,
  ...userRoutes,
  ...deviceRoutes,
  ...siteRoutes,
  ...siteDirectoryRoutes,
  ...siteStatusRoutes,
  ...visitorRoutes,
  ...visitorMergeRoutes,
  ...erasureRoutes,
  ...visitorExportRoutes,
  ...retentionRoutes,
  ...visitRoutes,
  ...hostRoutes,
  ...recurringPassRoutes,
  ...parkingRuleRoutes,
  ...feeCollectionRoutes,
  ...checkpointRoutes,
  ...patrolRouteRoutes,
  ...patrolSessionRoutes,
  ...patrolScheduleRoutes,
  ...scheduledPatrolRoutes,
  ...timeEntryRoutes,
  ...shiftRoutes,
  ...staffingRuleRoutes,
  ...incidentRoutes,
  ...mediaRoutes,
  ...siteLogRoutes,
  ...dailyReportRoutes,
  ...accessControlRoutes,
  ...alertRoutes,
  ...watchlistRoutes,
  denialRoute,
  ...importRoutes,
  ...visitSuggestionRoutes,
  ...rollCallRoutes,
  ...evacuationRoutes,
  ...reviewRoutes,
  ...reportRoutes,
  ...organisationRoutes,
  ...auditLogRoutes,
  ...videoRoutes,
].map(addLateTextCheck);
