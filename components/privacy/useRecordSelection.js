import { MAX_SELECTED_RECORD_COUNT } from '@gatebook/domain/erasure';
import { useMemo, useState } from 'react';

import { createErasurePreviewQuery } from '../../caching/visitorQueries';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';

const EMPTY_SELECTION = {
  otherVisitorIds: [],
  watchlistEntryIds: [],
  mentionIds: [],
  possibleMentionIds: [],
};

/** The records of `preview`, by the field of the selection that has their IDs. */
export function groupPreviewRecords({ otherVisitors, watchlistEntries, mentions }) {
  return {
    otherVisitorIds: otherVisitors,
    watchlistEntryIds: watchlistEntries,
    mentionIds: mentions.filter(({ isPossible }) => !isPossible),
    possibleMentionIds: mentions.filter(({ isPossible }) => isPossible),
  };
}

/** Builds each field with `buildValue(checkedIds, uncheckedIds)`, from the records of `preview`. */
function mapSelection(preview, selectedIds, buildValue) {
  const entries = Object.entries(groupPreviewRecords(preview)).map(([field, records]) => {
    const idSet = new Set(selectedIds[field]);
    const ids = records.map(({ id }) => id);
    const uncheckedIds = ids.filter((id) => !idSet.has(id));
    const checkedIds = ids.filter((id) => idSet.has(id));
    return [field, buildValue(checkedIds, uncheckedIds)];
  });
  return Object.fromEntries(entries);
}

function buildRequestValue(checkedIds, uncheckedIds) {
  return checkedIds.length > MAX_SELECTED_RECORD_COUNT ? { except: uncheckedIds } : checkedIds;
}

/**
 * The records that an admin adds to the erasure or the export of `visitorId`. Selecting another
 * visitor record reloads the preview, which then also has that record's entries and mentions.
 */
export function useRecordSelection(visitorId) {
  const { site } = useSession();
  const [selectedIds, setSelectedIds] = useState(EMPTY_SELECTION);
  const { otherVisitorIds } = selectedIds;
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
    getSelection: (preview) => mapSelection(preview, selectedIds, (checkedIds) => checkedIds),
    buildRequestBody: (preview) => mapSelection(preview, selectedIds, buildRequestValue),
  };
}
