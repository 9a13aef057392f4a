import AppText from './AppText';
import Icon from './Icon';
import IconCircle from './IconCircle';
import PanelRow from './PanelRow';
import { colors } from '../../theme';

/**
 * A row of a Panel that opens another screen or runs a command.
 *
 * @param {string} props.title
 * @param {string} [props.hint]
 * @param {string} props.icon An Ionicons name.
 * @param {string} [props.tone]
 * @param {boolean} [props.isCommand] Omits the chevron, since no screen opens.
 * @param {() => void} props.onPress
 */
export default function MenuRow({ title, hint, icon, tone, isCommand = false, onPress }) {
  return (
    <PanelRow
      label={title}
      accessibilityHint={hint}
      leading={<IconCircle icon={icon} tone={tone} />}
      trailing={!isCommand && <Icon name="chevron-forward" size={20} color={colors.muted} />}
      onPress={() => onPress()}>
      <AppText variant="title">{title}</AppText>
      {Boolean(hint) && <AppText variant="secondary">{hint}</AppText>}
    </PanelRow>
  );
}
