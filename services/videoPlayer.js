import VideoPlayerView from './VideoPlayerView';

export const videoPlayer = { PlayerView: VideoPlayerView };
