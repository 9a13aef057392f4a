import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import TouchTarget from '../common/TouchTarget';

const DIGIT_ROWS = ['123', '456', '789'];

/**
 * @param {(digit: string) => void} props.onDigit
 * @param {() => void} props.onDelete
 */
export default function PinKeypad({ onDigit, onDelete, disabled }) {
  function renderDigitKey(digit) {
    return (
      <TouchTarget
        key={digit}
        label={digit}
        disabled={disabled}
        onPress={() => onDigit(digit)}
        style={[styles.key, styles.digitKey]}>
        <AppText variant="greeting" allowFontScaling={false}>
          {digit}
        </AppText>
      </TouchTarget>
    );
  }

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <View style={styles.key} />
        {renderDigitKey('0')}
        <TouchTarget label="Delete digit" disabled={disabled} onPress={onDelete} style={styles.key}>
          <Icon name="backspace-outline" size={26} />
        </TouchTarget>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { alignSelf: 'center', width: '100%', maxWidth: sizes.maxKeypadWidth, gap: spacing.gap },
  row: { flexDirection: 'row', gap: spacing.gap },
  key: { flex: 1, alignItems: 'center', minHeight: 60, borderWidth: 1, borderColor: 'transparent' },
  digitKey: { borderColor: colors.border, borderRadius: radii.panel, backgroundColor: colors.card },
});
