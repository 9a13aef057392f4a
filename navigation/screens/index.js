import { accountScreens } from './accountScreens';
import { administrationScreens } from './administrationScreens';
import { guardDutyScreens } from './guardDutyScreens';
import { visitorScreens } from './visitorScreens';

/**
 * @typedef {object} ScreenDefinition
 * @property {string} name
 * @property {React.ComponentType} component
 * @property {'guard' | 'supervisor' | 'admin'} [role] The minimum role.
 * @property {boolean} [worksWithoutSite]
 * @property {boolean} [usesSelectedSite] Also when it is opened from another site's screen.
 */

/** @type {ScreenDefinition[]} The screens that the root stack opens above the tabs. */
export const stackScreens = [
  ...visitorScreens,
  ...guardDutyScreens,
  ...administrationScreens,
  ...accountScreens,
];
