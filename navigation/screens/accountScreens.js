import AccountScreen from '../../components/auth/AccountScreen';
import ChangePasswordScreen from '../../components/auth/ChangePasswordScreen';
import PendingChangesScreen from '../../components/pendingChanges/PendingChangesScreen';

export const accountScreens = [
  { name: 'PendingChanges', component: PendingChangesScreen, worksWithoutSite: true },
  { name: 'Account', component: AccountScreen, worksWithoutSite: true },
  { name: 'ChangePassword', component: ChangePasswordScreen, worksWithoutSite: true },
];
