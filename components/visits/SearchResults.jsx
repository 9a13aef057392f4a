import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import VisitList from './VisitList';
import { useVisitSearch } from './useVisitSearch';
import { createVisitSearchQuery } from '../../caching/visitQueries';
import { useStores } from '../../contexts/storesContext';
import { useSession } from '../../hooks/useSession';
import RecurringPassCard from '../recurringPasses/RecurringPassCard';
import { useMatchingPasses } from '../recurringPasses/useMatchingPasses';

const MAX_PASS_COUNT = 8;

/** True when `searchText` has several words and no digit, which would imply a code or a plate. */
function isFullName(searchText) {
  return /\s/.test(searchText) && !/\d/.test(searchText);
}

export default function SearchResults({ searchText }) {
  const navigation = useNavigation();
  const { clock } = useStores();
  const { site } = useSession();
  const query = useMemo(
    () => createVisitSearchQuery(site, searchText, clock.getTimestamp()),
    [site, searchText, clock]
  );
  const result = useVisitSearch(query);
  const passes = useMatchingPasses(query.matchesRecord).slice(0, MAX_PASS_COUNT);
  const walkInParams = isFullName(searchText) ? { visitor: { fullName: searchText } } : undefined;
  const emptyState = {
    title: 'No matching visitors',
    hint: 'Check the spelling, or try the booking code or plate.',
    action: {
      label: 'Register a walk-in',
      onPress: () => navigation.navigate('WalkIn', walkInParams),
    },
  };
  const passCards = passes.map((pass) => <RecurringPassCard key={pass.id} pass={pass} showsType />);

  return (
    <VisitList
      result={result}
      showsSchedule
      header={passes.length > 0 ? <>{passCards}</> : null}
      emptyState={passes.length > 0 ? null : emptyState}
    />
  );
}
