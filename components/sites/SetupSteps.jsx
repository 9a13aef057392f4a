import { useNavigation } from '@react-navigation/native';

import { useSession } from '../../hooks/useSession';
import { colors, tones } from '../../theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Panel from '../common/Panel';
import PanelRow from '../common/PanelRow';

const STEPS = [
  { name: 'site', title: 'Create a site', hint: 'Its name and timezone', screen: 'Sites' },
  {
    name: 'zone',
    title: 'Set the site zone',
    hint: 'Where staff can clock in',
    screen: 'Geofence',
  },
  { name: 'staff', title: 'Add staff', hint: 'Guards and supervisors', screen: 'Staff' },
  {
    name: 'emergencyNumbers',
    title: 'Add emergency numbers',
    hint: 'Who guards call for help',
    screen: 'EmergencyNumbers',
  },
  {
    name: 'routes',
    title: 'Add a patrol route',
    hint: 'If guards patrol here',
    screen: 'PatrolRoutes',
  },
  {
    name: 'parking',
    title: 'Add parking rules',
    hint: 'If visitors pay to park',
    screen: 'ParkingRules',
  },
];

/**
 * The steps that set up a site. Without a site, each of them opens the site form.
 *
 * @param {Record<string, boolean>} [props.isDoneByStep]
 */
export default function SetupSteps({ isDoneByStep = {} }) {
  const navigation = useNavigation();
  const { site } = useSession();

  function renderStep({ name, title, hint, screen }) {
    const isDone = isDoneByStep[name];
    return (
      <PanelRow
        key={name}
        label={isDone ? `${title}, done` : title}
        leading={
          <Icon
            name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
            color={isDone ? tones.green.foreground : colors.muted}
          />
        }
        trailing={<Icon name="chevron-forward" size={20} color={colors.muted} />}
        onPress={() => navigation.navigate(site ? screen : 'SiteForm')}>
        <AppText variant="title" color={isDone ? colors.muted : colors.text}>
          {title}
        </AppText>
        {!isDone && <AppText variant="secondary">{hint}</AppText>}
      </PanelRow>
    );
  }

  return <Panel>{STEPS.map(renderStep)}</Panel>;
}
