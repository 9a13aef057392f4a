import VisitList from './VisitList';
import { useVisitList } from './useVisits';
import DateRangeField from '../common/DateRangeField';
import { useDateRange } from '../common/useDateRange';

const EMPTY_STATE = {
  title: 'No completed visits',
  hint: 'Choose other dates to see earlier visits.',
};

export default function CompletedVisits() {
  const [range, setRange] = useDateRange();
  return (
    <VisitList
      result={useVisitList({ status: 'completed', order: 'departure', ...range })}
      header={<DateRangeField range={range} onChange={setRange} />}
      emptyState={EMPTY_STATE}
    />
  );
}
