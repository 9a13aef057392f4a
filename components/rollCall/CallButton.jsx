import { useDialer } from '../../hooks/useDialer';
import { colors } from '../../theme';
import IconButton from '../common/IconButton';

export default function CallButton({ fullName, phone }) {
  const callNumber = useDialer();

  return (
    <IconButton
      icon="call-outline"
      label={`Call ${fullName}`}
      color={colors.primary}
      onPress={() => callNumber(phone)}
    />
  );
}
