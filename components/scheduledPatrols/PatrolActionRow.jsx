import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import AppText from '../common/AppText';
import TouchTarget from '../common/TouchTarget';

/** A row of a Panel: pressable text beside `children`, which is a compact button. */
export default function PatrolActionRow({ title, details, isWarning, onPress, children }) {
  return (
    <View style={styles.row}>
      <TouchTarget label={`${title}, ${details}`} onPress={onPress} style={styles.text}>
        <AppText variant="title" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="secondary" color={isWarning ? colors.error : colors.muted}>
          {details}
        </AppText>
      </TouchTarget>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, paddingVertical: 10 },
  text: { flex: 1 },
});
