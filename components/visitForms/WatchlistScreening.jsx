import { useNavigation } from '@react-navigation/native';
import { useFormState, useWatch } from 'react-hook-form';

import { visitFormSchema } from './visitFormSchemas';
import { useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { useIsSiteLoaded } from '../../hooks/useWorkingSet';
import { joinParts } from '../../utils/text';
import ActionButton from '../common/ActionButton';
import Notice from '../common/Notice';
import WatchlistDecisionDialog from '../watchlist/WatchlistDecisionDialog';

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
  const { entries, findHits, decisionRequest, denyEntry } = screening;
  const navigation = useNavigation();
  const { feedback } = useStores();
  const isSiteLoaded = useIsSiteLoaded();
  const { isSubmitting } = useFormState();
  const [visitor, vehicle] = useWatch({ name: IDENTITY_FIELDS });
  const hits = findHits(getArrival({ visitor, vehicle }));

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
      {hits.length > 0 && (
        <>
          <Notice
            tone="red"
            icon="hand-left-outline"
            text={`On the watchlist: ${joinParts(...hits.map((hit) => hit.reason))}`}
          />
          <ActionButton
            label="Turn away"
            variant="secondary"
            isCompact
            isBusy={isDenying}
            disabled={isSubmitting}
            onPress={confirmDenial}
          />
        </>
      )}
      {decisionRequest && <WatchlistDecisionDialog request={decisionRequest} entries={entries} />}
    </>
  );
}
