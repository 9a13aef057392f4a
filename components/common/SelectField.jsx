import { Keyboard, View } from 'react-native';

import AppText from './AppText';
import FieldError from './FieldError';
import FieldFrame from './FieldFrame';
import Icon from './Icon';
import TouchTarget from './TouchTarget';
import { colors } from '../../theme';

/**
 * A read-only field that displays `value`. `onPress` opens the sheet or screen that selects it.
 *
 * @param {string} props.label
 * @param {string} props.value The text to show.
 * @param {string} [props.icon] An Ionicons name.
 * @param {boolean} [props.isRequired]
 * @param {string} [props.errorMessage]
 * @param {() => void} props.onPress
 */
export default function SelectField({
  label,
  value,
  icon = 'chevron-down',
  isRequired,
  errorMessage,
  onPress,
}) {
  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View>
      <TouchTarget label={`${label}: ${value}`} onPress={openPicker}>
        <FieldFrame
          label={label}
          isRequired={isRequired}
          isInvalid={Boolean(errorMessage)}
          trailing={<Icon name={icon} size={20} color={colors.muted} />}>
          <AppText numberOfLines={2}>{value}</AppText>
        </FieldFrame>
      </TouchTarget>
      <FieldError message={errorMessage} />
    </View>
  );
}
