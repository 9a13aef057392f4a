import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';

import ActionButton from './ActionButton';
import BottomSheet from './BottomSheet';
import SelectField from './SelectField';
import { colors, fonts, sizes } from '../../theme';

/**
 * A form field that uses the native Picker. `defaultValues` must include `name`.
 *
 * @param {string} props.name
 * @param {string} props.label
 * @param {Record<string, string>} props.options Labels by value.
 * @param {boolean} [props.isRequired]
 */
export default function FormPickerField({ name, label, options, isRequired }) {
  const { field, fieldState } = useController({ name });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  // On iOS, Picker is an inline wheel, so it renders in a BottomSheet. On other platforms it opens
  // its own menu, and is a transparent overlay that receives the field's presses.
  const isWheel = Platform.OS === 'ios';

  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={field.value}
      onValueChange={(value) => field.onChange(value)}
      itemStyle={styles.wheelItem}
      style={isWheel ? undefined : styles.overlay}>
      {Object.entries(options).map(([value, optionLabel]) => (
        <Picker.Item key={value} value={value} label={optionLabel} />
      ))}
    </Picker>
  );

  return (
    <View>
      <View aria-hidden={!isWheel}>
        <SelectField
          label={label}
          value={options[field.value]}
          isRequired={isRequired}
          errorMessage={fieldState.error?.message}
          onPress={() => setIsSheetOpen(isWheel)}
        />
      </View>
      {!isWheel && picker}
      {isSheetOpen && (
        <BottomSheet
          title={label}
          onClose={closeSheet}
          footer={<ActionButton label="Done" onPress={closeSheet} />}>
          {picker}
        </BottomSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', width: '100%', height: sizes.field, opacity: 0 },
  wheelItem: { fontFamily: fonts.regular, color: colors.text },
});
