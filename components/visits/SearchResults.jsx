import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import VisitList from './VisitList';
import { createVisitSearchQuery } from '../../caching/visitQueries';
import { useStores } from '../../contexts/storesContext';
import { useIsOnline } from '../../stores/useIsOnline';
import { useQuery } from '../../stores/useQuery';
import { useSession } from '../../stores/useSession';

// Cached matches show on each keystroke. Only the request waits.
const DEBOUNCE_MS = 150;

export default function SearchResults({ searchText, selection }) {
  const navigation = useNavigation();
  const { clock } = useStores();
  const { site } = useSession();
  const isOnline = useIsOnline();
  const query = useMemo(
    () => createVisitSearchQuery(site, searchText, clock.getTimestamp()),
    [site, searchText, clock]
  );
  const result = useQuery(query, { debounceMs: DEBOUNCE_MS });

  return (
    <VisitList
      result={isOnline ? result : { ...result, isLoading: false, error: null }}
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
