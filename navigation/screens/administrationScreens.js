import AccessControlEventsScreen from '../../components/accessControl/AccessControlEventsScreen';
import AccessControlScreen from '../../components/accessControl/AccessControlScreen';
import AccessControlUrlScreen from '../../components/accessControl/AccessControlUrlScreen';
import AuditEntryScreen from '../../components/audit/AuditEntryScreen';
import AuditLogScreen from '../../components/audit/AuditLogScreen';
import DeviceDetailScreen from '../../components/devices/DeviceDetailScreen';
import DeviceNameScreen from '../../components/devices/DeviceNameScreen';
import DevicesScreen from '../../components/devices/DevicesScreen';
import EmergencyNumbersScreen from '../../components/emergency/EmergencyNumbersScreen';
import EmergencySettingsScreen from '../../components/emergency/EmergencySettingsScreen';
import OrganisationNameScreen from '../../components/organisation/OrganisationNameScreen';
import OrganisationScreen from '../../components/organisation/OrganisationScreen';
import EraseNameScreen from '../../components/privacy/EraseNameScreen';
import EraseVisitorScreen from '../../components/privacy/EraseVisitorScreen';
import ExportVisitorScreen from '../../components/privacy/ExportVisitorScreen';
import LateTextsScreen from '../../components/privacy/LateTextsScreen';
import RetentionScreen from '../../components/privacy/RetentionScreen';
import SettingsScreen from '../../components/settings/SettingsScreen';
import SiteFormScreen from '../../components/sites/SiteFormScreen';
import SitesScreen from '../../components/sites/SitesScreen';
import TimezonePickerScreen from '../../components/sites/TimezonePickerScreen';
import ColleaguesScreen from '../../components/staff/ColleaguesScreen';
import OnShiftScreen from '../../components/staff/OnShiftScreen';
import ResetPasswordScreen from '../../components/staff/ResetPasswordScreen';
import StaffDetailScreen from '../../components/staff/StaffDetailScreen';
import StaffFormScreen from '../../components/staff/StaffFormScreen';
import StaffScreen from '../../components/staff/StaffScreen';

/** Settings, sites, staff, devices, the audit log, privacy and access control. */
export const administrationScreens = [
  { name: 'Settings', component: SettingsScreen, role: 'supervisor' },
  { name: 'AuditLog', component: AuditLogScreen, role: 'supervisor' },
  { name: 'AuditEntry', component: AuditEntryScreen, role: 'supervisor' },
  { name: 'EraseVisitor', component: EraseVisitorScreen, role: 'admin' },
  { name: 'EraseName', component: EraseNameScreen, role: 'admin' },
  { name: 'LateTexts', component: LateTextsScreen, role: 'supervisor' },
  { name: 'ExportVisitor', component: ExportVisitorScreen, role: 'admin' },
  { name: 'Retention', component: RetentionScreen, role: 'admin' },
  { name: 'Organisation', component: OrganisationScreen, role: 'admin' },
  { name: 'OrganisationName', component: OrganisationNameScreen, role: 'admin' },
  { name: 'Sites', component: SitesScreen, role: 'admin' },
  { name: 'SiteForm', component: SiteFormScreen, role: 'admin', worksWithoutSite: true },
  {
    name: 'TimezonePicker',
    component: TimezonePickerScreen,
    role: 'admin',
    worksWithoutSite: true,
  },
  { name: 'Staff', component: StaffScreen, role: 'admin' },
  { name: 'StaffDetail', component: StaffDetailScreen, role: 'admin' },
  { name: 'StaffForm', component: StaffFormScreen, role: 'admin' },
  { name: 'ResetPassword', component: ResetPasswordScreen, role: 'admin' },
  { name: 'Colleagues', component: ColleaguesScreen },
  { name: 'OnShift', component: OnShiftScreen, role: 'supervisor' },
  { name: 'Devices', component: DevicesScreen, role: 'supervisor' },
  { name: 'DeviceDetail', component: DeviceDetailScreen, role: 'supervisor' },
  { name: 'DeviceName', component: DeviceNameScreen, role: 'supervisor' },

  { name: 'AccessControl', component: AccessControlScreen, role: 'supervisor' },
  { name: 'AccessControlUrl', component: AccessControlUrlScreen, role: 'supervisor' },
  { name: 'AccessControlEvents', component: AccessControlEventsScreen, role: 'supervisor' },
  { name: 'EmergencySettings', component: EmergencySettingsScreen, role: 'supervisor' },
  { name: 'EmergencyNumbers', component: EmergencyNumbersScreen, role: 'supervisor' },
];
