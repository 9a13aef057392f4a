import { accountScreens } from './accountScreens';
import { visitScreens } from './visitScreens';

/**
 * @typedef {object} ScreenDefinition
 * @property {string} name
 * @property {React.ComponentType} component
 * @property {'guard' | 'supervisor' | 'admin'} [role] The minimum role.
 * @property {boolean} [worksWithoutSite]
 * @property {{section: string, title: string, hint: string, icon: string, tone: string}} [menu]
 *   Lists the screen under More.
 */

/** @type {ScreenDefinition[]} The screens that the root stack opens above the tabs. */
export const stackScreens = [...visitScreens, ...accountScreens];
