import { StyleSheet } from 'react-native';

import Icon from './Icon';
import TouchTarget from './TouchTarget';

/**
 * @param {string} props.icon An Ionicons name.
 * @param {string} props.label The accessibility label.
 * @param {() => void} props.onPress
 * @param {string} [props.color]
 * @param {boolean} [props.disabled]
 */
export default function IconButton({ icon, label, onPress, color, disabled }) {
  return (
    <TouchTarget label={label} disabled={disabled} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} size={24} color={color} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
