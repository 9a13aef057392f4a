import { useNavigation } from '@react-navigation/native';
import { memo, useCallback } from 'react';

import VisitCard from './VisitCard';
import RecordList from '../common/RecordList';

// Memoized, since the list renders again for each change to any visit and each batch of new rows.
const VisitRow = memo(function VisitRow({ visit, onSelectVisit, ...cardProps }) {
  return <VisitCard visit={visit} onPress={() => onSelectVisit(visit)} {...cardProps} />;
});

/**
 * A RecordList of visits. Other props are passed to the RecordList.
 *
 * @param {(visit: object) => void} [props.onSelectVisit] By default, a row opens VisitDetail.
 */
export default function VisitList({ onSelectVisit, showsSchedule, ...listProps }) {
  const navigation = useNavigation();
  const openVisit = useCallback(
    (visit) => navigation.navigate('VisitDetail', { visitId: visit.id }),
    [navigation]
  );

  return (
    <RecordList
      renderRecord={(visit) => (
        <VisitRow
          visit={visit}
          showsSchedule={showsSchedule}
          onSelectVisit={onSelectVisit ?? openVisit}
        />
      )}
      {...listProps}
    />
  );
}
