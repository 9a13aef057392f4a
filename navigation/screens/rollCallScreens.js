import RollCallDetailScreen from '../../components/rollCall/RollCallDetailScreen';
import RollCallScreen from '../../components/rollCall/RollCallScreen';
import RollCallsScreen from '../../components/rollCall/RollCallsScreen';

export const rollCallScreens = [
  { name: 'RollCall', component: RollCallScreen },
  { name: 'RollCalls', component: RollCallsScreen },
  { name: 'RollCallDetail', component: RollCallDetailScreen },
];
