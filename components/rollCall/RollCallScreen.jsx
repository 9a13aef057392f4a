import { useKeyboardState } from 'react-native-keyboard-controller';

import RollCallChecklist from './RollCallChecklist';
import { usePeopleOnSite } from './usePeopleOnSite';
import { useRollCallDraft } from './useRollCallDraft';
import { useStores } from '../../contexts/storesContext';
import { useCommand } from '../../stores/useCommand';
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
  const { draft, toggleMark, finishDraft, discardDraft } = useRollCallDraft(onSiteResult.items);

  function confirmFinish() {
    const missingCount = draft.people.filter((person) => !person.safeAt).length;
    if (missingCount === 0) return true;
    return feedback.requestConfirmation({
      title: `Finish with ${formatCount(missingCount, 'person', 'people')} missing?`,
      message: 'A finished roll call cannot be changed.',
      confirmLabel: 'Finish',
      cancelLabel: 'Keep marking',
      isDestructive: true,
    });
  }

  const [finishRollCall, isFinishing] = useCommand(async () => {
    if (!(await confirmFinish())) return;
    feedback.showOutcome('Roll call saved', await finishDraft());
    if (navigation.isFocused()) navigation.replace('RollCallDetail', { rollCallId: draft.id });
  });

  const [discardRollCall] = useCommand(async () => {
    const isConfirmed = await feedback.requestConfirmation({
      title: 'Discard this roll call?',
      message: 'Its marks will not be saved.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    await discardDraft();
  });

  return (
    <Screen
      title="Roll call"
      headerActions={
        draft?.lastMarkedAt && (
          <IconButton icon="trash-outline" label="Discard roll call" onPress={discardRollCall} />
        )
      }>
      {draft ? (
        <>
          <RollCallChecklist
            people={draft.people}
            onSiteResult={onSiteResult}
            isTyping={isTyping}
            onToggle={toggleMark}
          />
          {!isTyping && (
            <ScreenFooter>
              <ActionButton
                label="Finish roll call"
                isBusy={isFinishing}
                onPress={finishRollCall}
              />
            </ScreenFooter>
          )}
        </>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
