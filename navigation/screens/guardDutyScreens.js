import AlertDetailScreen from '../../components/alerts/AlertDetailScreen';
import AlertsScreen from '../../components/alerts/AlertsScreen';
import DailyReportDetailScreen from '../../components/dailyReports/DailyReportDetailScreen';
import DailyReportScreen from '../../components/dailyReports/DailyReportScreen';
import DailyReportsScreen from '../../components/dailyReports/DailyReportsScreen';
import EmergencyScreen from '../../components/emergency/EmergencyScreen';
import CloseIncidentScreen from '../../components/incidents/CloseIncidentScreen';
import EditIncidentScreen from '../../components/incidents/EditIncidentScreen';
import IncidentCommentScreen from '../../components/incidents/IncidentCommentScreen';
import IncidentDetailScreen from '../../components/incidents/IncidentDetailScreen';
import IncidentsScreen from '../../components/incidents/IncidentsScreen';
import NewIncidentScreen from '../../components/incidents/NewIncidentScreen';
import AddPatrolScanScreen from '../../components/patrol/AddPatrolScanScreen';
import PatrolHistoryScreen from '../../components/patrol/PatrolHistoryScreen';
import PatrolScannerScreen from '../../components/patrol/PatrolScannerScreen';
import PatrolSessionDetailScreen from '../../components/patrol/PatrolSessionDetailScreen';
import CheckpointDetailScreen from '../../components/patrolSettings/CheckpointDetailScreen';
import CheckpointFormScreen from '../../components/patrolSettings/CheckpointFormScreen';
import CheckpointsScreen from '../../components/patrolSettings/CheckpointsScreen';
import LabelScannerScreen from '../../components/patrolSettings/LabelScannerScreen';
import PatrolRouteFormScreen from '../../components/patrolSettings/PatrolRouteFormScreen';
import PatrolRoutesScreen from '../../components/patrolSettings/PatrolRoutesScreen';
import PatrolScheduleFormScreen from '../../components/patrolSettings/PatrolScheduleFormScreen';
import PatrolSchedulesScreen from '../../components/patrolSettings/PatrolSchedulesScreen';
import ReportsScreen from '../../components/reports/ReportsScreen';
import ReviewListScreen from '../../components/review/ReviewListScreen';
import MissedPatrolReasonScreen from '../../components/scheduledPatrols/MissedPatrolReasonScreen';
import ScheduledPatrolDetailScreen from '../../components/scheduledPatrols/ScheduledPatrolDetailScreen';
import ScheduledPatrolsScreen from '../../components/scheduledPatrols/ScheduledPatrolsScreen';
import GeofenceScreen from '../../components/settings/GeofenceScreen';
import ColleagueSiteLogScreen from '../../components/siteLog/ColleagueSiteLogScreen';
import EditSiteNoteScreen from '../../components/siteLog/EditSiteNoteScreen';
import NewSiteNoteScreen from '../../components/siteLog/NewSiteNoteScreen';
import OrderAcknowledgementsScreen from '../../components/siteLog/OrderAcknowledgementsScreen';
import SiteLogScreen from '../../components/siteLog/SiteLogScreen';
import MaxShiftScreen from '../../components/staffing/MaxShiftScreen';
import StaffingRuleScreen from '../../components/staffing/StaffingRuleScreen';
import StaffingScreen from '../../components/staffing/StaffingScreen';
import AddShiftScreen from '../../components/timeClock/AddShiftScreen';
import ClockScreen from '../../components/timeClock/ClockScreen';
import CloseShiftScreen from '../../components/timeClock/CloseShiftScreen';
import ColleagueClockScreen from '../../components/timeClock/ColleagueClockScreen';
import CorrectTimeEntryScreen from '../../components/timeClock/CorrectTimeEntryScreen';
import OverrideReasonScreen from '../../components/timeClock/OverrideReasonScreen';
import ShiftsScreen from '../../components/timeClock/ShiftsScreen';
import TimeClockReviewScreen from '../../components/timeClock/TimeClockReviewScreen';
import TimeEntryDetailScreen from '../../components/timeClock/TimeEntryDetailScreen';

