import { usePassDocuments } from './usePassDocuments';
import { visitCollection } from '../../caching/visitQueries';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import { useSiteTime } from '../../hooks/useSiteTime';
import MenuRow from '../common/MenuRow';
import Panel from '../common/Panel';
import ReceiptButtons from '../feeCollections/ReceiptButtons';

/** Offers the badge of the last scanned visit while that is on site, and then any receipt. */
export default function ScannedVisitCard({ scannedVisit }) {
  const visit = useLiveRecord(visitCollection, scannedVisit);
  const { formatTimestamp } = useSiteTime();
  const { printBadge } = usePassDocuments(visit);
  if (visit.status !== 'on_site') return <ReceiptButtons visit={visit} showsVisitor />;

  return (
    <Panel>
      <MenuRow
        title="Print badge"
        hint={`${visit.visitor.fullName}, on site since ${formatTimestamp(visit.checkInAt)}`}
        icon="print-outline"
        tone="green"
        isCommand
        onPress={printBadge}
      />
    </Panel>
  );
}
