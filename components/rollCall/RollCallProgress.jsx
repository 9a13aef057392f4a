import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { formatSafeCount } from './rollCallLabels';
import { selectLastUpdatedAt } from '../../caching/workingSet';
import { useStores } from '../../contexts/storesContext';
import { useSession } from '../../hooks/useSession';
import { useSiteTime } from '../../hooks/useSiteTime';
import { colors, spacing } from '../../theme';
import AppText from '../common/AppText';

export default function RollCallProgress({ counts }) {
  const { cache } = useStores();
  const { site } = useSession();
  const { formatTimestamp } = useSiteTime();
  const updatedAt = useStore(cache, (state) => selectLastUpdatedAt(state, site.id));

  return (
    <View style={styles.row}>
      <AppText variant="heading" color={colors.primary} aria-live="polite">
        {formatSafeCount(counts)}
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
