import { canChangeNote, canPinNote } from '@gatebook/domain/siteLog';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import AcknowledgementCountRow from './AcknowledgementCountRow';
import OwnAcknowledgement from './OwnAcknowledgement';
import { useSession } from '../../hooks/useSession';
import { useSiteTime } from '../../hooks/useSiteTime';
import { spacing } from '../../theme';
import { joinParts } from '../../utils/text';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import IconCircle from '../common/IconCircle';

export default function NoteCard({ note, reader }) {
  const navigation = useNavigation();
  const { user } = useSession();
  const { formatTimestamp } = useSiteTime();
  const isOwnView = reader.id === user.id;
  const isSent = Boolean(note.sequence);

  return (
    <Card>
      <View style={styles.header}>
        {note.isPinned && <IconCircle icon="pin-outline" tone="amber" />}
        <View style={styles.author}>
          <AppText variant="title">{note.authorName}</AppText>
          <AppText variant="secondary">
            {joinParts(
              formatTimestamp(note.createdAt),
              note.editedAt && `edited ${formatTimestamp(note.editedAt)} by ${note.editedByName}`,
              !isSent && 'waiting to send'
            )}
          </AppText>
        </View>
        {isOwnView && isSent && canChangeNote(user, note) && (
          <IconButton
            icon="create-outline"
            label={note.isPinned ? 'Edit standing order' : 'Edit note'}
            onPress={() => navigation.navigate('EditSiteNote', { note })}
          />
        )}
      </View>
      <AppText selectable>{note.text}</AppText>
      {note.isPinned && <OwnAcknowledgement order={note} reader={reader} />}
      {note.isPinned && isOwnView && canPinNote(user) && <AcknowledgementCountRow order={note} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  author: { flex: 1 },
});
