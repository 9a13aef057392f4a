import { useIsOnline } from '../../hooks/useIsOnline';
import { useSession } from '../../hooks/useSession';
import Notice from '../common/Notice';
import Screen from '../common/Screen';
import SectionedMenu from '../common/SectionedMenu';
import Toolbar from '../common/Toolbar';

const SECTIONS = [
  {
    title: 'Administration',
    role: 'admin',
    entries: [
      {
        screen: 'Staff',
        title: 'Staff',
        hint: 'Accounts and roles',
        icon: 'id-card-outline',
        tone: 'violet',
      },
      {
        screen: 'Sites',
        title: 'Sites',
        hint: 'Names and timezones',
        icon: 'business-outline',
        tone: 'indigo',
      },
      {
        screen: 'Retention',
        title: 'Retention',
        hint: 'When this site erases old details',
        icon: 'hourglass-outline',
        tone: 'amber',
      },
      {
        screen: 'EraseName',
        title: 'Erase a name',
        hint: 'From incidents, notes and other texts',
        icon: 'backspace-outline',
        tone: 'red',
      },
      {
        screen: 'Organisation',
        title: 'Organisation',
        hint: 'Name and logo on reports',
        icon: 'ribbon-outline',
        tone: 'amber',
      },
      {
        screen: 'ManageVideos',
        title: 'Help videos',
        hint: 'Add, edit and reorder',
        icon: 'play-circle-outline',
        tone: 'grey',
      },
    ],
  },
  {
    title: 'Visitor desk',
    entries: [
      {
        screen: 'Hosts',
        title: 'Hosts',
        hint: 'Who visitors come to see',
        icon: 'people-outline',
        tone: 'violet',
      },
      {
        screen: 'ParkingRules',
        title: 'Parking rules',
        hint: 'Fees by vehicle type',
        icon: 'car-outline',
        tone: 'indigo',
      },
      {
        screen: 'AccessControl',
        title: 'Access control',
        hint: 'Link your access system',
        icon: 'key-outline',
        tone: 'grey',
      },
    ],
  },
  {
    title: 'Patrols',
    entries: [
      {
        screen: 'Checkpoints',
        title: 'Checkpoints',
        hint: 'QR labels to print',
        icon: 'qr-code-outline',
        tone: 'violet',
      },
      {
        screen: 'PatrolRoutes',
        title: 'Patrol routes',
        hint: 'Order and time allowed',
        icon: 'footsteps-outline',
        tone: 'green',
      },
      {
        screen: 'PatrolSchedules',
        title: 'Patrol schedules',
        hint: 'When rounds are due',
        icon: 'alarm-outline',
        tone: 'indigo',
      },
    ],
  },
  {
    title: 'Shifts and safety',
    entries: [
      {
        screen: 'Staffing',
        title: 'Staffing',
        hint: 'Guards needed, longest shift',
        icon: 'people-outline',
        tone: 'indigo',
      },
      {
        screen: 'Geofence',
        title: 'Geofence',
        hint: 'Where staff can clock in',
        icon: 'location-outline',
        tone: 'amber',
      },
      {
        screen: 'EmergencySettings',
        title: 'Emergencies',
        hint: 'Numbers, and who alerts reach',
        icon: 'call-outline',
        tone: 'red',
      },
    ],
  },
];

export default function SettingsScreen() {
  const isOnline = useIsOnline();
  const { user } = useSession();
  const hiddenScreens = user.isOrganisationAdmin ? [] : ['Organisation'];

  return (
    <Screen title="Settings">
      {!isOnline && (
        <Toolbar>
          <Notice tone="grey" text="Changing settings needs a connection" />
        </Toolbar>
      )}
      <SectionedMenu sections={SECTIONS} hiddenScreens={hiddenScreens} />
    </Screen>
  );
}
