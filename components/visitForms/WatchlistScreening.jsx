import { isPossibleMatch } from '@gatebook/domain/watchlist';
import { useNavigation } from '@react-navigation/native';
import { useFormState, useWatch } from 'react-hook-form';

import { visitFormSchema } from './visitFormSchemas';
import { useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { useIsSiteLoaded } from '../../hooks/useWorkingSet';
import ActionButton from '../common/ActionButton';
import ButtonRow from '../common/ButtonRow';
import Notice from '../common/Notice';
import WatchlistDecisionDialog from '../watchlist/WatchlistDecisionDialog';
import WatchlistNotice from '../watchlist/WatchlistNotice';

const IDENTITY_FIELDS = ['visitor', 'vehicle'];
// The Check in form has no `visitor` field.
const identitySchema = visitFormSchema.pick({ visitor: true, vehicle: true }).partial();

/**
 * Renders a warning while the values of `form` match the watchlist, and the dialog of
 * `screening.requestDecision`.
 *
 * @param {object} props.form The result of useValidatedForm.
 * @param {object} props.screening The result of useWatchlistScreening.
 * @param {(values: object) => object} props.getArrival Converts the form's values to an Arrival.
 */
export default function WatchlistScreening({ form, screening, getArrival }) {
  const { entries, previewHits, decisionRequest, denyEntry, dismissHits, isDismissed } = screening;
  const navigation = useNavigation();
  const { feedback } = useStores();
  const isSiteLoaded = useIsSiteLoaded();
  const { isSubmitting } = useFormState();
  const [visitor, vehicle] = useWatch({ name: IDENTITY_FIELDS });
  const typedArrival = getArrival({ visitor, vehicle });
  const hits = previewHits(typedArrival);
  const hasDismissedHits = hits.length > 0 && isDismissed(typedArrival, hits);

  // A denial validates only IDENTITY_FIELDS, so the other fields can be empty.
  const [confirmDenial, isDenying] = useCommand(async () => {
    if (!(await form.methods.trigger(IDENTITY_FIELDS))) return;
    const arrival = getArrival(identitySchema.parse({ visitor, vehicle }));
    const isConfirmed = await feedback.requestConfirmation({
      title: `Turn ${arrival.visitor.fullName} away?`,
      message: 'Supervisors will see this in the watchlist.',
      confirmLabel: 'Turn away',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await denyEntry(arrival, hits);
    form.closeForm(navigation.goBack);
  });

  return (
    <>
      {!isSiteLoaded && (
        <Notice text="The watchlist is not loaded on this device, so you will not be warned of a match" />
      )}
      {hasDismissedHits && (
        <Notice tone="grey" text="Not the listed person. Your answer is saved with the check-in." />
      )}
      {hits.length > 0 && !hasDismissedHits && (
        <>
          <WatchlistNotice hits={hits} entries={entries} />
          <ButtonRow>
            {hits.every(isPossibleMatch) && (
              <ActionButton
                label="Not this person"
                variant="secondary"
                isCompact
                disabled={isSubmitting}
                onPress={() => dismissHits(typedArrival, hits)}
              />
            )}
            <ActionButton
              label="Turn away"
              variant="secondary"
              isCompact
              isBusy={isDenying}
              disabled={isSubmitting}
              onPress={confirmDenial}
            />
          </ButtonRow>
        </>
      )}
      {decisionRequest && <WatchlistDecisionDialog request={decisionRequest} entries={entries} />}
    </>
  );
}
