import ActionButton from './ActionButton';
import ScreenFooter from './ScreenFooter';

/**
 * The footer of a list screen.
 *
 * @param {string} props.label
 * @param {() => void} props.onPress Opens the form for a new record.
 */
export default function CreateFooter({ label, onPress }) {
  return (
    <ScreenFooter>
      <ActionButton label={label} icon="add" onPress={onPress} />
    </ScreenFooter>
  );
}
