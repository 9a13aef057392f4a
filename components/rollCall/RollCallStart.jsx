import { createTextFields } from '@gatebook/domain/textFields';
import { useMemo, useRef } from 'react';
import { FormProvider } from 'react-hook-form';
import { z } from 'zod';

import PersonCard from './PersonCard';
import { sortByName } from './personOrder';
import {
  formatSafeCount,
  formatStart,
  INCOMPLETE_LIST_WARNING,
  NO_PEOPLE_STATE,
} from './rollCallLabels';
import { useEvacuationResult } from './useEvacuations';
import { usePeopleOnSite } from './usePeopleOnSite';
import { useStores } from '../../contexts/storesContext';
import { useSiteTime } from '../../hooks/useSiteTime';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import ButtonRow from '../common/ButtonRow';
import Card from '../common/Card';
import FormTextField from '../common/FormTextField';
import Notice from '../common/Notice';
import RecordList from '../common/RecordList';
import Screen from '../common/Screen';
import ScreenFooter from '../common/ScreenFooter';
import SectionTitle from '../common/SectionTitle';
import { useIsTablet } from '../common/useIsTablet';
import { useValidatedForm } from '../common/useValidatedForm';

const startSchema = z.object({ assemblyPoint: createTextFields(z).optionalLine });

const START_AGAIN_HINT = 'If this is a new emergency, start again with everyone missing.';

/** `choices` are in display order, and the last one is the primary button. */
function getPrompt({ ownEvacuation, evacuationToJoin, isStale }) {
  if (isStale) {
    return {
      title: 'An earlier roll call is not finished',
      hint: `Its marks may be out of date. ${START_AGAIN_HINT}`,
      choices: [evacuationToJoin ? 'join' : 'resume', 'startAgain'],
    };
  }
  if (ownEvacuation && evacuationToJoin) {
    return {
      title: 'A new roll call has started',
      hint: 'Your marks so far do not count in it. Joining finishes your earlier roll call.',
      choices: ['keep', 'join'],
    };
  }
  if (ownEvacuation) {
    return {
      title: 'Your roll call is not finished',
      hint: START_AGAIN_HINT,
      choices: ['startAgain', 'resume'],
    };
  }
  if (evacuationToJoin) {
    return {
      title: evacuationToJoin.endedAt
        ? 'A roll call has just finished'
        : 'A roll call is under way',
      hint: `Join it to share its marks. ${START_AGAIN_HINT}`,
      choices: ['startAgain', 'join'],
    };
  }
  return {
    title: 'No roll call has started',
    hint: 'Starting one alerts the guards and supervisors of this site who have the app open.',
    choices: ['start'],
  };
}

/**
 * Lists who is on site and asks how to begin. It records nothing until the user chooses.
 *
 * @param {object} props.evacuationState The result of useEvacuationState.
 * @param {() => void} props.onConfirm Called once the user has started or kept a roll call.
 */
export default function RollCallStart({ evacuationState, onConfirm }) {
  const { ownRollCall, ownEvacuation, evacuationToJoin } = evacuationState;
  const { rollCalls } = useStores();
  const { formatTimestamp } = useSiteTime();
  const isTablet = useIsTablet();
  const onSiteResult = usePeopleOnSite();
  const people = useMemo(() => sortByName(onSiteResult.items), [onSiteResult.items]);
  const evacuation = useEvacuationResult(evacuationToJoin ?? ownEvacuation);
  const { title, hint, choices } = getPrompt(evacuationState);
  const choiceFieldsRef = useRef(null);
  const form = useValidatedForm({
    schema: startSchema,
    defaultValues: { assemblyPoint: ownRollCall?.assemblyPoint ?? '' },
    async onSubmit(values) {
      await rollCalls.startRollCall({ ...values, ...choiceFieldsRef.current }, people);
      onConfirm();
    },
  });

  function submitChoice(fields) {
    choiceFieldsRef.current = fields;
    form.submitForm();
  }

  const buttonsByChoice = {
    start: { label: 'Start roll call', onPress: () => submitChoice({}) },
    startAgain: { label: 'Start again', onPress: () => submitChoice({ isNewEvacuation: true }) },
    join: { label: 'Join', onPress: () => submitChoice({ evacuationId: evacuationToJoin.id }) },
    resume: { label: 'Continue', onPress: onConfirm },
    keep: { label: 'Keep mine', onPress: onConfirm },
  };

  return (
    <Screen title="Roll call">
      <RecordList
        result={{ ...onSiteResult, items: people }}
        hasTwoColumns={isTablet}
        emptyState={NO_PEOPLE_STATE}
        renderRecord={(person) => <PersonCard person={person} />}
        header={
          <>
            <Card accessible role="alert">
              <AppText variant="section">{title}</AppText>
              {evacuation && (
                <AppText>{`${formatStart(evacuation, formatTimestamp)} · ${formatSafeCount(evacuation)}`}</AppText>
              )}
              <AppText variant="secondary">{hint}</AppText>
            </Card>
            <FormProvider {...form.methods}>
              <FormTextField name="assemblyPoint" label="Your assembly point" />
            </FormProvider>
            {form.errorMessage && <Notice tone="red" text={form.errorMessage} />}
            {onSiteResult.itemCount === null ? (
              <Notice tone="red" text={INCOMPLETE_LIST_WARNING} />
            ) : (
              <SectionTitle title={`On site (${people.length})`} />
            )}
          </>
        }
      />
      <ScreenFooter isInSecondColumn={isTablet}>
        <ButtonRow>
          {choices.map((choice) => (
            <ActionButton
              key={choice}
              {...buttonsByChoice[choice]}
              variant={choice === choices.at(-1) ? 'primary' : 'secondary'}
              disabled={form.isSubmitting}
            />
          ))}
        </ButtonRow>
      </ScreenFooter>
    </Screen>
  );
}
