import AccessControlScreen from '../../components/accessControl/AccessControlScreen';
import AccessControlUrlScreen from '../../components/accessControl/AccessControlUrlScreen';

export const accessControlScreens = [
  {
    name: 'AccessControl',
    component: AccessControlScreen,
    role: 'supervisor',
    menu: {
      section: 'Settings',
      title: 'Access control',
      hint: 'Send check-ins to your access system',
      icon: 'key-outline',
      tone: 'violet',
    },
  },
  { name: 'AccessControlUrl', component: AccessControlUrlScreen, role: 'supervisor' },
];
