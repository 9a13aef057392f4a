import { View } from 'react-native';

import UnreadableEntryControls from './UnreadableEntryControls';
import { useSession } from '../../hooks/useSession';
import { canRecoverEntry } from '../../offline/unreadableEntries';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Notice from '../common/Notice';

function describeProblem({ text }) {
  return text === null
    ? 'This device cannot open it, so it cannot be sent or shared. Restart the device to try again.'
    : 'It is damaged, or needs a newer version of Gatebook, so it cannot be sent.';
}

/** @param {import('../../offline/unreadableEntries').UnreadableEntry} props.entry */
export default function UnreadableEntryCard({ entry }) {
  const { user } = useSession();
  return (
    <Card>
      <View>
        <AppText variant="title">{`Unreadable change ${entry.sequence}`}</AppText>
        {entry.userName && <AppText variant="secondary">{`Saved by ${entry.userName}`}</AppText>}
      </View>
      <Notice tone="red" text={describeProblem(entry)} />
      {canRecoverEntry(user, entry) ? (
        <UnreadableEntryControls entry={entry} />
      ) : (
        <Notice
          tone="grey"
          icon="person-outline"
          text="It stays on this device. Tell a supervisor of the site where it was made."
        />
      )}
    </Card>
  );
}
