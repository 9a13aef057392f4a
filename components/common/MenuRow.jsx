import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import IconCircle from './IconCircle';
import TouchTarget from './TouchTarget';
import { colors, spacing } from '../../theme';

/**
 * A row of a Panel that opens another screen.
 *
 * @param {string} props.title
 * @param {string} [props.hint]
 * @param {string} props.icon An Ionicons name.
 * @param {string} [props.tone]
 * @param {() => void} props.onPress
 */
export default function MenuRow({ title, hint, icon, tone, onPress }) {
  return (
    <TouchTarget
      label={title}
      accessibilityHint={hint}
      onPress={() => onPress()}
      style={styles.row}>
      <IconCircle icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant="title">{title}</AppText>
        {Boolean(hint) && <AppText variant="secondary">{hint}</AppText>}
      </View>
      <Icon name="chevron-forward" size={20} color={colors.muted} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, paddingVertical: 10 },
  text: { flex: 1 },
});
