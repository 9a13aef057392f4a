import { getFocusedRouteNameFromRoute } from '@react-navigation/native';

const INCIDENT_SCREENS = ['IncidentDetail', 'EditIncident', 'IncidentComment', 'CloseIncident'];
const PASS_SCREENS = ['RecurringPassDetail', 'EditRecurringPass', 'PassGroup', 'EditPassGroup'];
const PATROL_SCREENS = ['PatrolSessionDetail', 'AddPatrolScan'];
const ROLL_CALL_SCREENS = ['RollCallDetail', 'MergeRollCalls'];
const TIME_ENTRY_SCREENS = ['TimeEntryDetail', 'CorrectTimeEntry', 'CloseShift'];
const ACCESS_CONTROL_SCREENS = ['AccessControl', 'AccessControlUrl', 'AccessControlEvents'];

// No forms: a tab press closes the pane without the `beforeRemove` event that guards their input.
const VISIT_LIST = {
  paneScreens: ['VisitDetail', 'RecurringPassDetail'],
  emptyState: { icon: 'people-outline', hint: 'Choose a visit to see its details.' },
};

/**
 * The lists that have a detail pane on a tablet, by screen or tab name. `paneScreens` open in the
 * pane, and any other screen covers both. Do not list a scanner: `useIsFocused` is false in a pane.
 */
export const LIST_DEFINITIONS = {
  Visits: VISIT_LIST,
  Search: VISIT_LIST,
  OnSiteVisits: VISIT_LIST,
  Bookings: {
    paneScreens: ['CheckIn', 'VisitDetail', 'GroupChecklist', ...PASS_SCREENS],
    emptyState: { icon: 'log-in-outline', hint: 'Choose a booking to check it in.' },
  },
  Visitors: {
    paneScreens: [
      'VisitorDetail',
      'VisitorForm',
      'VisitDetail',
      'MergeVisitors',
      'ExportVisitor',
      'EraseVisitor',
    ],
    emptyState: {
      icon: 'people-outline',
      hint: 'Choose a visitor to see their details and visits.',
    },
  },
  RecurringPasses: {
    paneScreens: [...PASS_SCREENS, 'NewRecurringPass'],
    emptyState: { icon: 'calendar-outline', hint: 'Choose a pass or a group to see or change it.' },
  },
  Hosts: {
    paneScreens: ['HostForm'],
    emptyState: { icon: 'people-outline', hint: 'Choose a host to change their details.' },
  },
  Watchlist: {
    paneScreens: ['WatchlistEntry', 'WatchlistMatchDetail', 'VisitDetail', 'VisitorDetail'],
    emptyState: { icon: 'hand-left-outline', hint: 'Choose an entry or a match to see it here.' },
  },
  RollCalls: {
    paneScreens: ROLL_CALL_SCREENS,
    emptyState: { icon: 'megaphone-outline', hint: 'Choose a roll call to see who was safe.' },
  },
  Incidents: {
    paneScreens: INCIDENT_SCREENS,
    emptyState: { icon: 'warning-outline', hint: 'Choose an incident to see what happened.' },
  },
  PatrolHistory: {
    paneScreens: PATROL_SCREENS,
    emptyState: { icon: 'shield-checkmark-outline', hint: 'Choose a patrol to see its scans.' },
  },
  ScheduledPatrols: {
    paneScreens: ['ScheduledPatrolDetail', 'MissedPatrolReason', ...PATROL_SCREENS],
    emptyState: { icon: 'alarm-outline', hint: 'Choose a round to see how it went.' },
  },
  DailyReports: {
    paneScreens: ['DailyReportDetail'],
    emptyState: { icon: 'document-text-outline', hint: 'Choose a report to read it.' },
  },
  Shifts: {
    paneScreens: TIME_ENTRY_SCREENS,
    emptyState: { icon: 'time-outline', hint: 'Choose a shift to see its times.' },
  },
  TimeClockReview: {
    paneScreens: [...TIME_ENTRY_SCREENS, 'Shifts', 'AddShift'],
    emptyState: { icon: 'timer-outline', hint: 'Choose a person or an entry to check the hours.' },
  },
  Alerts: {
    paneScreens: ['AlertDetail'],
    emptyState: { icon: 'alert-circle-outline', hint: 'Choose an alert to see who responded.' },
  },
  ReviewList: {
    paneScreens: [
      ...ACCESS_CONTROL_SCREENS,
      ...INCIDENT_SCREENS,
      ...PATROL_SCREENS,
      ...ROLL_CALL_SCREENS,
      ...TIME_ENTRY_SCREENS,
      'AuditEntry',
      'DailyReportDetail',
      'FeeCollectionDetail',
      'LateTexts',
      'EraseName',
      'VisitDetail',
      'CorrectVisit',
      'WatchlistMatchDetail',
    ],
    emptyState: { icon: 'flag-outline', hint: 'Choose an item to check it before you mark it.' },
  },
  AuditLog: {
    paneScreens: ['AuditEntry'],
    emptyState: { icon: 'reader-outline', hint: 'Choose an entry to see what changed.' },
  },
  Devices: {
    paneScreens: ['DeviceDetail', 'DeviceName'],
    emptyState: { icon: 'phone-portrait-outline', hint: 'Choose a device to see or rename it.' },
  },
  Staff: {
    paneScreens: ['StaffDetail', 'StaffForm', 'ResetPassword'],
    emptyState: {
      icon: 'id-card-outline',
      hint: 'Choose a person to see or change their account.',
    },
  },
  Settings: {
    paneScreens: [
      ...ACCESS_CONTROL_SCREENS,
      'Checkpoints',
      'CheckpointDetail',
      'CheckpointForm',
      'EmergencySettings',
      'EmergencyNumbers',
      'EraseName',
      'Geofence',
      'ManageVideos',
      'EditVideo',
      'Organisation',
      'OrganisationName',
      'ParkingRules',
      'ParkingRule',
      'PatrolRoutes',
      'PatrolRouteForm',
      'PatrolSchedules',
      'PatrolScheduleForm',
      'Retention',
      'Sites',
      'SiteForm',
      'TimezonePicker',
      'Staffing',
      'StaffingRule',
      'MaxShift',
    ],
    emptyState: { icon: 'settings-outline', hint: 'Choose a setting to see or change it.' },
  },
};

/** Undefined unless `route`, or its selected tab, is in LIST_DEFINITIONS. */
export function findListDefinition(route) {
  return LIST_DEFINITIONS[getFocusedRouteNameFromRoute(route) ?? route.name];
}

export function isPaneScreen(listRoute, screenName) {
  return Boolean(listRoute && findListDefinition(listRoute)?.paneScreens.includes(screenName));
}
