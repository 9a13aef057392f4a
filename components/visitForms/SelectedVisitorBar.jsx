import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones } from '../../theme';
import AppText from '../common/AppText';
import TouchTarget from '../common/TouchTarget';

/** Shows that the form is linked to an earlier visitor. */
export default function SelectedVisitorBar({ visitor, onClear }) {
  const { background, foreground } = visitor.isOnSite ? tones.amber : tones.indigo;
  return (
    <View style={[styles.bar, { backgroundColor: background }]}>
      <AppText variant="label" aria-live="polite">
        {visitor.isOnSite ? 'Still on site' : 'Returning visitor'}
      </AppText>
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
