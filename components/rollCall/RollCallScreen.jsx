import { useKeyboardState } from 'react-native-keyboard-controller';

import RollCallChecklist from './RollCallChecklist';
import { useOpenRollCall } from './useOpenRollCall';
import { usePeopleOnSite } from './usePeopleOnSite';
import { useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { formatCount } from '../../utils/text';
import ActionButton from '../common/ActionButton';
import IconButton from '../common/IconButton';
import LoadingState from '../common/LoadingState';
import Screen from '../common/Screen';
import ScreenFooter from '../common/ScreenFooter';

export default function RollCallScreen({ navigation }) {
  const { feedback } = useStores();
  const isTyping = useKeyboardState((state) => state.isVisible);
  const onSiteResult = usePeopleOnSite();
  const { rollCall, toggleMark, finishRollCall, discardRollCall } = useOpenRollCall(
    onSiteResult.items
  );

  function confirmIncompleteRollCall() {
    const missingCount = rollCall.people.filter((person) => !person.safeAt).length;
    if (missingCount === 0) return true;
    return feedback.requestConfirmation({
      title: `Finish with ${formatCount(missingCount, 'person', 'people')} missing?`,
      message: 'A finished roll call cannot be changed.',
      confirmLabel: 'Finish',
      cancelLabel: 'Keep marking',
      isDestructive: true,
    });
  }

  const [handleFinish, isFinishing] = useCommand(async () => {
    if (!(await confirmIncompleteRollCall())) return;
    feedback.showSuccessMessage('Roll call saved', await finishRollCall());
    if (navigation.isFocused()) navigation.replace('RollCallDetail', { rollCallId: rollCall.id });
  });

  const [handleDiscard] = useCommand(async () => {
    const isConfirmed = await feedback.requestConfirmation({
      title: 'Discard this roll call?',
      message: 'Its marks will not be saved.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    await discardRollCall();
  });

  return (
    <Screen
      title="Roll call"
      headerActions={
        rollCall?.lastMarkedAt && (
          <IconButton icon="trash-outline" label="Discard roll call" onPress={handleDiscard} />
        )
      }>
      {rollCall ? (
        <>
          <RollCallChecklist
            people={rollCall.people}
            onSiteResult={onSiteResult}
            isTyping={isTyping}
            onToggle={toggleMark}
          />
          {!isTyping && (
            <ScreenFooter>
              <ActionButton label="Finish roll call" isBusy={isFinishing} onPress={handleFinish} />
            </ScreenFooter>
          )}
        </>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
