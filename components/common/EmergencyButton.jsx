import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import AppText from './AppText';
import TouchTarget from './TouchTarget';
import { useLastSession } from '../../hooks/useSession';
import { radii, spacing, tones } from '../../theme';

/** @param {boolean} [props.isNarrow] For a header that has no space for the full label. */
export default function EmergencyButton({ isNarrow = false, style }) {
  const navigation = useNavigation();
  const { site } = useLastSession();
  if (!site) return null;
  return (
    <TouchTarget
      label="Emergency"
      onPress={() => navigation.navigate('Emergency')}
      style={[styles.button, !isNarrow && styles.wide, style]}>
      <AppText variant="label" color={tones.red.foreground} allowFontScaling={false}>
        {isNarrow ? 'SOS' : 'Emergency'}
      </AppText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.round,
    backgroundColor: tones.red.background,
  },
  wide: { paddingHorizontal: spacing.gutter },
});
