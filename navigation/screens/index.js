import { accessControlScreens } from './accessControlScreens';
import { accountScreens } from './accountScreens';
import { administrationScreens } from './administrationScreens';
import { bookingImportScreens } from './bookingImportScreens';
import { dailyReportScreens } from './dailyReportScreens';
import { helpScreens } from './helpScreens';
import { incidentScreens } from './incidentScreens';
import { passScreens } from './passScreens';
import { patrolScreens } from './patrolScreens';
import { reportScreens } from './reportScreens';
import { reviewScreens } from './reviewScreens';
import { rollCallScreens } from './rollCallScreens';
import { timeClockScreens } from './timeClockScreens';
import { visitScreens } from './visitScreens';
import { watchlistScreens } from './watchlistScreens';

/**
 * @typedef {object} ScreenDefinition
 * @property {string} name
 * @property {React.ComponentType} component
 * @property {'guard' | 'supervisor' | 'admin'} [role] The minimum role.
 * @property {boolean} [worksWithoutSite]
 */

/** @type {ScreenDefinition[]} The screens that the root stack opens above the tabs. */
export const stackScreens = [
  ...visitScreens,
  ...passScreens,
  ...patrolScreens,
  ...incidentScreens,
  ...timeClockScreens,
  ...dailyReportScreens,
  ...rollCallScreens,
  ...reviewScreens,
  ...reportScreens,
  ...watchlistScreens,
  ...accessControlScreens,
  ...bookingImportScreens,
  ...administrationScreens,
  ...helpScreens,
  ...accountScreens,
];
