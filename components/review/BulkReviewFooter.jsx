import { getCauseBadge } from './reviewLabels';
import { fetchAllPages } from '../../api/pagination';
import { listReviewItems, markCauseReviewed } from '../../api/review';
import { useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { useServerWrite } from '../../hooks/useServerWrite';
import { formatCount } from '../../utils/text';
import ActionButton from '../common/ActionButton';
import ScreenFooter from '../common/ScreenFooter';

/**
 * Marks `filter.cause` of every matching item, also beyond the loaded pages. An item that arises
 * while the dialog is open is not among those that it counted, and stays listed.
 *
 * @param {import('../../caching/reviewQueries').ReviewFilter} props.filter
 * @param {(markedIds: string[]) => Promise<void>} props.onMarked
 */
export default function BulkReviewFooter({ filter, onMarked }) {
  const { feedback } = useStores();
  const { sendReadRequest, sendRequest } = useServerWrite();

  const [markAllReviewed, isMarking] = useCommand(async () => {
    const { items } = await sendReadRequest((client) =>
      fetchAllPages((page) => listReviewItems(client, { ...filter, ...page }))
    );
    const ids = items.map((item) => item.id);
    if (items.length > 0) {
      const countText = formatCount(items.length, 'item');
      const isConfirmed = await feedback.requestConfirmation({
        title: `Mark ${countText} as reviewed?`,
        message: `"${getCauseBadge(filter.cause).label}" is cleared for every supervisor. An item that has another reason stays on the list.`,
        confirmLabel: 'Mark reviewed',
      });
      if (!isConfirmed) return;
      await sendRequest((client) => markCauseReviewed(client, filter.cause, ids));
      feedback.showMessage(`${countText} marked reviewed`);
    }
    await onMarked(ids);
  });

  return (
    <ScreenFooter>
      <ActionButton
        label="Mark all reviewed"
        icon="checkmark-done"
        isBusy={isMarking}
        onPress={markAllReviewed}
      />
    </ScreenFooter>
  );
}
