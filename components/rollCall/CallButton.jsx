import { useServices, useStores } from '../../contexts/storesContext';
import { colors } from '../../theme';
import IconButton from '../common/IconButton';

export default function CallButton({ fullName, phone }) {
  const { dialer } = useServices();
  const { feedback } = useStores();

  async function callPerson() {
    try {
      await dialer.dialNumber(phone);
    } catch {
      feedback.showWarning(`This device could not make the call. Dial ${phone} on a phone.`);
    }
  }

  return (
    <IconButton
      icon="call-outline"
      label={`Call ${fullName}`}
      color={colors.primary}
      onPress={callPerson}
    />
  );
}
