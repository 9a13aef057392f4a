import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import VisitCard from './VisitCard';
import TodaysGroupCard from '../recurringPasses/TodaysGroupCard';

/** Opens the check-in of `booking` or `group`. The props are an item of listExpectedArrivals. */
function ExpectedArrivalCard({ booking, group }) {
  const navigation = useNavigation();
  if (group) return <TodaysGroupCard group={group} />;
  return (
    <VisitCard visit={booking} onPress={() => navigation.navigate('CheckIn', { visit: booking })} />
  );
}

// Memoized, since its list renders again for each change to any visit.
export default memo(ExpectedArrivalCard);
