import { BUILT_IN_VIDEOS } from '@gatebook/domain/builtInVideos';

import { useVideos } from './useVideos';
import MenuRow from '../common/MenuRow';
import Panel from '../common/Panel';
import SectionTitle from '../common/SectionTitle';

/** Lists the built-in videos that Help no longer has. */
export default function DeletedBuiltInVideos({ onSelect }) {
  const listedPaths = useVideos().items.map((video) => video.videoPath);
  const videos = BUILT_IN_VIDEOS.filter((video) => !listedPaths.includes(video.videoPath));
  if (videos.length === 0) return null;
  return (
    <>
      <SectionTitle title="Or restore a built-in video" />
      <Panel>
        {videos.map((video) => (
          <MenuRow
            key={video.videoPath}
            title={video.title}
            icon="refresh"
            isCommand
            onPress={() => onSelect(video)}
          />
        ))}
      </Panel>
    </>
  );
}
