import { useNavigation } from '@react-navigation/native';

import { useNow, useSiteTime } from '../../hooks/useSiteTime';
import QueryPlaceholder from '../common/QueryPlaceholder';
import SectionTitle from '../common/SectionTitle';
import { useDeferredRows } from '../common/useDeferredRows';
import { useTodaysGroups } from '../recurringPasses/useRecurringPasses';
import ExpectedArrivalCard from '../visits/ExpectedArrivalCard';
import { listExpectedArrivals, selectNextBookings } from '../visits/expectedArrivals';
import { useTodaysBookings } from '../visits/useVisits';

const REFRESH_INTERVAL_MS = 60_000;

export default function ExpectedToday() {
  const navigation = useNavigation();
  const result = useTodaysBookings();
  const groups = useTodaysGroups();
  const bookings = selectNextBookings(result.items, useNow(REFRESH_INTERVAL_MS));
  const arrivals = useDeferredRows(listExpectedArrivals(bookings, groups, useSiteTime()));
  const seeAllLabel = result.itemCount ? `See all ${result.itemCount + groups.length}` : 'See all';
  const emptyState = {
    title: 'Nobody to check in',
    hint: "Today's bookings appear here until they arrive.",
    action: { label: 'New booking', onPress: () => navigation.navigate('NewBooking') },
  };

  return (
    <>
      <SectionTitle
        title="Expected today"
        action={{ label: seeAllLabel, onPress: () => navigation.navigate('Bookings') }}
      />
      {arrivals.length === 0 && <QueryPlaceholder result={result} emptyState={emptyState} />}
      {arrivals.map((arrival) => (
        <ExpectedArrivalCard key={arrival.id} {...arrival} />
      ))}
    </>
  );
}
