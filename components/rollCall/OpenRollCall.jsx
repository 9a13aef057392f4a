import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import RollCallChecklist from './RollCallChecklist';
import { useEvacuationResult } from './useEvacuations';
import { usePeopleOnSite } from './usePeopleOnSite';
import { useServices, useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { getErrorMessage } from '../../utils/errors';
import { formatCount } from '../../utils/text';
import ActionButton from '../common/ActionButton';
import IconButton from '../common/IconButton';
import Screen from '../common/Screen';
import ScreenFooter from '../common/ScreenFooter';
import { useIsTablet } from '../common/useIsTablet';

const DOUBLE_TAP_INTERVAL_MS = 700;

/**
 * @param {object} props.rollCall The user's own.
 * @param {object} props.evacuation
 */
export default function OpenRollCall({ rollCall, evacuation }) {
  const navigation = useNavigation();
  const { keepAwake } = useServices();
  const { feedback, rollCalls } = useStores();
  const isTablet = useIsTablet();
  const isTyping = useKeyboardState((state) => state.isVisible);
  const onSiteResult = usePeopleOnSite();
  const peopleOnSite = onSiteResult.items;
  const result = useEvacuationResult(evacuation);
  const lastPressRef = useRef({});

  const showError = useCallback(
    (error) => feedback.showWarning(getErrorMessage(error)),
    [feedback]
  );

  useFocusEffect(
    useCallback(() => keepAwake.acquireWakeLock(rollCall.id), [keepAwake, rollCall.id])
  );

  useEffect(() => {
    rollCalls.addArrivals(peopleOnSite).catch(showError);
  }, [rollCalls, peopleOnSite, showError]);

  async function requestWithdrawal(person) {
    const isConfirmed = await feedback.requestConfirmation({
      title: `Mark ${person.fullName} as missing?`,
      message: 'The safe mark is withdrawn on every device.',
      confirmLabel: 'Mark missing',
      isDestructive: true,
      hasInputDelay: true,
    });
    if (isConfirmed) await rollCalls.withdrawMark(person);
  }

  function handlePressPerson(person) {
    const { personId, time } = lastPressRef.current;
    if (personId === person.id && performance.now() - time < DOUBLE_TAP_INTERVAL_MS) return;
    lastPressRef.current = { personId: person.id, time: performance.now() };
    (person.safeAt ? requestWithdrawal(person) : rollCalls.markSafe(person)).catch(showError);
  }

  function confirmIncompleteRollCall() {
    const missingCount = result.personCount - result.safeCount;
    if (missingCount === 0) return true;
    return feedback.requestConfirmation({
      title: `Finish with ${formatCount(missingCount, 'person', 'people')} missing?`,
      message: 'Marks from other assembly points will still count.',
      confirmLabel: 'Finish',
      cancelLabel: 'Keep marking',
      isDestructive: true,
    });
  }

  const [handleFinish, isFinishing] = useCommand(async () => {
    if (!(await confirmIncompleteRollCall())) return;
    await rollCalls.finishRollCall(peopleOnSite);
    if (navigation.isFocused()) navigation.replace('RollCallDetail', { rollCallId: rollCall.id });
  });

  return (
    <Screen
      title="Roll call"
      headerActions={
        <IconButton
          icon="person-add-outline"
          label="Add someone who is not listed"
          onPress={() => navigation.navigate('UnlistedPerson')}
        />
      }>
      <RollCallChecklist
        evacuation={result}
        onSiteResult={onSiteResult}
        isTyping={isTyping}
        onPressPerson={handlePressPerson}
      />
      {!isTyping && (
        <ScreenFooter isInSecondColumn={isTablet}>
          <ActionButton label="Finish roll call" isBusy={isFinishing} onPress={handleFinish} />
        </ScreenFooter>
      )}
    </Screen>
  );
}
