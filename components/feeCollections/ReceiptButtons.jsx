import { buildReceiptDocument } from './receiptDocument';
import { useVisitFeeQuery } from './useVisitFeeQuery';
import { useServices } from '../../contexts/storesContext';
import { useCachedRecords } from '../../hooks/useCachedRecords';
import { useCommand } from '../../hooks/useCommand';
import { useSession } from '../../hooks/useSession';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import ButtonRow from '../common/ButtonRow';

/**
 * Renders nothing until `visit` has a fee collection. Both buttons work offline.
 *
 * @param {boolean} [props.showsVisitor] For a screen that does not name them.
 */
export default function ReceiptButtons({ visit, showsVisitor = false }) {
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
    <>
      {showsVisitor && (
        <AppText
          variant="title"
          numberOfLines={1}>{`Parking receipt: ${visit.visitor.fullName}`}</AppText>
      )}
      <ButtonRow>
        <ActionButton label="Print receipt" variant="secondary" isCompact onPress={printReceipt} />
        <ActionButton label="Share receipt" variant="secondary" isCompact onPress={shareReceipt} />
      </ButtonRow>
    </>
  );
}
