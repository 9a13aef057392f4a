import { ALL_WEEKDAYS, WEEKDAY_NAMES } from '@gatebook/domain/weeklyWindows';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Chip from './Chip';
import FieldError from './FieldError';
import { spacing } from '../../theme';

/**
 * The form's `weekdays`, as sorted ISO weekday numbers.
 *
 * @param {string} [props.label]
 */
export default function FormWeekdaysField({ label = 'Days' }) {
  const { field, fieldState } = useController({ name: 'weekdays' });

  function toggleWeekday(weekday) {
    const otherWeekdays = field.value.filter((other) => other !== weekday);
    const isSelected = field.value.includes(weekday);
    field.onChange(isSelected ? otherWeekdays : [...otherWeekdays, weekday].sort());
  }

  return (
    <View>
      <AppText variant="secondary">{label}</AppText>
      <View role="group" aria-label={label} style={styles.group}>
        {ALL_WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            text={WEEKDAY_NAMES[weekday].slice(0, 3)}
            label={WEEKDAY_NAMES[weekday]}
            isSelected={field.value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small, marginTop: spacing.small },
});
