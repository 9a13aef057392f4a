import { buildReceiptDocument } from './receiptDocument';
import { useVisitFeeQuery } from './useVisitFeeQuery';
import { useServices } from '../../contexts/storesContext';
import { useCachedRecords } from '../../hooks/useCachedRecords';
import { useCommand } from '../../hooks/useCommand';
import { useSession } from '../../hooks/useSession';
import ActionButton from '../common/ActionButton';
import ButtonRow from '../common/ButtonRow';

/** Renders nothing until `visit` has a fee collection. Both buttons work offline. */
export default function ReceiptButtons({ visit }) {
  const { printing } = useServices();
  const { site } = useSession();
  const feeCollections = useCachedRecords(useVisitFeeQuery(visit.id));
  const buildDocument = () => buildReceiptDocument(visit, feeCollections, site);
  const [printReceipt] = useCommand(() => printing.printHtml(buildDocument()));
  const [shareReceipt] = useCommand(() =>
    printing.sharePdf({ ...buildDocument(), fileName: 'parking-receipt.pdf' })
  );

  if (feeCollections.length === 0) return null;
  return (
    <ButtonRow>
      <ActionButton label="Print receipt" variant="secondary" isCompact onPress={printReceipt} />
      <ActionButton label="Share receipt" variant="secondary" isCompact onPress={shareReceipt} />
    </ButtonRow>
  );
}
