import AccessControlScreen from '../../components/accessControl/AccessControlScreen';
import AccessControlUrlScreen from '../../components/accessControl/AccessControlUrlScreen';

export const accessControlScreens = [
  { name: 'AccessControl', component: AccessControlScreen, role: 'supervisor' },
  { name: 'AccessControlUrl', component: AccessControlUrlScreen, role: 'supervisor' },
];
