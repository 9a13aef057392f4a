import Ionicons from '@expo/vector-icons/Ionicons';

import { colors } from '../../theme';

/**
 * A decorative icon. The parent control has the accessibility label.
 *
 * @param {string} props.name An Ionicons name.
 * @param {number} [props.size]
 * @param {string} [props.color]
 */
export default function Icon({ name, size = 22, color = colors.text }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
