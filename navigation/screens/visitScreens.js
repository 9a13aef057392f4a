import ParkingRuleScreen from '../../components/parking/ParkingRuleScreen';
import ParkingRulesScreen from '../../components/parking/ParkingRulesScreen';
import CheckInScreen from '../../components/visitForms/CheckInScreen';
import EditVisitScreen from '../../components/visitForms/EditVisitScreen';
import NewBookingScreen from '../../components/visitForms/NewBookingScreen';
import WalkInScreen from '../../components/visitForms/WalkInScreen';
import VisitorDetailScreen from '../../components/visitors/VisitorDetailScreen';
import VisitorFormScreen from '../../components/visitors/VisitorFormScreen';
import VisitorsScreen from '../../components/visitors/VisitorsScreen';
import BookingsScreen from '../../components/visits/BookingsScreen';
import SearchScreen from '../../components/visits/SearchScreen';
import VisitDetailScreen from '../../components/visits/VisitDetailScreen';

export const visitScreens = [
  { name: 'Bookings', component: BookingsScreen },
  { name: 'CheckIn', component: CheckInScreen },
  { name: 'WalkIn', component: WalkInScreen },
  { name: 'NewBooking', component: NewBookingScreen },
  { name: 'Search', component: SearchScreen },
  { name: 'VisitDetail', component: VisitDetailScreen },
  { name: 'EditVisit', component: EditVisitScreen },
  { name: 'Visitors', component: VisitorsScreen },
  { name: 'VisitorDetail', component: VisitorDetailScreen },
  { name: 'VisitorForm', component: VisitorFormScreen },
  { name: 'ParkingRules', component: ParkingRulesScreen, role: 'supervisor' },
  { name: 'ParkingRule', component: ParkingRuleScreen, role: 'supervisor' },
];
