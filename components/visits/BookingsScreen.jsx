import { addDays } from '@gatebook/domain/dateRanges';
import { useState } from 'react';

import BookingList from './BookingList';
import ExpectedArrivalCard from './ExpectedArrivalCard';
import { listExpectedArrivals } from './expectedArrivals';
import { useTodaysBookings } from './useVisits';
import { useSiteTime } from '../../hooks/useSiteTime';
import ActionButton from '../common/ActionButton';
import ButtonRow from '../common/ButtonRow';
import IconButton from '../common/IconButton';
import RecordList from '../common/RecordList';
import Screen from '../common/Screen';
import ScreenFooter from '../common/ScreenFooter';
import SegmentedControl from '../common/SegmentedControl';
import Toolbar from '../common/Toolbar';
import ImportButton from '../imports/ImportButton';
import { useTodaysGroups } from '../recurringPasses/useRecurringPasses';

const NO_SHOWS_EMPTY_STATE = {
  title: 'No missed bookings',
  hint: 'A booking appears here when its day ends without a check-in.',
};

function isArrivalSelected({ booking, group }, { visit, visitId, groupName }) {
  return group ? group.name === groupName : booking.id === (visit?.id ?? visitId);
}

export default function BookingsScreen({ navigation }) {
  const [scope, setScope] = useState('today');
  const siteTime = useSiteTime();
  const todaysBookings = useTodaysBookings();
  const todaysArrivals = listExpectedArrivals(todaysBookings.items, useTodaysGroups(), siteTime);
  const emptyState = {
    title: 'No expected bookings',
    hint: 'A visitor without a booking is a walk-in.',
    action: { label: 'Register a walk-in', onPress: () => navigation.navigate('WalkIn') },
  };

  return (
    <Screen
      title="Check in"
      headerActions={
        <>
          <ImportButton kindName="bookings" />
          <IconButton
            icon="search-outline"
            label="Search"
            onPress={() => navigation.navigate('Search')}
          />
        </>
      }>
      <Toolbar>
        <SegmentedControl
          options={{
            today: `Today (${todaysArrivals.length})`,
            all: 'All dates',
            noShows: 'No-shows',
          }}
          value={scope}
          onChange={setScope}
        />
      </Toolbar>
      {scope === 'today' && (
        <RecordList
          result={{ ...todaysBookings, items: todaysArrivals }}
          isRecordSelected={isArrivalSelected}
          renderRecord={(arrival) => <ExpectedArrivalCard {...arrival} />}
          emptyState={emptyState}
        />
      )}
      {scope === 'all' && <BookingList filter={{ from: siteTime.today }} emptyState={emptyState} />}
      {scope === 'noShows' && (
        <BookingList
          filter={{ to: addDays(siteTime.today, -1), order: 'newest' }}
          emptyState={NO_SHOWS_EMPTY_STATE}
        />
      )}
      <ScreenFooter>
        <ButtonRow>
          <ActionButton
            label="New booking"
            variant="secondary"
            onPress={() => navigation.navigate('NewBooking')}
          />
          <ActionButton
            label="Scan"
            icon="scan-outline"
            onPress={() => navigation.navigate('PassScanner')}
          />
        </ButtonRow>
      </ScreenFooter>
    </Screen>
  );
}
