import { memo } from 'react';

import VisitCard from './VisitCard';
import RecordList from '../common/RecordList';

// Memoized, since the list renders again for each change to any visit and each batch of new rows.
const VisitRow = memo(function VisitRow({ visit, onSelectVisit, ...cardProps }) {
  return <VisitCard visit={visit} onPress={() => onSelectVisit(visit)} {...cardProps} />;
});

/** A RecordList of visits. Other props are passed to the RecordList. */
export default function VisitList({ selectedVisitId, onSelectVisit, showsSchedule, ...listProps }) {
  return (
    <RecordList
      renderRecord={(visit) => (
        <VisitRow
          visit={visit}
          showsSchedule={showsSchedule}
          isSelected={visit.id === selectedVisitId}
          onSelectVisit={onSelectVisit}
        />
      )}
      {...listProps}
    />
  );
}
