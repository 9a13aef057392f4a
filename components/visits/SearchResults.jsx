import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import VisitList from './VisitList';
import { createVisitSearchQuery } from '../../caching/visitQueries';
import { useStores } from '../../contexts/storesContext';
import { useSearchQuery } from '../../stores/useSearchQuery';
import { useSession } from '../../stores/useSession';

export default function SearchResults({ searchText, selection }) {
  const navigation = useNavigation();
  const { clock } = useStores();
  const { site } = useSession();
  const query = useMemo(
    () => createVisitSearchQuery(site, searchText, clock.getTimestamp()),
    [site, searchText, clock]
  );
  const result = useSearchQuery(query);

  return (
    <VisitList
      result={result}
      showsSchedule
      emptyState={{
        title: 'No matching visitors',
        hint: 'Check the spelling, or try the booking code or plate.',
        action: { label: 'Register a walk-in', onPress: () => navigation.navigate('WalkIn') },
      }}
      {...selection}
    />
  );
}
