import { useOnSiteVisits } from './useVisits';
import SegmentedControl from '../common/SegmentedControl';
import Toolbar from '../common/Toolbar';

export default function VisitsTabBar({ state, navigation }) {
  const onSiteCount = useOnSiteVisits().items.length;
  return (
    <Toolbar>
      <SegmentedControl
        options={{ Active: `Active (${onSiteCount})`, Completed: 'Completed' }}
        value={state.routeNames[state.index]}
        onChange={(routeName) => navigation.navigate(routeName)}
      />
    </Toolbar>
  );
}
