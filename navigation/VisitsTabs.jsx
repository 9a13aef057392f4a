import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import Screen from '../components/common/Screen';
import ActiveVisits from '../components/visits/ActiveVisits';
import CompletedVisits from '../components/visits/CompletedVisits';
import VisitLookupButtons from '../components/visits/VisitLookupButtons';
import VisitSplitView from '../components/visits/VisitSplitView';
import VisitsTabBar from '../components/visits/VisitsTabBar';

const Tabs = createBottomTabNavigator();

export default function VisitsTabs() {
  return (
    <Screen isTabRoot headerActions={<VisitLookupButtons />}>
      <VisitSplitView>
        {(selection) => (
          <Tabs.Navigator
            tabBar={(tabBarProps) => <VisitsTabBar {...tabBarProps} />}
            screenOptions={{ headerShown: false, tabBarPosition: 'top' }}>
            <Tabs.Screen name="Active">{() => <ActiveVisits selection={selection} />}</Tabs.Screen>
            <Tabs.Screen name="Completed">
              {() => <CompletedVisits selection={selection} />}
            </Tabs.Screen>
          </Tabs.Navigator>
        )}
      </VisitSplitView>
    </Screen>
  );
}
