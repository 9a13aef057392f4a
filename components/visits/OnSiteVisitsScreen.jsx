import ActiveVisits from './ActiveVisits';
import Screen from '../common/Screen';

/** The Active list of the Visits tab, as a screen that can be opened for any site. */
export default function OnSiteVisitsScreen() {
  return (
    <Screen title="Visitors on site">
      <ActiveVisits />
    </Screen>
  );
}
