import { calculateParkingFee } from '@gatebook/domain/parking';
import { useWatch } from 'react-hook-form';

import { parkingRuleFormSchema } from './parkingRuleForm';
import { formatMoney } from '../../utils/money';
import AppText from '../common/AppText';
import DetailPanel from '../common/DetailPanel';

export default function FeePreview() {
  const { data: rule } = parkingRuleFormSchema.safeParse(useWatch());
  if (!rule) return <AppText variant="secondary">Complete the rule to see example fees.</AppText>;

  const formatFee = (hourCount) =>
    formatMoney(calculateParkingFee(rule, hourCount * 60).feeMinor, rule.currency);
  return (
    <DetailPanel
      rows={{ '1 hour': formatFee(1), '3 hours': formatFee(3), '25 hours': formatFee(25) }}
    />
  );
}
