import FeeCollectionCard from './FeeCollectionCard';
import ReceiptButtons from './ReceiptButtons';
import { useVisitFeeQuery } from './useVisitFeeQuery';
import { useQuery } from '../../hooks/useQuery';

/** What was paid or waived for `visit`, and its receipt. */
export default function VisitFeeCollections({ visit }) {
  const { items } = useQuery(useVisitFeeQuery(visit.id));
  return (
    <>
      {items.map((feeCollection) => (
        <FeeCollectionCard key={feeCollection.id} feeCollection={feeCollection} />
      ))}
      <ReceiptButtons visit={visit} />
    </>
  );
}
