import { useOnSiteVisits } from './useVisits';
import SegmentedControl from '../common/SegmentedControl';
import Toolbar from '../common/Toolbar';

export default function VisitsTabBar({ state, navigation }) {
  const { itemCount } = useOnSiteVisits();
  const activeLabel = itemCount === null ? 'Active' : `Active (${itemCount})`;
  return (
    <Toolbar>
      <SegmentedControl
        options={{ Active: activeLabel, Completed: 'Completed' }}
        value={state.routeNames[state.index]}
        onChange={(routeName) => navigation.navigate(routeName)}
      />
    </Toolbar>
  );
}
