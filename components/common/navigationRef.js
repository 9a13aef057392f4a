import { createNavigationContainerRef } from '@react-navigation/native';

/** The root NavigationContainer, for components that render outside it. */
export const navigationRef = createNavigationContainerRef();
