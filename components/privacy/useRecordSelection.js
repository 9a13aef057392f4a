import { useMemo, useState } from 'react';

import { createErasurePreviewQuery } from '../../caching/visitorQueries';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';

const EMPTY_SELECTION = { otherVisitorIds: [], watchlistEntryIds: [], mentionIds: [] };

function filterListedIds(ids, records) {
  return records.map(({ id }) => id).filter((id) => ids.includes(id));
}

/**
 * The records that an admin adds to the erasure or the export of `visitorId`. Selecting another
 * visitor record reloads the preview, which then also has that record's entries and mentions.
 */
export function useRecordSelection(visitorId) {
  const { site } = useSession();
  const [selectedIds, setSelectedIds] = useState(EMPTY_SELECTION);
  const { otherVisitorIds, watchlistEntryIds, mentionIds } = selectedIds;
  const result = useQuery(
    useMemo(
      () => createErasurePreviewQuery(site, visitorId, otherVisitorIds),
      [site, visitorId, otherVisitorIds]
    )
  );

  return {
    // With one `queryId`, RecordLoader keeps the previous preview on screen during a reload.
    result: { ...result, queryId: visitorId },
    isPreviewCurrent: !result.isLoading && !result.error,
    selectIds: (field, ids) => setSelectedIds((current) => ({ ...current, [field]: ids })),
    /** Omits the selected records that `preview` no longer lists. */
    getSelection: (preview) => ({
      otherVisitorIds: filterListedIds(otherVisitorIds, preview.otherVisitors),
      watchlistEntryIds: filterListedIds(watchlistEntryIds, preview.watchlistEntries),
      mentionIds: filterListedIds(mentionIds, preview.mentions),
    }),
  };
}
