import { StyleSheet, View } from 'react-native';

import ActionButton from './ActionButton';
import AppText from './AppText';
import { colors, radii, spacing } from '../../theme';

/**
 * @param {string} props.title
 * @param {string} props.hint
 * @param {{label: string, onPress: () => void}} [props.action] The props of a button.
 */
export default function EmptyState({ title, hint, action }) {
  return (
    <View style={styles.card}>
      <AppText variant="title" style={styles.text}>
        {title}
      </AppText>
      <AppText variant="secondary" style={styles.text}>
        {hint}
      </AppText>
      {action && <ActionButton {...action} variant="secondary" isCompact style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.tiny,
    padding: spacing.section,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  text: { textAlign: 'center' },
  action: { alignSelf: 'center', marginTop: spacing.gap },
});
