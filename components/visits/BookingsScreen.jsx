import { addDays } from '@gatebook/domain/dateRanges';
import { useState } from 'react';

import BookingList from './BookingList';
import VisitList from './VisitList';
import { useTodaysBookings } from './useVisits';
import { useSiteTime } from '../../hooks/useSiteTime';
import ActionButton from '../common/ActionButton';
import ButtonRow from '../common/ButtonRow';
import IconButton from '../common/IconButton';
import Screen from '../common/Screen';
import ScreenFooter from '../common/ScreenFooter';
import SegmentedControl from '../common/SegmentedControl';
import Toolbar from '../common/Toolbar';
import ImportButton from '../imports/ImportButton';
import TodaysGroups from '../recurringPasses/TodaysGroups';
import { useTodaysGroups } from '../recurringPasses/useRecurringPasses';

const NO_SHOWS_EMPTY_STATE = {
  title: 'No missed bookings',
  hint: 'A booking appears here when its day ends without a check-in.',
};

export default function BookingsScreen({ navigation }) {
  const [scope, setScope] = useState('today');
  const { today } = useSiteTime();
  const todaysBookings = useTodaysBookings();
  const groups = useTodaysGroups();
  const groupProps = groups.length > 0 && {
    header: <TodaysGroups groups={groups} />,
    emptyState: null,
  };
  const listProps = {
    onSelectVisit: (visit) => navigation.navigate('CheckIn', { visit }),
    emptyState: {
      title: 'No expected bookings',
      hint: 'A visitor without a booking is a walk-in.',
      action: { label: 'Register a walk-in', onPress: () => navigation.navigate('WalkIn') },
    },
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
            today: `Today (${todaysBookings.items.length + groups.length})`,
            all: 'All dates',
            noShows: 'No-shows',
          }}
          value={scope}
          onChange={setScope}
        />
      </Toolbar>
      {scope === 'today' && <VisitList result={todaysBookings} {...listProps} {...groupProps} />}
      {scope === 'all' && <BookingList filter={{ from: today }} {...listProps} />}
      {scope === 'noShows' && (
        <BookingList
          filter={{ to: addDays(today, -1), order: 'newest' }}
          {...listProps}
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
