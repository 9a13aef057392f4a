import { hasRole } from '@gatebook/domain/roles';

import { useVideos } from './useVideos';
import { formatVideoDuration } from './videoDuration';
import { useSession } from '../../hooks/useSession';
import IconButton from '../common/IconButton';
import IconCircle from '../common/IconCircle';
import RecordCard from '../common/RecordCard';
import RecordList from '../common/RecordList';
import Screen from '../common/Screen';

export default function HelpScreen({ navigation }) {
  const { user } = useSession();
  const result = useVideos();

  return (
    <Screen
      title="Help"
      headerActions={
        hasRole(user, 'admin') && (
          <IconButton
            icon="create-outline"
            label="Manage videos"
            onPress={() => navigation.navigate('ManageVideos')}
          />
        )
      }>
      <RecordList
        result={result}
        emptyState={{ title: 'No videos', hint: 'An admin can add tutorial videos.' }}
        renderRecord={(video) => (
          <RecordCard
            leading={<IconCircle icon="play" tone="indigo" />}
            title={video.title}
            figure={formatVideoDuration(video.durationSec)}
            onPress={() => navigation.navigate('VideoPlayer', { video })}
          />
        )}
      />
    </Screen>
  );
}
