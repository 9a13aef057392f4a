import { colors } from '../../theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import PanelRow from '../common/PanelRow';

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
