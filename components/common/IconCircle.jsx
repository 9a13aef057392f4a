import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import { radii, tones } from '../../theme';

/**
 * @param {string} props.icon An Ionicons name.
 * @param {keyof tones} [props.tone]
 */
export default function IconCircle({ icon, tone = 'indigo' }) {
  const { background, foreground } = tones[tone];
  return (
    <View style={[styles.circle, { backgroundColor: background }]}>
      <Icon name={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 44,
    height: 44,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
