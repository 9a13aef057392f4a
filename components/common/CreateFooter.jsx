import ActionButton from './ActionButton';
import ScreenFooter from './ScreenFooter';

/** The main action of a list, which opens the form for a new record. */
export default function CreateFooter({ label, onPress }) {
  return (
    <ScreenFooter>
      <ActionButton label={label} icon="add" onPress={onPress} />
    </ScreenFooter>
  );
}
