import { useMemo } from 'react';

import { useRecordSelection } from './useRecordSelection';
import { createErasurePreviewQuery } from '../../caching/visitorQueries';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';

/**
 * The result of useRecordSelection, with the preview for the erasure or the export of `visitorId`.
 * Selecting another visitor record reloads the preview, which then also has its entries and mentions.
 */
export function useErasurePreview(visitorId) {
  const { site } = useSession();
  const recordSelection = useRecordSelection();
  const { otherVisitorIds } = recordSelection.selectedIds;
  const result = useQuery(
    useMemo(
      () => createErasurePreviewQuery(site, visitorId, otherVisitorIds),
      [site, visitorId, otherVisitorIds]
    )
  );

  return {
    ...recordSelection,
    // With one `queryId`, RecordLoader keeps the previous preview on screen during a reload.
    result: { ...result, queryId: visitorId },
    isPreviewCurrent: !result.isLoading && !result.error,
  };
}
