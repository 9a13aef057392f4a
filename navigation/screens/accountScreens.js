import AccountScreen from '../../components/auth/AccountScreen';
import ChangePasswordScreen from '../../components/auth/ChangePasswordScreen';
import PendingChangesScreen from '../../components/pendingChanges/PendingChangesScreen';

export const accountScreens = [
  {
    name: 'PendingChanges',
    component: PendingChangesScreen,
    worksWithoutSite: true,
    menu: {
      section: 'This device',
      title: 'Pending changes',
      hint: 'What has not reached the server',
      icon: 'cloud-upload-outline',
      tone: 'amber',
    },
  },
  {
    name: 'Account',
    component: AccountScreen,
    worksWithoutSite: true,
    menu: {
      section: 'This device',
      title: 'Your account',
      hint: 'Switch site, change password, sign out',
      icon: 'person-circle-outline',
      tone: 'grey',
    },
  },
  { name: 'ChangePassword', component: ChangePasswordScreen, worksWithoutSite: true },
];
