import { isShiftOverMaximum, summarizeShifts } from '@gatebook/domain/timeEntries';
import { StyleSheet } from 'react-native';

import { colors } from '../../theme';
import { formatDuration } from '../../utils/dates';
import { formatCount, joinParts } from '../../utils/text';
import AppText from '../common/AppText';
import Card from '../common/Card';

/**
 * @param {boolean} props.isIncomplete True when the request failed and `shifts` come from the
 *   cache.
 */
export default function HoursSummary({ shifts, now, isIncomplete }) {
  const { workedMinutes, shiftCount, overMaximumCount } = summarizeShifts(shifts, now);
  const uncountedShiftCount = shifts.filter(
    (shift) => !shift.endedAt && !isShiftOverMaximum(shift, now)
  ).length;
  return (
    <Card accessible style={styles.card}>
      <AppText variant="heading" color={colors.primary}>
        {`${formatDuration(workedMinutes)} worked`}
      </AppText>
      <AppText variant="secondary">
        {joinParts(
          formatCount(shiftCount, 'shift'),
          uncountedShiftCount > 0 && `${uncountedShiftCount} not counted until clocked out`,
          overMaximumCount > 0 && `${overMaximumCount} not counted until confirmed`,
          isIncomplete && 'only those saved on this device'
        )}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
});
