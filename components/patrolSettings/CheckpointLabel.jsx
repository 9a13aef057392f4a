import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { useSession } from '../../hooks/useSession';
import { spacing } from '../../theme';
import AppText from '../common/AppText';
import Card from '../common/Card';

export default function CheckpointLabel({ checkpoint }) {
  const { site } = useSession();
  return (
    <Card style={styles.card}>
      <AppText variant="secondary" style={styles.text}>
        {site.name}
      </AppText>
      <View accessible role="img" aria-label={`QR code of ${checkpoint.name}`}>
        <QRCode value={checkpoint.qrValue} size={220} quietZone={28} />
      </View>
      <AppText variant="section" role="heading" style={styles.text}>
        {checkpoint.name}
      </AppText>
      <AppText variant="caption" selectable style={styles.text}>
        {checkpoint.qrValue}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.tiny, paddingVertical: 20 },
  text: { alignSelf: 'stretch', textAlign: 'center' },
});
