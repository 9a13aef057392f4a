import AccountScreen from '../../components/auth/AccountScreen';
import ChangePasswordScreen from '../../components/auth/ChangePasswordScreen';
import SetPinScreen from '../../components/auth/SetPinScreen';
import EditVideoScreen from '../../components/help/EditVideoScreen';
import HelpScreen from '../../components/help/HelpScreen';
import ManageVideosScreen from '../../components/help/ManageVideosScreen';
import VideoPlayerScreen from '../../components/help/VideoPlayerScreen';
import PendingChangesScreen from '../../components/pendingChanges/PendingChangesScreen';

/** The user's account, pending changes and help. */
export const accountScreens = [
  {
    name: 'PendingChanges',
    component: PendingChangesScreen,
    usesSelectedSite: true,
    worksWithoutSite: true,
  },
  { name: 'Account', component: AccountScreen, worksWithoutSite: true },
  { name: 'ChangePassword', component: ChangePasswordScreen, worksWithoutSite: true },
  { name: 'SetPin', component: SetPinScreen },

  { name: 'Help', component: HelpScreen },
  { name: 'VideoPlayer', component: VideoPlayerScreen },
  { name: 'ManageVideos', component: ManageVideosScreen, role: 'admin' },
  { name: 'EditVideo', component: EditVideoScreen, role: 'admin' },
];
