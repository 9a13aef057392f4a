import { useState } from 'react';

import PinEntry from './PinEntry';
import { useStores } from '../../contexts/storesContext';
import { useLockedUsers, useSession } from '../../hooks/useSession';
import { PIN_LENGTH, validateNewPin } from '../../stores/pinStore';
import { UserFacingError } from '../../utils/errors';
import { getFirstName } from '../../utils/text';
import Notice from '../common/Notice';
import RecordHeading from '../common/RecordHeading';
import Screen from '../common/Screen';
import ScrollContent from '../common/ScrollContent';

/** With the route parameter `locksSession`, a saved PIN leads to Switch user. */
export default function SetPinScreen({ navigation, route }) {
  const { feedback, pins, session } = useStores();
  const { user, hasPin } = useSession();
  const locksSession = Boolean(route.params?.locksSession);
  const hasLockedUsers = useLockedUsers().length > 0;
  const [needsCurrentPin, setNeedsCurrentPin] = useState(hasPin);
  const [newPin, setNewPin] = useState(null);

  async function submitCurrentPin(pin) {
    await pins.verifyPin(user.id, pin);
    setNeedsCurrentPin(false);
  }

  function submitNewPin(pin) {
    validateNewPin(pin);
    setNewPin(pin);
  }

  async function submitRepeatedPin(pin) {
    if (pin !== newPin) {
      setNewPin(null);
      throw new UserFacingError('The two PINs were not the same. Start again.');
    }
    await session.setPin(pin);
    if (locksSession) {
      await session.lockSession();
    } else {
      feedback.showMessage('PIN saved');
      navigation.goBack();
    }
  }

  function getStep() {
    if (needsCurrentPin) return { prompt: 'Enter your current PIN', onSubmit: submitCurrentPin };
    if (!newPin) return { prompt: `Choose a ${PIN_LENGTH}-digit PIN`, onSubmit: submitNewPin };
    return { prompt: 'Enter the same PIN again', onSubmit: submitRepeatedPin };
  }

  return (
    <Screen title="Your PIN">
      <ScrollContent isFullHeight>
        <RecordHeading
          title={user.displayName}
          subtitle="Your name and PIN open Gatebook on this device, also without signal. Keep the PIN to yourself: whatever is recorded with it carries your name."
        />
        {locksSession && hasLockedUsers && (
          <Notice
            text={`Not ${getFirstName(user.displayName)}? Go back and tap Sign out. Then use your own PIN.`}
          />
        )}
        <PinEntry {...getStep()} />
      </ScrollContent>
    </Screen>
  );
}
