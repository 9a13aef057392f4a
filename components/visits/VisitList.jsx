import VisitCard from './VisitCard';
import RecordList from '../common/RecordList';

/** A RecordList of visits. Other props go to the RecordList. */
export default function VisitList({ selectedVisitId, onSelectVisit, showsSchedule, ...listProps }) {
  return (
    <RecordList
      renderRecord={(visit) => (
        <VisitCard
          visit={visit}
          showsSchedule={showsSchedule}
          isSelected={visit.id === selectedVisitId}
          onPress={() => onSelectVisit(visit)}
        />
      )}
      {...listProps}
    />
  );
}
