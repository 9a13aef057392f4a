import { VEHICLE_TYPE_LABELS } from '@gatebook/domain/vehicles';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { getVehicleFormValues } from './visitFormValues';
import { colors, radii, sizes, spacing } from '../../theme';
import AppText from '../common/AppText';
import FieldRow from '../common/FieldRow';
import FormPickerField from '../common/FormPickerField';
import FormPlateField from '../common/FormPlateField';
import FormTextField from '../common/FormTextField';
import Icon from '../common/Icon';
import SectionTitle from '../common/SectionTitle';
import TouchTarget from '../common/TouchTarget';

/** @param {React.ReactNode} [props.belowPlate] */
export default function VehicleFields({ belowPlate }) {
  const { setValue, clearErrors } = useFormContext();
  const plate = useWatch({ name: 'vehicle.plate' });
  const [isEditing, setIsEditing] = useState(false);

  function removeVehicle() {
    setValue('vehicle', getVehicleFormValues(null), { shouldDirty: true });
    clearErrors('vehicle');
    setIsEditing(false);
  }

  if (!isEditing && !plate) {
    return (
      <TouchTarget
        label="Add a vehicle"
        aria-expanded={false}
        onPress={() => setIsEditing(true)}
        style={styles.toggle}>
        <Icon name="car-outline" color={colors.primary} />
        <AppText variant="title" style={styles.toggleLabel}>
          Add a vehicle
        </AppText>
        <Icon name="chevron-down" size={20} color={colors.muted} />
      </TouchTarget>
    );
  }

  return (
    <>
      <SectionTitle title="Vehicle" action={{ label: 'Remove vehicle', onPress: removeVehicle }} />
      <FormPlateField
        name="vehicle.plate"
        isRequired
        autoFocus={!plate}
        nextField="vehicle.colour"
        onChange={() => setIsEditing(true)}
      />
      {belowPlate}
      <FieldRow>
        <FormPickerField name="vehicle.type" label="Type" options={VEHICLE_TYPE_LABELS} />
        <FormTextField name="vehicle.colour" label="Colour" />
      </FieldRow>
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    minHeight: sizes.field,
    paddingHorizontal: spacing.gutter,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  toggleLabel: { flex: 1 },
});
