import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useController } from 'react-hook-form';

import { formatTimezone } from '../../utils/timezones';
import SelectField from '../common/SelectField';

/** The form's `timezone`. TimezonePickerScreen returns its choice as `route.params.timezone`. */
export default function TimezoneField() {
  const navigation = useNavigation();
  const selectedTimezone = useRoute().params?.timezone;
  const { field, fieldState } = useController({ name: 'timezone' });
  const { value, onChange } = field;

  useEffect(() => {
    if (selectedTimezone) onChange(selectedTimezone);
  }, [selectedTimezone, onChange]);

  return (
    <SelectField
      label="Timezone"
      value={formatTimezone(value)}
      icon="chevron-forward"
      isRequired
      errorMessage={fieldState.error?.message}
      onPress={() => navigation.navigate('TimezonePicker')}
    />
  );
}
