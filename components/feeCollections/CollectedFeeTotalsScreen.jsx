import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import FeeTotalsPanel from './FeeTotalsPanel';
import {
  createFeeCollectionListQuery,
  createGuardTotalsQuery,
} from '../../caching/feeCollectionQueries';
import { useCachedRecords } from '../../hooks/useCachedRecords';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';
import { spacing } from '../../theme';
import DateRangeField from '../common/DateRangeField';
import RecordList from '../common/RecordList';
import Screen from '../common/Screen';
import SectionTitle from '../common/SectionTitle';
import { useDateRange } from '../common/useDateRange';

function renderSection(title, amounts, action) {
  if (amounts.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionTitle title={title} action={action} />
      <FeeTotalsPanel amounts={amounts} />
    </View>
  );
}

export default function CollectedFeeTotalsScreen({ navigation }) {
  const { site } = useSession();
  const [range, setRange] = useDateRange('today');
  const totalsQuery = useMemo(() => createGuardTotalsQuery(site, range), [site, range]);
  const result = useQuery(totalsQuery, { isPolled: true });
  const listQuery = useMemo(() => createFeeCollectionListQuery(site, range), [site, range]);
  const unsentCollections = useCachedRecords(listQuery).filter(({ isPending }) => isPending);
  const allTotals = result.items.flatMap(({ totals }) => totals);

  return (
    <Screen title="Takings">
      <RecordList
        result={result}
        header={
          <>
            <DateRangeField range={range} onChange={setRange} />
            {renderSection('Not yet sent from this device', unsentCollections)}
            {result.items.length > 1 && renderSection('All guards', allTotals)}
          </>
        }
        renderRecord={({ guardId, guardName, totals }) =>
          renderSection(guardName, totals, {
            label: 'Payments',
            onPress: () => navigation.navigate('FeeCollections', { guardId, guardName, range }),
          })
        }
        emptyState={{ title: 'No takings', hint: 'Choose other dates to see earlier payments.' }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.gap },
});
