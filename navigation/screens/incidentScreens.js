import EditIncidentScreen from '../../components/incidents/EditIncidentScreen';
import IncidentDetailScreen from '../../components/incidents/IncidentDetailScreen';
import IncidentsScreen from '../../components/incidents/IncidentsScreen';
import NewIncidentScreen from '../../components/incidents/NewIncidentScreen';

export const incidentScreens = [
  { name: 'Incidents', component: IncidentsScreen },
  { name: 'NewIncident', component: NewIncidentScreen },
  { name: 'IncidentDetail', component: IncidentDetailScreen },
  { name: 'EditIncident', component: EditIncidentScreen },
];
