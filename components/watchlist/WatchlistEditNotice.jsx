import { filterEditedHits, getVisitIdentity } from '@gatebook/domain/watchlist';
import { useWatch } from 'react-hook-form';

import WatchlistNotice from './WatchlistNotice';
import { useWatchlistMatcher } from './useWatchlistMatcher';

/**
 * Renders a warning while an edited name, contact or plate of the enclosing form is listed.
 *
 * @param {{visitor: object, vehicle?: ?object}} props.visit The values before the edit.
 */
export default function WatchlistEditNotice({ visit }) {
  const { entries, previewHits } = useWatchlistMatcher();
  // The Correct visit form has no `visitor` field.
  const [visitor = visit.visitor, vehicle] = useWatch({ name: ['visitor', 'vehicle'] });
  const editedVisit = { visitor, vehicle };
  const hits = filterEditedHits(
    previewHits(editedVisit),
    getVisitIdentity(visit),
    getVisitIdentity(editedVisit)
  );

  return hits.length > 0 && <WatchlistNotice hits={hits} entries={entries} />;
}
