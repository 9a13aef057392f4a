import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import NoteCard from './NoteCard';
import { useReadMarking } from './useReadMarking';
import { useSiteNotes } from './useSiteLog';
import { createSiteNotesQuery } from '../../caching/siteLogQueries';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';
import { spacing } from '../../theme';
import RecordList from '../common/RecordList';
import SectionTitle from '../common/SectionTitle';

const EMPTY_STATE = {
  title: 'No notes yet',
  hint: 'Write down what the next shift should know. Everyone at this site can read it.',
};

/** @param {object} props.reader The active user, or a colleague who has just entered their PIN. */
export default function SiteLogList({ reader }) {
  const { site } = useSession();
  const result = useQuery(useMemo(() => createSiteNotesQuery(site), [site]));
  // An order, or a note that was sent late, can be older than the pages that `result` has loaded.
  const cachedNotes = useSiteNotes();
  const newIds = useReadMarking(reader);

  const orders = cachedNotes.filter((note) => note.isPinned);
  const newNotes = cachedNotes.filter((note) => !note.isPinned && newIds.includes(note.id));
  const otherNotes = result.items.filter((note) => !note.isPinned && !newIds.includes(note.id));
  const titlesByFirstNote = new Map([
    [newNotes[0], 'New'],
    [orders[0], 'Standing orders'],
    [otherNotes[0], 'Notes'],
  ]);

  return (
    <RecordList
      result={{ ...result, items: [...newNotes, ...orders, ...otherNotes] }}
      renderRecord={(note) => (
        <View style={styles.item}>
          {titlesByFirstNote.has(note) && <SectionTitle title={titlesByFirstNote.get(note)} />}
          <NoteCard note={note} reader={reader} />
        </View>
      )}
      emptyState={EMPTY_STATE}
    />
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.gap },
});
