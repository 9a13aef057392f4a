import { StyleSheet } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import IconCircle from './IconCircle';
import PanelRow from './PanelRow';
import StatusBadge from './StatusBadge';
import { colors, radii, spacing } from '../../theme';

/**
 * A row of a Panel that opens another screen or runs a command.
 *
 * @param {string} props.title
 * @param {string} [props.hint]
 * @param {string} props.icon An Ionicons name.
 * @param {string} [props.tone]
 * @param {number} [props.count] Shown as a badge, unless it is 0.
 * @param {boolean} [props.isCommand] Omits the chevron, since no screen opens.
 * @param {boolean} [props.isSelected] Its screen is open in the detail pane.
 * @param {() => void} props.onPress
 */
export default function MenuRow({
  title,
  hint,
  icon,
  tone,
  count = 0,
  isCommand = false,
  isSelected,
  onPress,
}) {
  return (
    <PanelRow
      label={title}
      accessibilityHint={hint}
      aria-valuetext={count > 0 ? String(count) : undefined}
      aria-selected={isSelected}
      style={isSelected && styles.selected}
      leading={<IconCircle icon={icon} tone={tone} />}
      trailing={
        <>
          {count > 0 && <StatusBadge label={String(count)} tone="red" />}
          {!isCommand && <Icon name="chevron-forward" size={20} color={colors.muted} />}
        </>
      }
      onPress={() => onPress()}>
      <AppText variant="title">{title}</AppText>
      {Boolean(hint) && <AppText variant="secondary">{hint}</AppText>}
    </PanelRow>
  );
}

const styles = StyleSheet.create({
  // The margins offset the padding and the border, so that a selection moves nothing.
  selected: {
    zIndex: 1,
    marginHorizontal: -spacing.gap - 1,
    marginVertical: -1,
    paddingHorizontal: spacing.gap,
    borderWidth: 1,
    borderColor: colors.primary,
    borderRadius: radii.control,
  },
});
