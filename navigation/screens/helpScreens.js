import EditVideoScreen from '../../components/help/EditVideoScreen';
import HelpScreen from '../../components/help/HelpScreen';
import ManageVideosScreen from '../../components/help/ManageVideosScreen';
import VideoPlayerScreen from '../../components/help/VideoPlayerScreen';

export const helpScreens = [
  { name: 'Help', component: HelpScreen },
  { name: 'VideoPlayer', component: VideoPlayerScreen },
  { name: 'ManageVideos', component: ManageVideosScreen, role: 'admin' },
  { name: 'EditVideo', component: EditVideoScreen, role: 'admin' },
];
