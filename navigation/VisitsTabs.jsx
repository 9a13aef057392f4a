import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import Screen from '../components/common/Screen';
import ActiveVisits from '../components/visits/ActiveVisits';
import CompletedVisits from '../components/visits/CompletedVisits';
import VisitLookupButtons from '../components/visits/VisitLookupButtons';
import VisitsTabBar from '../components/visits/VisitsTabBar';

const Tabs = createBottomTabNavigator();

export default function VisitsTabs() {
  return (
    <Screen isTabRoot headerActions={<VisitLookupButtons />}>
      <Tabs.Navigator
        tabBar={(tabBarProps) => <VisitsTabBar {...tabBarProps} />}
        screenOptions={{ headerShown: false, tabBarPosition: 'top' }}>
        <Tabs.Screen name="Active" component={ActiveVisits} />
        <Tabs.Screen name="Completed" component={CompletedVisits} />
      </Tabs.Navigator>
    </Screen>
  );
}
