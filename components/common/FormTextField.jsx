import { useImperativeHandle, useRef, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { Pressable, StyleSheet, TextInput, View } from 'react-native';

import FieldError from './FieldError';
import FieldFrame from './FieldFrame';
import { useStores } from '../../contexts/storesContext';
import { colors, typography } from '../../theme';

/**
 * A text input of the enclosing form. Other props are passed to the TextInput.
 *
 * @param {string} props.name The field's path, as in the API's `field`.
 * @param {string} props.label
 * @param {boolean} [props.isRequired]
 * @param {boolean} [props.isInvalid] Applies the error style, for an error that is rendered
 *   elsewhere.
 * @param {string} [props.nextField] The field that the return key focuses.
 * @param {string} [props.valueOnBlur] Replaces the value when the input loses the focus.
 * @param {React.ReactNode} [props.trailing]
 * @param {boolean} [props.multiline]
 */
export default function FormTextField({
  name,
  label,
  isRequired,
  isInvalid,
  nextField,
  valueOnBlur,
  trailing,
  multiline,
  ...inputProps
}) {
  const { idleLock } = useStores();
  const { setFocus } = useFormContext();
  const { field, fieldState } = useController({ name });
  const { ref: fieldRef, value, onChange, onBlur } = field;
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle(fieldRef, () => inputRef.current, []);

  /** The app receives no touch event from the system's keyboard. */
  function handleChangeText(text) {
    idleLock.recordActivity();
    onChange(text);
  }

  function handleBlur() {
    setIsFocused(false);
    if (valueOnBlur) onChange(valueOnBlur);
    onBlur();
  }

  const returnKeyProps = nextField
    ? { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => setFocus(nextField) }
    : { enterKeyHint: multiline ? 'enter' : 'done' };

  return (
    <View>
      <Pressable accessible={false} tabIndex={-1} onPress={() => inputRef.current.focus()}>
        <FieldFrame
          label={label}
          isRequired={isRequired}
          isFocused={isFocused}
          isInvalid={isInvalid || fieldState.invalid}
          trailing={trailing}>
          <TextInput
            ref={inputRef}
            aria-label={label}
            accessibilityHint={fieldState.error?.message ?? (isRequired ? 'Required' : undefined)}
            value={value}
            onChangeText={handleChangeText}
            onFocus={() => setIsFocused(true)}
            onBlur={handleBlur}
            multiline={multiline}
            placeholderTextColor={colors.muted}
            style={[styles.input, multiline && styles.multiline]}
            {...returnKeyProps}
            {...inputProps}
          />
        </FieldFrame>
      </Pressable>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  // FieldFrame renders the focus state, so the input has no outline.
  input: {
    ...typography.body,
    minHeight: 22,
    padding: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 110, textAlignVertical: 'top' },
});
