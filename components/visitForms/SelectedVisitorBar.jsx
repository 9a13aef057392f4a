import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import AppText from '../common/AppText';
import TouchTarget from '../common/TouchTarget';

/** Indicates that the form's `visitor.id` is that of an existing visitor. */
export default function SelectedVisitorBar({ onClear }) {
  // The prefilled plate incurs a parking fee and its field is off screen, so it is repeated here.
  const plate = useWatch({ name: 'vehicle.plate' });
  return (
    <View style={styles.bar}>
      <View accessible aria-live="polite">
        <AppText variant="label">Returning visitor</AppText>
        {plate !== '' && (
          <AppText variant="caption" color={colors.text}>{`Vehicle ${plate}`}</AppText>
        )}
      </View>
      <TouchTarget label="Someone else" onPress={onClear}>
        <AppText variant="label" color={colors.primary}>
          Someone else
        </AppText>
      </TouchTarget>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.control,
    backgroundColor: colors.tint,
  },
});
