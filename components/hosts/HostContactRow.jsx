import { StyleSheet, View } from 'react-native';

import { useHostMessage } from './useHostMessage';
import { useDialer } from '../../hooks/useDialer';
import { spacing } from '../../theme';
import { joinParts } from '../../utils/text';
import AppText from '../common/AppText';
import IconCircle from '../common/IconCircle';
import TouchTarget from '../common/TouchTarget';

export default function HostContactRow({ host, visitor }) {
  const { fullName, destination, phone, email } = host;
  const callNumber = useDialer();
  const { composeMessage, composeMail } = useHostMessage(host, visitor);

  function renderButton(title, icon, onPress) {
    return (
      <TouchTarget label={`${title} ${fullName}`} onPress={onPress} style={styles.button}>
        <IconCircle icon={icon} />
        <AppText variant="caption">{title}</AppText>
      </TouchTarget>
    );
  }

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="title" numberOfLines={2}>
          {fullName}
        </AppText>
        <AppText variant="secondary" numberOfLines={2}>
          {joinParts('Host', destination)}
        </AppText>
        <AppText variant="secondary" selectable>
          {phone ?? email ?? 'No phone or email'}
        </AppText>
      </View>
      <View style={styles.row}>
        {phone && renderButton('Call', 'call-outline', () => callNumber(phone))}
        {(phone || email) && renderButton('Message', 'chatbubble-outline', composeMessage)}
        {phone && email && renderButton('Email', 'mail-outline', composeMail)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.small,
    maxWidth: '100%',
  },
  text: { flexGrow: 1, flexBasis: 130 },
  button: { alignItems: 'center', gap: 2 },
});
