import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import TouchTarget from './TouchTarget';
import { colors, spacing } from '../../theme';

/**
 * @param {string} props.title
 * @param {{label: string, onPress: () => void}} [props.action] A link on the right.
 */
export default function SectionTitle({ title, action }) {
  return (
    <View style={[styles.row, action ? styles.withAction : styles.titleOnly]}>
      <AppText variant="section" role="heading">
        {title}
      </AppText>
      {action && (
        <TouchTarget label={action.label} onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="label" color={colors.primary}>
            {action.label}
          </AppText>
        </TouchTarget>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.gap,
  },
  titleOnly: { marginTop: spacing.small },
  // Negative margins offset the touch target of `action`, so the spacing is the same without it.
  withAction: { marginTop: -spacing.tiny, marginBottom: -spacing.gap },
  action: { alignItems: 'flex-end' },
});
