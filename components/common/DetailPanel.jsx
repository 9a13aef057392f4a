import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Panel from './Panel';
import { colors, spacing } from '../../theme';

/** @param {Record<string, ?string>} props.rows Values by label. A row without a value is omitted. */
export default function DetailPanel({ rows }) {
  const entries = Object.entries(rows).filter(([, value]) => value);
  if (entries.length === 0) return null;
  return (
    <Panel>
      {entries.map(([label, value]) => (
        <View key={label} accessible style={styles.row}>
          <AppText color={colors.muted}>{label}</AppText>
          <AppText selectable style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  // A value wraps below its label when the row overflows.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.small,
    rowGap: 2,
    paddingVertical: spacing.gap,
  },
  value: { maxWidth: '100%' },
});
