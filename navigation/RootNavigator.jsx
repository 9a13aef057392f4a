import { hasRole } from '@gatebook/domain/roles';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useCallback, useState } from 'react';

import MainTabs from './MainTabs';
import { stackScreens } from './screens';
import NoSiteScreen from '../components/auth/NoSiteScreen';
import SignInScreen from '../components/auth/SignInScreen';
import SitePickerScreen from '../components/auth/SitePickerScreen';
import StorageLoadScreen from '../components/auth/StorageLoadScreen';
import SwitchUserScreen from '../components/auth/SwitchUserScreen';
import { navigationRef } from '../components/common/navigationRef';
import EmergencyScreen from '../components/emergency/EmergencyScreen';
import { SiteSwitchContext } from '../components/review/siteSwitchContext';
import SessionScope from '../contexts/SessionScope';
import { useLoadStatus, useStores } from '../contexts/storesContext';
import { useLockedUsers, useSession } from '../hooks/useSession';
import { colors } from '../theme';

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.page },
};

const SIGN_IN_SCREEN = { name: 'SignIn', component: SignInScreen };
const SWITCH_USER_SCREEN = { name: 'SwitchUser', component: SwitchUserScreen };
const EMERGENCY_SCREEN = { name: 'Emergency', component: EmergencyScreen };

function getFirstScreen(site, sites) {
  if (site) return { name: 'Main', component: MainTabs };
  if (sites.length > 0) return { name: 'SitePicker', component: SitePickerScreen };
  return { name: 'NoSite', component: NoSiteScreen };
}

function getAvailableScreens({ user, site, sites }, hasLockedUsers) {
  if (!user)
    return hasLockedUsers
      ? [SWITCH_USER_SCREEN, SIGN_IN_SCREEN, EMERGENCY_SCREEN]
      : [SIGN_IN_SCREEN];
  const isAvailable = ({ role = 'guard', worksWithoutSite }) =>
    hasRole(user, role) && (site || worksWithoutSite);
  return [getFirstScreen(site, sites), ...stackScreens.filter(isAvailable)];
}

export default function RootNavigator() {
  const { loadStatus } = useLoadStatus();
  const session = useSession();
  const hasLockedUsers = useLockedUsers().length > 0;
  const { idleLock } = useStores();
  const { switchSite } = useStores().session;
  const [initialState, setInitialState] = useState();

  const switchSiteAndOpen = useCallback(
    (siteId, routes) => {
      setInitialState({ routes });
      switchSite(siteId);
    },
    [switchSite]
  );

  if (loadStatus !== 'loaded') return <StorageLoadScreen />;

  // `key` remounts every screen when the user or the site changes.
  return (
    <SessionScope key={`${session.user?.id}/${session.site?.id}`}>
      <NavigationContainer
        ref={navigationRef}
        initialState={initialState}
        onReady={() => setInitialState(undefined)}
        // A screen reader's activation is not a touch.
        onStateChange={idleLock.recordActivity}
        theme={NAVIGATION_THEME}
        documentTitle={{ enabled: false }}>
        <SiteSwitchContext value={switchSiteAndOpen}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {getAvailableScreens(session, hasLockedUsers).map(({ name, component }) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
          </Stack.Navigator>
        </SiteSwitchContext>
      </NavigationContainer>
    </SessionScope>
  );
}
