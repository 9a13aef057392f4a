import { MAX_SELECTED_RECORD_COUNT } from '@gatebook/domain/erasure';
import { useState } from 'react';

const EMPTY_SELECTION = {
  otherVisitorIds: [],
  watchlistEntryIds: [],
  mentionIds: [],
  possibleMentionIds: [],
};

/** The records of `preview`, by the field of the selection that has their IDs. */
export function groupPreviewRecords({ otherVisitors = [], watchlistEntries = [], mentions }) {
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

/** The records that an admin selects from a `preview`, which can also have only `mentions`. */
export function useRecordSelection() {
  const [selectedIds, setSelectedIds] = useState(EMPTY_SELECTION);
  /** Omits the selected records that `preview` no longer lists. */
  const getSelection = (preview) => mapSelection(preview, selectedIds, (checkedIds) => checkedIds);

  return {
    selectedIds,
    getSelection,
    clearSelection: () => setSelectedIds(EMPTY_SELECTION),
    /** The props of the RecordChecklist for one `field` of the selection. */
    getChecklistProps: (preview, field) => ({
      records: groupPreviewRecords(preview)[field],
      selectedIds: getSelection(preview)[field],
      onChange: (ids) => setSelectedIds((current) => ({ ...current, [field]: ids })),
    }),
    buildRequestBody: (preview) => mapSelection(preview, selectedIds, buildRequestValue),
  };
}
