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
  {
    name: 'Shifts',
    component: ShiftsScreen,
    menu: {
      section: 'Records',
      title: 'Your shifts',
      hint: 'Clock times and hours worked',
      icon: 'time-outline',
      tone: 'indigo',
    },
  },
  { name: 'TimeEntryDetail', component: TimeEntryDetailScreen },
  {
    name: 'TimeClockReview',
    component: TimeClockReviewScreen,
    role: 'supervisor',
    menu: {
      section: 'Supervisor',
      title: 'Time clock',
      hint: "Everyone's entries and hours",
      icon: 'timer-outline',
      tone: 'amber',
    },
  },
  { name: 'CorrectTimeEntry', component: CorrectTimeEntryScreen, role: 'supervisor' },
  { name: 'CloseShift', component: CloseShiftScreen, role: 'supervisor' },
  {
    name: 'Geofence',
    component: GeofenceScreen,
    role: 'supervisor',
    menu: {
      section: 'Settings',
      title: 'Geofence',
      hint: 'Where staff can clock in',
      icon: 'location-outline',
      tone: 'green',
    },
  },
];
