import GeofenceScreen from '../../components/settings/GeofenceScreen';
import ClockScreen from '../../components/timeClock/ClockScreen';
import CloseShiftScreen from '../../components/timeClock/CloseShiftScreen';
import CorrectTimeEntryScreen from '../../components/timeClock/CorrectTimeEntryScreen';
import OverrideReasonScreen from '../../components/timeClock/OverrideReasonScreen';
import ShiftsScreen from '../../components/timeClock/ShiftsScreen';
import TimeClockReviewScreen from '../../components/timeClock/TimeClockReviewScreen';
import TimeEntryDetailScreen from '../../components/timeClock/TimeEntryDetailScreen';

export const timeClockScreens = [
  { name: 'Clock', component: ClockScreen },
  { name: 'OverrideReason', component: OverrideReasonScreen },
  { name: 'Shifts', component: ShiftsScreen },
  { name: 'TimeEntryDetail', component: TimeEntryDetailScreen },
  { name: 'TimeClockReview', component: TimeClockReviewScreen, role: 'supervisor' },
  { name: 'CorrectTimeEntry', component: CorrectTimeEntryScreen, role: 'supervisor' },
  { name: 'CloseShift', component: CloseShiftScreen, role: 'supervisor' },
  { name: 'Geofence', component: GeofenceScreen, role: 'supervisor' },
];
