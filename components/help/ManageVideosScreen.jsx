import { StyleSheet } from 'react-native';

import { useVideos } from './useVideos';
import { formatVideoDuration } from './videoDuration';
import { reorderVideos } from '../../api/videos';
import { useCommand } from '../../hooks/useCommand';
import { useServerWrite } from '../../hooks/useServerWrite';
import { colors, spacing } from '../../theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import CreateFooter from '../common/CreateFooter';
import IconButton from '../common/IconButton';
import RecordList from '../common/RecordList';
import Screen from '../common/Screen';
import TouchTarget from '../common/TouchTarget';

export default function ManageVideosScreen({ navigation }) {
  const result = useVideos();
  const { sendRequest } = useServerWrite();
  const videos = result.items;

  const [moveVideo] = useCommand(async (video, offset) => {
    const shownIds = videos.map(({ id }) => id);
    const videoIds = shownIds.filter((id) => id !== video.id);
    videoIds.splice(videos.indexOf(video) + offset, 0, video.id);
    const edit = { videoIds, expectedValues: { videoIds: shownIds } };
    try {
      await sendRequest((client) => reorderVideos(client, edit));
    } catch (error) {
      if (error.conflict) await result.refreshQuery();
      throw error;
    }
    await result.refreshQuery();
  });

  return (
    <Screen title="Help videos">
      <RecordList
        result={result}
        emptyState={{ title: 'No videos', hint: 'Add a video by its link.' }}
        renderRecord={(video) => (
          <Card style={styles.card}>
            <TouchTarget
              label={`Edit ${video.title}`}
              onPress={() => navigation.navigate('EditVideo', { video })}
              style={styles.text}>
              <AppText variant="title" numberOfLines={2}>
                {video.title}
              </AppText>
              <AppText variant="secondary">{formatVideoDuration(video.durationSec)}</AppText>
            </TouchTarget>
            <IconButton
              icon="arrow-up"
              color={colors.primary}
              label={`Move ${video.title} up`}
              disabled={video === videos[0]}
              onPress={() => moveVideo(video, -1)}
            />
            <IconButton
              icon="arrow-down"
              color={colors.primary}
              label={`Move ${video.title} down`}
              disabled={video === videos.at(-1)}
              onPress={() => moveVideo(video, 1)}
            />
          </Card>
        )}
      />
      <CreateFooter label="New video" onPress={() => navigation.navigate('EditVideo')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, paddingRight: spacing.small },
  text: { flex: 1 },
});
