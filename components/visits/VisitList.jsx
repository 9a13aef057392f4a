import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import VisitRow from './VisitRow';
import RecordList from '../common/RecordList';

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
