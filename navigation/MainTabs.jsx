import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import VisitsTabs from './VisitsTabs';
import { useTemporaryPasswordPrompt } from '../components/auth/useTemporaryPasswordPrompt';
import Icon from '../components/common/Icon';
import VisitorDeskScreen from '../components/home/VisitorDeskScreen';
import MoreScreen from '../components/more/MoreScreen';
import PatrolScreen from '../components/patrol/PatrolScreen';
import { useReviewCounts } from '../components/review/useReviewCounts';
import { colors, fonts, sizes } from '../theme';

const Tabs = createBottomTabNavigator();

const TAB_ICONS = { Home: 'home', Visits: 'people', Patrol: 'shield-checkmark', More: 'menu' };

export default function MainTabs() {
  const insets = useSafeAreaInsets();
  useReviewCounts();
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
      <Tabs.Screen name="Visits" component={VisitsTabs} />
      <Tabs.Screen name="Patrol" component={PatrolScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: { paddingTop: 6, borderTopWidth: 0, elevation: 0, backgroundColor: colors.page },
  label: { fontFamily: fonts.regular, fontSize: 12 },
});
