import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tones } from '../../theme';
import AppText from '../common/AppText';
import TouchTarget from '../common/TouchTarget';

/** Indicates that the form's `visitor.id` is that of the existing `visitor`. */
export default function SelectedVisitorBar({ visitor, onClear }) {
  // The prefilled plate incurs a parking fee and its field is off screen, so it is repeated here.
  const plate = useWatch({ name: 'vehicle.plate' });
  const { background, foreground } = visitor.isOnSite ? tones.amber : tones.indigo;
  return (
    <View style={[styles.bar, { backgroundColor: background }]}>
      <View accessible aria-live="polite">
        <AppText variant="label">
          {visitor.isOnSite ? 'Still on site' : 'Returning visitor'}
        </AppText>
        {plate !== '' && (
          <AppText variant="caption" color={colors.text}>{`Vehicle ${plate}`}</AppText>
        )}
      </View>
      <TouchTarget label="Not this person" onPress={onClear}>
        <AppText variant="label" color={foreground}>
          Not this person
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
  },
});
