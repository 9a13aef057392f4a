import VisitList from './VisitList';
import { useVisitList } from './useVisits';

/** @param {{from?: string, to?: string, order?: string}} props.filter */
export default function BookingList({ filter, ...listProps }) {
  return <VisitList result={useVisitList({ status: 'expected', ...filter })} {...listProps} />;
}
