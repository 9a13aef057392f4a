import { StyleSheet, View } from 'react-native';

import { describeParkingFee, findParkingRule, useParkingRules } from './parkingFee';
import { useNow } from '../../hooks/useSiteTime';
import { colors } from '../../theme';
import AppText from '../common/AppText';
import Card from '../common/Card';

export default function ParkingFeeCard({ visit }) {
  const now = useNow();
  const rule = findParkingRule(useParkingRules(), visit);
  const { amount, breakdown } = describeParkingFee(visit, rule, visit.checkOutAt ?? now);

  return (
    <Card accessible style={styles.card}>
      <View style={styles.text}>
        <AppText variant="title">{visit.checkOutAt ? 'Parking fee' : 'Parking so far'}</AppText>
        <AppText variant="secondary">{breakdown}</AppText>
      </View>
      <AppText variant="figure" color={colors.primary}>
        {amount}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  text: { flexGrow: 1, flexBasis: 120 },
});
