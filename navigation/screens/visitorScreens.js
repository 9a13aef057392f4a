import CollectedFeeTotalsScreen from '../../components/feeCollections/CollectedFeeTotalsScreen';
import FeeCollectionDetailScreen from '../../components/feeCollections/FeeCollectionDetailScreen';
import FeeCollectionsScreen from '../../components/feeCollections/FeeCollectionsScreen';
import HostFormScreen from '../../components/hosts/HostFormScreen';
import HostsScreen from '../../components/hosts/HostsScreen';
import BookingImportsScreen from '../../components/imports/BookingImportsScreen';
import ImportScreen from '../../components/imports/ImportScreen';
import ParkingRuleScreen from '../../components/parking/ParkingRuleScreen';
import ParkingRulesScreen from '../../components/parking/ParkingRulesScreen';
import PassScannerScreen from '../../components/passes/PassScannerScreen';
import EditPassGroupScreen from '../../components/recurringPasses/EditPassGroupScreen';
import EditRecurringPassScreen from '../../components/recurringPasses/EditRecurringPassScreen';
import GroupChecklistScreen from '../../components/recurringPasses/GroupChecklistScreen';
import NewRecurringPassScreen from '../../components/recurringPasses/NewRecurringPassScreen';
import PassGroupScreen from '../../components/recurringPasses/PassGroupScreen';
import RecurringPassDetailScreen from '../../components/recurringPasses/RecurringPassDetailScreen';
import RecurringPassesScreen from '../../components/recurringPasses/RecurringPassesScreen';
import MergeRollCallsScreen from '../../components/rollCall/MergeRollCallsScreen';
import RollCallDetailScreen from '../../components/rollCall/RollCallDetailScreen';
import RollCallScreen from '../../components/rollCall/RollCallScreen';
import RollCallsScreen from '../../components/rollCall/RollCallsScreen';
import UnlistedPersonScreen from '../../components/rollCall/UnlistedPersonScreen';
import CheckInScreen from '../../components/visitForms/CheckInScreen';
import EditVisitScreen from '../../components/visitForms/EditVisitScreen';
import NewBookingScreen from '../../components/visitForms/NewBookingScreen';
import WalkInScreen from '../../components/visitForms/WalkInScreen';
import MergeVisitorsScreen from '../../components/visitors/MergeVisitorsScreen';
import VisitorDetailScreen from '../../components/visitors/VisitorDetailScreen';
import VisitorFormScreen from '../../components/visitors/VisitorFormScreen';
import VisitorsScreen from '../../components/visitors/VisitorsScreen';
import BookingsScreen from '../../components/visits/BookingsScreen';
import CorrectVisitScreen from '../../components/visits/CorrectVisitScreen';
import OnSiteVisitsScreen from '../../components/visits/OnSiteVisitsScreen';
import SearchScreen from '../../components/visits/SearchScreen';
import VisitDetailScreen from '../../components/visits/VisitDetailScreen';
import WatchlistEntryScreen from '../../components/watchlist/WatchlistEntryScreen';
import WatchlistMatchDetailScreen from '../../components/watchlist/WatchlistMatchDetailScreen';
import WatchlistScreen from '../../components/watchlist/WatchlistScreen';

/** The visitor desk: visits, passes, parking, the watchlist and roll calls. */
export const visitorScreens = [
  { name: 'Bookings', component: BookingsScreen },
  { name: 'CheckIn', component: CheckInScreen },
  { name: 'WalkIn', component: WalkInScreen },
  { name: 'NewBooking', component: NewBookingScreen },
  { name: 'Search', component: SearchScreen },
  { name: 'OnSiteVisits', component: OnSiteVisitsScreen, role: 'supervisor' },
  { name: 'VisitDetail', component: VisitDetailScreen },
  { name: 'EditVisit', component: EditVisitScreen },
  { name: 'CorrectVisit', component: CorrectVisitScreen, role: 'supervisor' },
  { name: 'Visitors', component: VisitorsScreen },
  { name: 'VisitorDetail', component: VisitorDetailScreen },
  { name: 'VisitorForm', component: VisitorFormScreen },
  { name: 'MergeVisitors', component: MergeVisitorsScreen, role: 'supervisor' },
  { name: 'ParkingRules', component: ParkingRulesScreen, role: 'supervisor' },
  { name: 'ParkingRule', component: ParkingRuleScreen, role: 'supervisor' },
  { name: 'CollectedFeeTotals', component: CollectedFeeTotalsScreen, role: 'supervisor' },
  { name: 'FeeCollections', component: FeeCollectionsScreen, role: 'supervisor' },
  { name: 'FeeCollectionDetail', component: FeeCollectionDetailScreen },

  { name: 'Hosts', component: HostsScreen, role: 'supervisor' },
  { name: 'HostForm', component: HostFormScreen, role: 'supervisor' },

  { name: 'PassScanner', component: PassScannerScreen },
  { name: 'RecurringPasses', component: RecurringPassesScreen },
  { name: 'RecurringPassDetail', component: RecurringPassDetailScreen },
  { name: 'NewRecurringPass', component: NewRecurringPassScreen },
  { name: 'EditRecurringPass', component: EditRecurringPassScreen },
  { name: 'PassGroup', component: PassGroupScreen },
  { name: 'EditPassGroup', component: EditPassGroupScreen },
  { name: 'GroupChecklist', component: GroupChecklistScreen },

  { name: 'Import', component: ImportScreen },
  { name: 'BookingImports', component: BookingImportsScreen },

  { name: 'Watchlist', component: WatchlistScreen, role: 'supervisor' },
  { name: 'WatchlistEntry', component: WatchlistEntryScreen, role: 'supervisor' },
  { name: 'WatchlistMatchDetail', component: WatchlistMatchDetailScreen },

  { name: 'RollCall', component: RollCallScreen },
  { name: 'RollCalls', component: RollCallsScreen },
  { name: 'RollCallDetail', component: RollCallDetailScreen },
  { name: 'MergeRollCalls', component: MergeRollCallsScreen },
  { name: 'UnlistedPerson', component: UnlistedPersonScreen },
];
