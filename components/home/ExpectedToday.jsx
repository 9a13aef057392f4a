import { getVisitTimestamp } from '@gatebook/domain/visits';
import { useNavigation } from '@react-navigation/native';

import { useNow } from '../../hooks/useSiteTime';
import QueryPlaceholder from '../common/QueryPlaceholder';
import SectionTitle from '../common/SectionTitle';
import TodaysGroups from '../recurringPasses/TodaysGroups';
import { useTodaysGroups } from '../recurringPasses/useRecurringPasses';
import VisitCard from '../visits/VisitCard';
import { useTodaysBookings } from '../visits/useVisits';

const MAX_BOOKING_COUNT = 5;
const LATE_ARRIVAL_WINDOW_MS = 30 * 60_000;
const REFRESH_INTERVAL_MS = 60_000;

/**
 * Returns up to MAX_BOOKING_COUNT of `bookings`. Those more than LATE_ARRIVAL_WINDOW_MS before
 * `now` are included only when there are too few later ones.
 */
function selectNextBookings(bookings, now) {
  const earliestTimestamp = new Date(Date.parse(now) - LATE_ARRIVAL_WINDOW_MS).toISOString();
  const overdueCount = bookings.filter(
    (booking) => getVisitTimestamp(booking) < earliestTimestamp
  ).length;
  return bookings.slice(0, overdueCount + MAX_BOOKING_COUNT).slice(-MAX_BOOKING_COUNT);
}

export default function ExpectedToday() {
  const navigation = useNavigation();
  const result = useTodaysBookings();
  const groups = useTodaysGroups();
  const bookings = selectNextBookings(result.items, useNow(REFRESH_INTERVAL_MS));
  const seeAllLabel = result.itemCount ? `See all ${result.itemCount + groups.length}` : 'See all';
  const emptyState = {
    title: 'Nobody else is expected today',
    hint: 'Bookings for today appear here.',
    action: { label: 'New booking', onPress: () => navigation.navigate('NewBooking') },
  };

  return (
    <>
      <SectionTitle
        title="Expected today"
        action={{ label: seeAllLabel, onPress: () => navigation.navigate('Bookings') }}
      />
      <TodaysGroups groups={groups} />
      {bookings.length + groups.length === 0 && (
        <QueryPlaceholder result={result} emptyState={emptyState} />
      )}
      {bookings.map((visit) => (
        <VisitCard
          key={visit.id}
          visit={visit}
          onPress={() => navigation.navigate('CheckIn', { visit })}
        />
      ))}
    </>
  );
}
