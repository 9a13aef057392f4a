import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import ActionButton from '../../components/common/ActionButton';
import FieldFrame from '../../components/common/FieldFrame';
import { spacing, typography } from '../../theme';

const LABEL = 'Simulated QR code';

/** Replaces the camera in the preview: the text that is entered is reported as a detected code. */
export default function QrValueInput({ onDetect, style }) {
  const [value, setValue] = useState('');

  function submitValue() {
    onDetect(value);
    setValue('');
  }

  return (
    <View style={[style, styles.container]}>
      <View style={styles.form}>
        <FieldFrame label={LABEL}>
          <TextInput
            aria-label={LABEL}
            value={value}
            onChangeText={setValue}
            onSubmitEditing={submitValue}
            style={typography.body}
          />
        </FieldFrame>
        <ActionButton label="Simulate scan" variant="secondary" isCompact onPress={submitValue} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  form: { width: 170, gap: spacing.small },
});
