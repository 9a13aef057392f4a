import { createArrivalComparator } from '@gatebook/domain/duplicateVisitors';
import { useNavigation } from '@react-navigation/native';

import { visitCollection } from '../../caching/visitQueries';
import { useStores } from '../../contexts/storesContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRecordReader } from '../../hooks/useRecordReader';
import { useSiteTime } from '../../hooks/useSiteTime';
import { isSamePhoneNumber } from '../../utils/phoneNumbers';

const compareArrivals = createArrivalComparator(isSamePhoneNumber);

/**
 * Returns `confirmArrival(arrival)`, which stops the walk-in `visitId` of someone who is on site. It
 * resolves with the fields to add to the request, or with null when nothing is to be saved.
 */
export function useOnSiteConfirmation(visitId) {
  const navigation = useNavigation();
  const { feedback } = useStores();
  const getRecords = useRecordReader();
  const { formatTimestamp } = useSiteTime();
  const isOnline = useIsOnline();

  function findOnSiteVisit(arrival) {
    return [...getRecords(visitCollection).values()].find(
      (visit) =>
        visit.status === 'on_site' &&
        visit.id !== visitId &&
        compareArrivals(arrival, visit) === 'same'
    );
  }

  return async function confirmArrival(arrival) {
    const visit = findOnSiteVisit(arrival);
    if (!visit) return { mergesDuplicates: true };

    const choice = await feedback.requestConfirmation({
      title: 'Already on site',
      message: `${visit.visitor.fullName} has been on site since ${formatTimestamp(visit.checkInAt)}. Host: ${visit.hostName}.`,
      choices: [
        { label: 'Open the visit', value: 'open' },
        // Another gate may have recorded a check-out that this device has not received.
        !isOnline && { label: 'Left and came back', value: 'returned' },
        arrival.visitor.id !== visit.visitorId && {
          label: 'A different person',
          value: 'different',
        },
      ].filter(Boolean),
    });
    if (choice === 'open') navigation.navigate('VisitDetail', { visitId: visit.id });
    if (!choice || choice === 'open') return null;
    return { mergesDuplicates: choice === 'returned' };
  };
}
