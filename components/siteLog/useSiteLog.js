import { EMPTY_MARKER, isNoteUnread, needsAcknowledgement } from '@gatebook/domain/siteLog';
import { useMemo } from 'react';

import { createSiteLogMarkerQuery, createSiteNotesQuery } from '../../caching/siteLogQueries';
import { createColleaguesQuery } from '../../caching/staffQueries';
import { useCachedRecords } from '../../hooks/useCachedRecords';
import { useSession } from '../../hooks/useSession';
import { useWorkingSet } from '../../hooks/useWorkingSet';

/** The site's notes and standing orders that are on the device, newest first. */
export function useSiteNotes() {
  const { site } = useSession();
  return useCachedRecords(useMemo(() => createSiteNotesQuery(site), [site]));
}

export function useUnreadNotes(userId) {
  const { site } = useSession();
  const notes = useSiteNotes();
  const [marker = EMPTY_MARKER] = useCachedRecords(
    useMemo(() => createSiteLogMarkerQuery(site, userId), [site, userId])
  );
  return useMemo(
    () => notes.filter((note) => isNoteUnread(note, userId, marker)),
    [notes, userId, marker]
  );
}

/** Counts the user's unread notes and unacknowledged standing orders. */
export function useSiteLogCounts(userId) {
  const noteCount = useUnreadNotes(userId).filter((note) => !note.isPinned).length;
  const orderCount = useSiteNotes().filter((note) => needsAcknowledgement(note, userId)).length;
  return { noteCount, orderCount, totalCount: noteCount + orderCount };
}

/** The result of useWorkingSet for the staff who are asked to acknowledge `order`. */
export function useOrderRecipients(order) {
  const { site } = useSession();
  const { issuedBy } = order;
  return useWorkingSet(useMemo(() => createColleaguesQuery(site, issuedBy), [site, issuedBy]));
}
