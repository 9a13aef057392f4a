import { VEHICLE_TYPE_LABELS, VEHICLE_TYPES } from '@gatebook/domain/vehicles';
import { useMemo } from 'react';

import { createParkingRulesQuery } from '../../caching/parkingRuleQueries';
import { useSession } from '../../hooks/useSession';
import { useWorkingSet } from '../../hooks/useWorkingSet';
import { formatAmount, formatMoney } from '../../utils/money';
import { joinParts } from '../../utils/text';
import CreateFooter from '../common/CreateFooter';
import RecordCard from '../common/RecordCard';
import RecordList from '../common/RecordList';
import Screen from '../common/Screen';
import FeeCollectionSetting from '../feeCollections/FeeCollectionSetting';

function describeRule({ graceMinutes, dailyCapMinor, currency }) {
  const cap =
    dailyCapMinor === null ? 'no daily cap' : `daily cap ${formatAmount(dailyCapMinor, currency)}`;
  return joinParts(`${graceMinutes} min grace`, cap);
}

export default function ParkingRulesScreen({ navigation }) {
  const { site } = useSession();
  const result = useWorkingSet(useMemo(() => createParkingRulesQuery(site), [site]));
  const unusedVehicleType = VEHICLE_TYPES.find((type) =>
    result.items.every((rule) => rule.vehicleType !== type)
  );

  return (
    <Screen title="Parking rules">
      <RecordList
        result={result}
        header={<FeeCollectionSetting />}
        emptyState={{ title: 'Parking is free', hint: 'Add a rule to charge for a vehicle type.' }}
        renderRecord={(rule) => (
          <RecordCard
            title={VEHICLE_TYPE_LABELS[rule.vehicleType]}
            subtitle={describeRule(rule)}
            figure={formatMoney(rule.ratePerHourMinor, rule.currency)}
            figureCaption="per hour"
            onPress={() => navigation.navigate('ParkingRule', { rule })}
          />
        )}
      />
      {unusedVehicleType && (
        <CreateFooter
          label="New parking rule"
          onPress={() =>
            navigation.navigate('ParkingRule', {
              rule: { vehicleType: unusedVehicleType, currency: result.items[0]?.currency },
            })
          }
        />
      )}
    </Screen>
  );
}
