import { createContext } from 'react';

/**
 * RootNavigator provides `switchSiteAndOpen(siteId, routes)`. A change of site discards the
 * navigation stack, and `routes` becomes the new one.
 */
export const SiteSwitchContext = createContext(null);
