import { StyleSheet, View } from 'react-native';

import { formatSafeCount } from './rollCallLabels';
import { useSiteTime } from '../../hooks/useSiteTime';
import { useLastUpdatedAt } from '../../hooks/useWorkingSet';
import { colors, spacing } from '../../theme';
import AppText from '../common/AppText';

export default function RollCallProgress({ counts }) {
  const { formatTimestamp } = useSiteTime();
  const updatedAt = useLastUpdatedAt();

  return (
    <View style={styles.row}>
      <AppText variant="heading" color={colors.primary} aria-live="polite">
        {updatedAt ? formatSafeCount(counts) : `${counts.safeCount} safe`}
      </AppText>
      {updatedAt ? (
        <AppText variant="secondary">{`List updated ${formatTimestamp(updatedAt)}`}</AppText>
      ) : (
        <AppText variant="label" color={colors.error}>
          The list has not loaded, so it may be incomplete
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.gap,
  },
});
