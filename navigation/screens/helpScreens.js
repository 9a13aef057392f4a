import EditVideoScreen from '../../components/help/EditVideoScreen';
import HelpScreen from '../../components/help/HelpScreen';
import ManageVideosScreen from '../../components/help/ManageVideosScreen';
import VideoPlayerScreen from '../../components/help/VideoPlayerScreen';

export const helpScreens = [
  { name: 'Help', component: HelpScreen },
  { name: 'VideoPlayer', component: VideoPlayerScreen },
  {
    name: 'ManageVideos',
    component: ManageVideosScreen,
    role: 'admin',
    menu: {
      section: 'Administration',
      title: 'Help videos',
      hint: 'Add, edit and reorder tutorials',
      icon: 'play-circle-outline',
      tone: 'grey',
    },
  },
  { name: 'EditVideo', component: EditVideoScreen, role: 'admin' },
];
