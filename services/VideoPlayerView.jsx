import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';

/**
 * Plays `uri` at once, with the system's controls. The request carries no token.
 *
 * @param {(status: 'idle' | 'loading' | 'readyToPlay' | 'error') => void} props.onStatusChange
 */
export default function VideoPlayerView({ uri, onStatusChange, style }) {
  const player = useVideoPlayer(uri);
  useEventListener(player, 'statusChange', ({ status }) => onStatusChange(status));
  useEffect(() => {
    player.play();
  }, [player]);

  return <VideoView player={player} contentFit="contain" style={style} />;
}
