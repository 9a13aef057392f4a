import { needsAcknowledgement } from '@gatebook/domain/siteLog';
import { useNavigation } from '@react-navigation/native';

import { useOrderRecipients } from './useSiteLog';
import { colors } from '../../theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import PanelRow from '../common/PanelRow';

export default function AcknowledgementCountRow({ order }) {
  const navigation = useNavigation();
  const { items: recipients } = useOrderRecipients(order);
  const acknowledgedCount = recipients.filter(({ id }) => !needsAcknowledgement(order, id)).length;
  const label = `${acknowledgedCount} of ${recipients.length} acknowledged`;

  return (
    <PanelRow
      label={label}
      trailing={<Icon name="chevron-forward" size={20} color={colors.muted} />}
      onPress={() => navigation.navigate('OrderAcknowledgements', { order })}>
      <AppText variant="label" color={colors.primary}>
        {label}
      </AppText>
    </PanelRow>
  );
}
