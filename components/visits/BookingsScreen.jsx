import { useState } from 'react';

import AllBookings from './AllBookings';
import VisitList from './VisitList';
import { useTodaysBookings } from './useVisits';
import ActionButton from '../common/ActionButton';
import ButtonRow from '../common/ButtonRow';
import IconButton from '../common/IconButton';
import Screen from '../common/Screen';
import ScreenFooter from '../common/ScreenFooter';
import SegmentedControl from '../common/SegmentedControl';
import Toolbar from '../common/Toolbar';

export default function BookingsScreen({ navigation }) {
  const [scope, setScope] = useState('today');
  const todaysBookings = useTodaysBookings();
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
          <IconButton
            icon="document-attach-outline"
            label="Import bookings"
            onPress={() => navigation.navigate('BookingImport')}
          />
          <IconButton
            icon="search-outline"
            label="Search"
            onPress={() => navigation.navigate('Search')}
          />
        </>
      }>
      <Toolbar>
        <SegmentedControl
          options={{ today: `Today (${todaysBookings.items.length})`, all: 'All dates' }}
          value={scope}
          onChange={setScope}
        />
      </Toolbar>
      {scope === 'today' ? (
        <VisitList result={todaysBookings} {...listProps} />
      ) : (
        <AllBookings {...listProps} />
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
