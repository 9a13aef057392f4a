import RollCallDetailScreen from '../../components/rollCall/RollCallDetailScreen';
import RollCallScreen from '../../components/rollCall/RollCallScreen';
import RollCallsScreen from '../../components/rollCall/RollCallsScreen';

export const rollCallScreens = [
  { name: 'RollCall', component: RollCallScreen },
  {
    name: 'RollCalls',
    component: RollCallsScreen,
    menu: {
      section: 'Records',
      title: 'Roll calls',
      hint: 'Past evacuations and drills',
      icon: 'megaphone-outline',
      tone: 'red',
    },
  },
  { name: 'RollCallDetail', component: RollCallDetailScreen },
];
