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
          <AppText color={colors.muted} style={styles.label}>
            {label}
          </AppText>
          <AppText selectable style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.gutter, paddingVertical: spacing.gap },
  label: { maxWidth: '50%' },
  value: { flex: 1, minWidth: 0, textAlign: 'right' },
});
