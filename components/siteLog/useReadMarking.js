import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { useUnreadNotes } from './useSiteLog';
import { useStores } from '../../contexts/storesContext';
import { buildMarkNotesReadAction } from '../../offline/siteLogActions';
import { ignoreError } from '../../utils/async';

/**
 * Marks the notes as read by `reader` while the screen has the focus. Returns the IDs of those that
 * have been unread since it opened.
 */
export function useReadMarking(reader) {
  const { outbox } = useStores();
  const unreadNotes = useUnreadNotes(reader.id);
  // A note is unread until its action is stored, and the effect can run again before that.
  const markedRevisionsRef = useRef({});
  const [newIds, setNewIds] = useState([]);

  const addedIds = unreadNotes.map((note) => note.id).filter((id) => !newIds.includes(id));
  if (addedIds.length > 0) setNewIds([...newIds, ...addedIds]);

  useFocusEffect(
    useCallback(() => {
      const markedRevisions = markedRevisionsRef.current;
      const notes = unreadNotes.filter(({ id, revision }) => markedRevisions[id] !== revision);
      if (notes.length === 0) return;
      for (const { id, revision } of notes) markedRevisions[id] = revision;
      // After a storage failure, the notes only stay unread.
      outbox.enqueueAction(buildMarkNotesReadAction(reader, notes)).catch(ignoreError);
    }, [outbox, reader, unreadNotes])
  );

  return newIds;
}
