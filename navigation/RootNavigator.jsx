import { hasRole } from '@gatebook/domain/roles';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';

import MainTabs from './MainTabs';
import ViewedSiteScope from './ViewedSiteScope';
import { createListDetailStack } from './createListDetailStack';
import { stackScreens } from './screens';
import NoSiteScreen from '../components/auth/NoSiteScreen';
import SignInScreen from '../components/auth/SignInScreen';
import SitePickerScreen from '../components/auth/SitePickerScreen';
import StorageLoadScreen from '../components/auth/StorageLoadScreen';
import SwitchUserScreen from '../components/auth/SwitchUserScreen';
import { navigationRef } from '../components/common/navigationRef';
import EmergencyScreen from '../components/emergency/EmergencyScreen';
import SessionScope from '../contexts/SessionScope';
import { useLoadStatus, useStores } from '../contexts/storesContext';
import { useLockedUsers, useSession } from '../hooks/useSession';
import { colors } from '../theme';

const Stack = createListDetailStack();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.page },
};

const SIGN_IN_SCREEN = { name: 'SignIn', component: SignInScreen };
const SWITCH_USER_SCREEN = { name: 'SwitchUser', component: SwitchUserScreen };
const EMERGENCY_SCREEN = { name: 'Emergency', component: EmergencyScreen };

function getFirstScreen(site, sites) {
  if (site) return { name: 'Main', component: MainTabs, usesSelectedSite: true };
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

function renderScreenLayout({ children }) {
  return <ViewedSiteScope>{children}</ViewedSiteScope>;
}

function renderScreen({ name, component, usesSelectedSite }) {
  const initialParams = usesSelectedSite ? { viewedSiteId: null } : undefined;
  return (
    <Stack.Screen key={name} name={name} component={component} initialParams={initialParams} />
  );
}

export default function RootNavigator() {
  const { loadStatus } = useLoadStatus();
  const session = useSession();
  const hasLockedUsers = useLockedUsers().length > 0;
  const { idleLock } = useStores();

  if (loadStatus !== 'loaded') return <StorageLoadScreen />;

  // `key` remounts every screen when the user or the site changes.
  return (
    <SessionScope key={`${session.user?.id}/${session.site?.id}`}>
      <NavigationContainer
        ref={navigationRef}
        // A screen reader's activation is not a touch.
        onStateChange={idleLock.recordActivity}
        theme={NAVIGATION_THEME}
        documentTitle={{ enabled: false }}>
        <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
          {getAvailableScreens(session, hasLockedUsers).map(renderScreen)}
        </Stack.Navigator>
      </NavigationContainer>
    </SessionScope>
  );
}
