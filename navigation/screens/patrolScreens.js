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

export const patrolScreens = [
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
];
