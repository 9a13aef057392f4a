import { sumItemCounts } from '@gatebook/domain/review';
import { hasRole } from '@gatebook/domain/roles';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import VisitsTabs from './VisitsTabs';
import { useTemporaryPasswordPrompt } from '../components/auth/useTemporaryPasswordPrompt';
import Icon from '../components/common/Icon';
import { useIsTablet } from '../components/common/useIsTablet';
import VisitorDeskScreen from '../components/home/VisitorDeskScreen';
import MoreScreen from '../components/more/MoreScreen';
import PatrolScreen from '../components/patrol/PatrolScreen';
import { useReviewCounts } from '../components/review/useReviewCounts';
import SiteStatusesScreen from '../components/siteStatuses/SiteStatusesScreen';
import { useSession } from '../hooks/useSession';
import { colors, fonts, sizes } from '../theme';

const Tabs = createBottomTabNavigator();

const TAB_ICONS = {
  Home: 'home',
  Visits: 'people',
  Patrol: 'shield-checkmark',
  SiteStatuses: 'business',
  More: 'menu',
};
const MAX_BADGE_COUNT = 99;

function getSitesTabOptions(reviewItemCount) {
  const options = { title: 'Sites', tabBarAccessibilityLabel: 'Sites' };
  if (reviewItemCount === 0) return options;
  return {
    ...options,
    tabBarAccessibilityLabel: `Sites, ${reviewItemCount} to review`,
    tabBarBadge: reviewItemCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : reviewItemCount,
    tabBarBadgeStyle: styles.badge,
  };
}

export default function MainTabs() {
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const { user } = useSession();
  const { counts } = useReviewCounts();
  useTemporaryPasswordPrompt();

  function getScreenOptions({ route }) {
    const icon = TAB_ICONS[route.name];
    return {
      headerShown: false,
      tabBarAccessibilityLabel: route.name,
      tabBarActiveTintColor: colors.text,
      tabBarInactiveTintColor: colors.muted,
      tabBarLabelPosition: 'below-icon',
      tabBarLabelStyle: styles.label,
      tabBarStyle: [styles.tabBar, { height: sizes.tabBar + insets.bottom }],
      tabBarIcon: ({ focused, color }) => (
        <Icon name={focused ? icon : `${icon}-outline`} size={28} color={color} />
      ),
    };
  }

  return (
    <Tabs.Navigator screenOptions={getScreenOptions}>
      <Tabs.Screen name="Home" component={VisitorDeskScreen} />
      <Tabs.Screen
        name="Visits"
        component={VisitsTabs}
        options={{ sceneStyle: isTablet && styles.list }}
      />
      <Tabs.Screen name="Patrol" component={PatrolScreen} />
      {hasRole(user, 'supervisor') && (
        <Tabs.Screen
          name="SiteStatuses"
          component={SiteStatusesScreen}
          options={getSitesTabOptions(sumItemCounts(counts))}
        />
      )}
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: { paddingTop: 6, borderTopWidth: 0, elevation: 0, backgroundColor: colors.page },
  list: { width: sizes.listWidth },
  badge: { fontFamily: fonts.semiBold, fontSize: 11, backgroundColor: colors.error },
  label: { fontFamily: fonts.regular, fontSize: 12 },
});
