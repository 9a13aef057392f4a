import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import VisitList from './VisitList';
import { createVisitSearchQuery } from '../../caching/visitQueries';
import { useStores } from '../../contexts/storesContext';
import { useSearchQuery } from '../../hooks/useSearchQuery';
import { useSession } from '../../hooks/useSession';

/** True when `searchText` has several words and no digit, which would imply a code or a plate. */
function isFullName(searchText) {
  return /\s/.test(searchText) && !/\d/.test(searchText);
}

export default function SearchResults({ searchText, selection }) {
  const navigation = useNavigation();
  const { clock } = useStores();
  const { site } = useSession();
  const query = useMemo(
    () => createVisitSearchQuery(site, searchText, clock.getTimestamp()),
    [site, searchText, clock]
  );
  const result = useSearchQuery(query);
  const walkInParams = isFullName(searchText) ? { visitor: { fullName: searchText } } : undefined;

  return (
    <VisitList
      result={result}
      showsSchedule
      emptyState={{
        title: 'No matching visitors',
        hint: 'Check the spelling, or try the booking code or plate.',
        action: {
          label: 'Register a walk-in',
          onPress: () => navigation.navigate('WalkIn', walkInParams),
        },
      }}
      {...selection}
    />
  );
}
