import { compactPlate, normalizePlate } from '@gatebook/domain/vehicles';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import FormTextField from './FormTextField';
import { CODE_INPUT } from './inputPresets';
import { spacing } from '../../theme';

/**
 * A FormTextField that shows the result of `compactPlate`, which the form's schema must apply too:
 * the submit button does not blur the input.
 *
 * @param {string} props.name
 */
export default function FormPlateField({ name, ...fieldProps }) {
  const plate = useWatch({ name });
  const compactedPlate = compactPlate(plate);
  const isCompacted = normalizePlate(compactedPlate) !== normalizePlate(plate);

  return (
    <View>
      <FormTextField
        name={name}
        label="Plate"
        valueOnBlur={isCompacted ? compactedPlate : undefined}
        {...CODE_INPUT}
        {...fieldProps}
      />
      {isCompacted && (
        <AppText variant="caption" aria-live="polite" style={styles.hint}>
          {`Will be saved as ${compactedPlate}`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { paddingTop: spacing.tiny, paddingHorizontal: spacing.gutter },
});
