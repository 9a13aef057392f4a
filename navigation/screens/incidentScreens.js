import EditIncidentScreen from '../../components/incidents/EditIncidentScreen';
import IncidentDetailScreen from '../../components/incidents/IncidentDetailScreen';
import IncidentsScreen from '../../components/incidents/IncidentsScreen';
import NewIncidentScreen from '../../components/incidents/NewIncidentScreen';

export const incidentScreens = [
  {
    name: 'Incidents',
    component: IncidentsScreen,
    menu: {
      section: 'Records',
      title: 'Incidents',
      hint: 'Open and closed, with photos',
      icon: 'warning-outline',
      tone: 'red',
    },
  },
  { name: 'NewIncident', component: NewIncidentScreen },
  { name: 'IncidentDetail', component: IncidentDetailScreen },
  { name: 'EditIncident', component: EditIncidentScreen },
];
