import AuditEntryScreen from '../../components/audit/AuditEntryScreen';
import AuditLogScreen from '../../components/audit/AuditLogScreen';
import SiteFormScreen from '../../components/sites/SiteFormScreen';
import SitesScreen from '../../components/sites/SitesScreen';
import TimezonePickerScreen from '../../components/sites/TimezonePickerScreen';
import ResetPasswordScreen from '../../components/staff/ResetPasswordScreen';
import StaffDetailScreen from '../../components/staff/StaffDetailScreen';
import StaffFormScreen from '../../components/staff/StaffFormScreen';
import StaffScreen from '../../components/staff/StaffScreen';

export const administrationScreens = [
  {
    name: 'AuditLog',
    component: AuditLogScreen,
    role: 'supervisor',
    menu: {
      section: 'Supervisor',
      title: 'Audit log',
      hint: 'Who changed what, and why',
      icon: 'reader-outline',
      tone: 'grey',
    },
  },
  { name: 'AuditEntry', component: AuditEntryScreen, role: 'supervisor' },
  {
    name: 'Sites',
    component: SitesScreen,
    role: 'admin',
    menu: {
      section: 'Administration',
      title: 'Sites',
      hint: 'Names, timezones and new sites',
      icon: 'business-outline',
      tone: 'indigo',
    },
  },
  { name: 'SiteForm', component: SiteFormScreen, role: 'admin', worksWithoutSite: true },
  {
    name: 'TimezonePicker',
    component: TimezonePickerScreen,
    role: 'admin',
    worksWithoutSite: true,
  },
  {
    name: 'Staff',
    component: StaffScreen,
    role: 'admin',
    menu: {
      section: 'Administration',
      title: 'Staff',
      hint: 'Accounts, roles and passwords',
      icon: 'id-card-outline',
      tone: 'violet',
    },
  },
  { name: 'StaffDetail', component: StaffDetailScreen, role: 'admin' },
  { name: 'StaffForm', component: StaffFormScreen, role: 'admin' },
  { name: 'ResetPassword', component: ResetPasswordScreen, role: 'admin' },
];
