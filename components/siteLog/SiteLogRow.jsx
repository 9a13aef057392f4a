import { useNavigation } from '@react-navigation/native';

import { colors } from '../../theme';
import { formatCount } from '../../utils/text';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import PanelRow from '../common/PanelRow';

/** @param {object} props.counts The result of useSiteLogCounts. */
export default function SiteLogRow({ counts: { noteCount, orderCount } }) {
  const navigation = useNavigation();
  const lines = [
    noteCount > 0 && `${formatCount(noteCount, 'new note')} in the site log`,
    orderCount > 0 && `${formatCount(orderCount, 'standing order')} to acknowledge`,
  ].filter(Boolean);
  const [title, hint] = lines;

  return (
    <PanelRow
      label={lines.join(', ')}
      leading={<Icon name="reader-outline" color={colors.primary} />}
      trailing={<Icon name="chevron-forward" size={20} color={colors.muted} />}
      onPress={() => navigation.navigate('SiteLog')}>
      <AppText>{title}</AppText>
      {hint && <AppText variant="secondary">{hint}</AppText>}
    </PanelRow>
  );
}
