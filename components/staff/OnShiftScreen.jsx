import { isShiftOverMaximum } from '@gatebook/domain/timeEntries';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStaffOnShiftQuery } from '../../caching/rollCallQueries';
import { useSession } from '../../hooks/useSession';
import { useNow, useSiteTime } from '../../hooks/useSiteTime';
import { useWorkingSet } from '../../hooks/useWorkingSet';
import { spacing } from '../../theme';
import RecordCard from '../common/RecordCard';
import RecordList from '../common/RecordList';
import Screen from '../common/Screen';
import CallButton from '../rollCall/CallButton';
import { OVER_MAXIMUM_BADGE } from '../timeClock/timeClockText';

export default function OnShiftScreen({ navigation }) {
  const { site } = useSession();
  const { formatTimestamp } = useSiteTime();
  const now = useNow();
  const result = useWorkingSet(useMemo(() => createStaffOnShiftQuery(site), [site]));

  function renderStaffMember({ id, displayName, phone, shiftStartedAt, maxShiftMinutes }) {
    const shift = { startedAt: shiftStartedAt, isOpen: true, maxMinutes: maxShiftMinutes };
    return (
      <View style={styles.row}>
        <View style={styles.card}>
          <RecordCard
            title={displayName}
            subtitle={`Since ${formatTimestamp(shiftStartedAt)}`}
            badges={isShiftOverMaximum(shift, now) ? [OVER_MAXIMUM_BADGE] : []}
            onPress={() => navigation.navigate('Shifts', { userId: id, userName: displayName })}
          />
        </View>
        {Boolean(phone) && <CallButton fullName={displayName} phone={phone} />}
      </View>
    );
  }

  return (
    <Screen title="On shift now">
      <RecordList
        result={result}
        emptyState={{
          title: 'Nobody is on shift',
          hint: 'Staff appear here once their clock-in reaches the server.',
          action: { label: 'Call a colleague', onPress: () => navigation.navigate('Colleagues') },
        }}
        renderRecord={renderStaffMember}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  card: { flex: 1 },
});
