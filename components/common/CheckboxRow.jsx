import AppText from './AppText';
import Icon from './Icon';
import PanelRow from './PanelRow';
import { colors } from '../../theme';

/**
 * A row of a Panel with a checkbox.
 *
 * @param {string} props.label
 * @param {string} [props.hint]
 * @param {boolean} props.isChecked
 * @param {(isChecked: boolean) => void} props.onChange
 */
export default function CheckboxRow({ label, hint, isChecked, onChange }) {
  return (
    <PanelRow
      role="checkbox"
      label={label}
      accessibilityHint={hint}
      aria-checked={isChecked}
      leading={
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          color={isChecked ? colors.primary : colors.muted}
        />
      }
      onPress={() => onChange(!isChecked)}>
      <AppText>{label}</AppText>
      {Boolean(hint) && <AppText variant="secondary">{hint}</AppText>}
    </PanelRow>
  );
}
