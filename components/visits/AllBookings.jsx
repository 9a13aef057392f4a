import VisitList from './VisitList';
import { useVisitList } from './useVisits';

export default function AllBookings(listProps) {
  return <VisitList result={useVisitList({ status: 'expected' })} {...listProps} />;
}
