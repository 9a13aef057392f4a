import { StyleSheet, View } from 'react-native';

import {
  describeParkingFee,
  FEES_NOT_LOADED_MESSAGE,
  findParkingRule,
  formatDifferingQuote,
  useParkingRules,
} from './parkingFee';
import { useNow } from '../../hooks/useSiteTime';
import { useIsSiteLoaded } from '../../hooks/useWorkingSet';
import { colors } from '../../theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Notice from '../common/Notice';

export default function ParkingFeeCard({ visit }) {
  const now = useNow();
  const rule = findParkingRule(useParkingRules(), visit);
  const isSiteLoaded = useIsSiteLoaded();
  const isFeeFinal = visit.checkOutAt && !visit.isPending;
  if (!rule && !isSiteLoaded && !isFeeFinal) return <Notice text={FEES_NOT_LOADED_MESSAGE} />;

  const { amount, breakdown } = describeParkingFee(visit, rule, visit.checkOutAt ?? now);
  const quotedAmount = formatDifferingQuote(visit);

  return (
    <>
      <Card accessible style={styles.card}>
        <View style={styles.text}>
          <AppText variant="title">{visit.checkOutAt ? 'Parking fee' : 'Parking so far'}</AppText>
          <AppText variant="secondary">{breakdown}</AppText>
        </View>
        <AppText variant="figure" color={colors.primary}>
          {amount}
        </AppText>
      </Card>
      {quotedAmount && (
        <Notice icon="pricetag-outline" text={`Shown at the gate: ${quotedAmount}`} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  text: { flexGrow: 1, flexBasis: 120 },
});
