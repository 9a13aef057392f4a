import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import AppText from '../common/AppText';

/** @param {boolean} props.isEdit True when the entry has both `oldValues` and `newValues`. */
export default function FieldChange({ label, oldText, newText, isEdit }) {
  return (
    <View accessible style={styles.change}>
      <AppText variant="caption">{label}</AppText>
      <AppText selectable>{isEdit ? (newText ?? 'None') : (newText ?? oldText)}</AppText>
      {isEdit && (
        <AppText selectable variant="secondary">
          Before: {oldText ?? 'none'}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  change: { gap: 2, paddingVertical: spacing.gap },
});