/** Emergencies, patrols, incidents, the time clock, daily reports, and their review and export. */
export const guardDutyScreens = [
  { name: 'Emergency', component: EmergencyScreen, usesSelectedSite: true },
  { name: 'AlertDetail', component: AlertDetailScreen, usesSelectedSite: true },
  { name: 'Alerts', component: AlertsScreen, role: 'supervisor' },

  { name: 'PatrolSessionDetail', component: PatrolSessionDetailScreen },
  { name: 'PatrolScanner', component: PatrolScannerScreen },
  { name: 'PatrolHistory', component: PatrolHistoryScreen },
  { name: 'AddPatrolScan', component: AddPatrolScanScreen, role: 'supervisor' },
  { name: 'Checkpoints', component: CheckpointsScreen, role: 'supervisor' },
  { name: 'CheckpointDetail', component: CheckpointDetailScreen, role: 'supervisor' },
  { name: 'CheckpointForm', component: CheckpointFormScreen, role: 'supervisor' },
  { name: 'LabelScanner', component: LabelScannerScreen, role: 'supervisor' },
  { name: 'PatrolRoutes', component: PatrolRoutesScreen, role: 'supervisor' },
  { name: 'PatrolRouteForm', component: PatrolRouteFormScreen, role: 'supervisor' },
  { name: 'PatrolSchedules', component: PatrolSchedulesScreen, role: 'supervisor' },
  { name: 'PatrolScheduleForm', component: PatrolScheduleFormScreen, role: 'supervisor' },
  { name: 'ScheduledPatrols', component: ScheduledPatrolsScreen },
  { name: 'ScheduledPatrolDetail', component: ScheduledPatrolDetailScreen },
  { name: 'MissedPatrolReason', component: MissedPatrolReasonScreen },

  { name: 'Incidents', component: IncidentsScreen },
  { name: 'NewIncident', component: NewIncidentScreen },
  { name: 'IncidentDetail', component: IncidentDetailScreen },
  { name: 'EditIncident', component: EditIncidentScreen },
  { name: 'IncidentComment', component: IncidentCommentScreen },
  { name: 'CloseIncident', component: CloseIncidentScreen, role: 'supervisor' },

  { name: 'SiteLog', component: SiteLogScreen },
  { name: 'ColleagueSiteLog', component: ColleagueSiteLogScreen },
  { name: 'NewSiteNote', component: NewSiteNoteScreen },
  { name: 'EditSiteNote', component: EditSiteNoteScreen },
  { name: 'OrderAcknowledgements', component: OrderAcknowledgementsScreen, role: 'supervisor' },

  { name: 'Clock', component: ClockScreen },
  { name: 'ColleagueClock', component: ColleagueClockScreen },
  { name: 'OverrideReason', component: OverrideReasonScreen },
  { name: 'Shifts', component: ShiftsScreen },
  { name: 'TimeEntryDetail', component: TimeEntryDetailScreen },
  { name: 'TimeClockReview', component: TimeClockReviewScreen, role: 'supervisor' },
  { name: 'CorrectTimeEntry', component: CorrectTimeEntryScreen, role: 'supervisor' },
  { name: 'CloseShift', component: CloseShiftScreen, role: 'supervisor' },
  { name: 'AddShift', component: AddShiftScreen, role: 'supervisor' },
  { name: 'Staffing', component: StaffingScreen, role: 'supervisor' },
  { name: 'StaffingRule', component: StaffingRuleScreen, role: 'supervisor' },
  { name: 'MaxShift', component: MaxShiftScreen, role: 'supervisor' },
  { name: 'Geofence', component: GeofenceScreen, role: 'supervisor' },

  { name: 'DailyReport', component: DailyReportScreen },
  { name: 'DailyReports', component: DailyReportsScreen },
  { name: 'DailyReportDetail', component: DailyReportDetailScreen },

  { name: 'ReviewList', component: ReviewListScreen, role: 'supervisor' },

  // No minimum role: ReportsScreen renders its own notice for a guard.
  { name: 'Reports', component: ReportsScreen },
];
