import { useNavigation } from '@react-navigation/native';

import VisitList from './VisitList';
import { useVisitList } from './useVisits';

/** @param {{from?: string, to?: string, order?: string}} props.filter */
export default function BookingList({ filter, emptyState }) {
  const navigation = useNavigation();
  return (
    <VisitList
      result={useVisitList({ status: 'expected', ...filter })}
      emptyState={emptyState}
      onSelectVisit={(visit) => navigation.navigate('CheckIn', { visit })}
    />
  );
}
