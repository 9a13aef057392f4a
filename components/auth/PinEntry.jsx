import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import PinKeypad from './PinKeypad';
import { PIN_LENGTH } from '../../stores/pinStore';
import { colors, radii, spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errors';
import AppText from '../common/AppText';
import Notice from '../common/Notice';

const DIGIT_INDEXES = Array.from({ length: PIN_LENGTH }, (_, index) => index);

/**
 * A masked PIN and its keypad, which fill the remaining height.
 *
 * @param {string} props.prompt
 * @param {(pin: string) => unknown} props.onSubmit Called after the last digit. It may be async, and
 *   an error that it throws is shown.
 * @param {boolean} [props.disabled]
 */
export default function PinEntry({ prompt, onSubmit, disabled = false }) {
  // A ref, because a second press can arrive before the first is rendered.
  const pinRef = useRef('');
  const [digitCount, setDigitCount] = useState(0);
  const [errorMessage, setErrorMessage] = useState(null);
  const isSubmitting = () => pinRef.current.length === PIN_LENGTH;

  function setPin(pin) {
    pinRef.current = pin;
    setDigitCount(pin.length);
  }

  async function submitPin() {
    try {
      await onSubmit(pinRef.current);
      setErrorMessage(null);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
    setPin('');
  }

  function addDigit(digit) {
    if (isSubmitting()) return;
    setPin(pinRef.current + digit);
    if (isSubmitting()) submitPin();
  }

  function deleteDigit() {
    if (!isSubmitting()) setPin(pinRef.current.slice(0, -1));
  }

  return (
    <View style={styles.entry}>
      <View style={styles.status}>
        <AppText variant="secondary" aria-live="polite" numberOfLines={3} style={styles.prompt}>
          {prompt}
        </AppText>
        <View
          accessible
          aria-label={`${digitCount} of ${PIN_LENGTH} digits entered`}
          style={styles.dots}>
          {DIGIT_INDEXES.map((index) => (
            <View key={index} style={[styles.dot, index < digitCount && styles.filledDot]} />
          ))}
        </View>
        {errorMessage && <Notice tone="red" text={errorMessage} />}
      </View>
      <PinKeypad onDigit={addDigit} onDelete={deleteDigit} disabled={disabled} />
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.gutter },
  status: { alignItems: 'center', gap: spacing.gutter, paddingTop: spacing.gutter },
  prompt: { textAlign: 'center' },
  dots: { flexDirection: 'row', gap: spacing.gutter },
  dot: {
    width: 20,
    height: 20,
    borderWidth: 1.5,
    borderColor: colors.muted,
    borderRadius: radii.round,
  },
  filledDot: { borderColor: colors.primary, backgroundColor: colors.primary },
});
