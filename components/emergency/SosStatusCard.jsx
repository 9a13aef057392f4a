import { StyleSheet, View } from 'react-native';

import { useTextComposer } from './useTextComposer';
import { useAlertTimeFormatter, useAlertViewer } from '../../hooks/useAlerts';
import { useDialer } from '../../hooks/useDialer';
import { spacing, tones } from '../../theme';
import { isAcknowledgedOnDevice } from '../alerts/alertRules';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';

const { background, foreground } = tones.red;

function getDeliveryStep({ receivedAt, isRejected }, formatTime) {
  if (receivedAt) return { isDone: true, text: `Reached the server, ${formatTime(receivedAt)}` };
  if (isRejected) return { isDone: false, text: 'Not delivered. The server refused it.' };
  return { isDone: false, text: 'Not delivered yet. Keep Gatebook open.' };
}

function getSafeStep({ safeAt, isPending }, formatTime) {
  return isPending
    ? { isDone: false, text: '"I am safe now" is not delivered yet' }
    : { isDone: true, text: `Reported safe, ${formatTime(safeAt)}. A supervisor ends the alert.` };
}

function listSteps(sos, formatTime) {
  const isUnseen = sos.receivedAt && sos.acknowledgements.length === 0;
  return [
    getDeliveryStep(sos, formatTime),
    isUnseen && { isDone: false, text: 'Nobody has confirmed seeing it yet' },
    ...sos.acknowledgements.map(({ userName, acknowledgedAt }) => ({
      isDone: true,
      text: `Seen by ${userName}, ${formatTime(acknowledgedAt)}`,
    })),
    sos.safeAt && getSafeStep(sos, formatTime),
  ].filter(Boolean);
}

/**
 * @param {object[]} props.numbers The site's emergency numbers.
 * @param {string} props.messageText
 */
export default function SosStatusCard({ sos, numbers, messageText }) {
  const formatTime = useAlertTimeFormatter(sos);
  const callNumber = useDialer();
  const composeText = useTextComposer();
  const viewer = useAlertViewer();
  const isSeenElsewhere = sos.acknowledgements.some(
    ({ userId }) => !isAcknowledgedOnDevice(sos, userId, viewer)
  );
  const needsOtherHelp = !isSeenElsewhere && !sos.safeAt;
  const [firstNumber] = numbers;
  const textPhones = numbers
    .filter((number) => number.acceptsTextMessages)
    .map(({ phone }) => phone);

  return (
    <Card aria-live="polite" style={styles.card}>
      <AppText variant="section" role="heading" color={foreground}>
        {`SOS raised at ${formatTime(sos.raisedAt)}`}
      </AppText>
      {listSteps(sos, formatTime).map(({ isDone, text }) => (
        <View key={text} style={styles.step}>
          <Icon name={isDone ? 'checkmark-circle' : 'time-outline'} size={20} color={foreground} />
          <AppText color={foreground}>{text}</AppText>
        </View>
      ))}
      {needsOtherHelp && firstNumber && (
        <ActionButton
          label={`Call ${firstNumber.name} now`}
          icon="call"
          variant="urgent"
          onPress={() => callNumber(firstNumber.phone)}
        />
      )}
      {needsOtherHelp && (
        <ActionButton
          label="Send a text message"
          icon="chatbubble-outline"
          variant="urgentSecondary"
          onPress={() => composeText(textPhones, messageText)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: background },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
});
