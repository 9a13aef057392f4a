import { StyleSheet, View } from 'react-native';

import AppText from '../components/common/AppText';
import Icon from '../components/common/Icon';
import { colors, spacing } from '../theme';

/** The props are the `emptyState` of an entry of LIST_DEFINITIONS. */
export default function EmptyPane({ icon, hint }) {
  return (
    <View style={styles.pane}>
      <Icon name={icon} size={48} color={colors.muted} />
      <AppText color={colors.muted} style={styles.hint}>
        {hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
    padding: spacing.section,
    backgroundColor: colors.page,
  },
  hint: { textAlign: 'center' },
});
