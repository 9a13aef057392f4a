import { useNavigation } from '@react-navigation/native';

import { colors } from '../../theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import PanelRow from '../common/PanelRow';

const LABEL = 'Colleague clocking in or out';

export default function ColleagueClockRow() {
  const navigation = useNavigation();
  return (
    <PanelRow
      label={LABEL}
      leading={<Icon name="people-outline" color={colors.primary} />}
      trailing={<Icon name="chevron-forward" size={20} color={colors.muted} />}
      onPress={() => navigation.navigate('ColleagueClock')}>
      <AppText>{LABEL}</AppText>
    </PanelRow>
  );
}
