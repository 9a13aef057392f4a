import { StyleSheet, View } from 'react-native';

import { useTextComposer } from './useTextComposer';
import { useDialer } from '../../hooks/useDialer';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconCircle from '../common/IconCircle';
import TouchTarget from '../common/TouchTarget';

export default function EmergencyNumberCard({ number, messageText }) {
  const { name, phone, acceptsTextMessages } = number;
  const callNumber = useDialer();
  const composeText = useTextComposer();

  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <AppText variant="title" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="secondary" selectable>
          {phone}
        </AppText>
      </View>
      {acceptsTextMessages && (
        <TouchTarget label={`Text ${name}`} onPress={() => composeText([phone], messageText)}>
          <IconCircle icon="chatbubble-outline" />
        </TouchTarget>
      )}
      <TouchTarget label={`Call ${name}`} onPress={() => callNumber(phone)}>
        <IconCircle icon="call-outline" />
      </TouchTarget>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
