import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import WatchlistDecisionDialog from './WatchlistDecisionDialog';
import { useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { joinParts } from '../../utils/text';
import ActionButton from '../common/ActionButton';
import Notice from '../common/Notice';
import { visitFormSchema } from '../visitForms/visitFormSchemas';

const IDENTITY_FIELDS = ['visitor', 'vehicle'];
// The Check in form has no `visitor` field.
const identitySchema = visitFormSchema.pick({ visitor: true, vehicle: true }).partial();

/**
 * Warns as soon as the enclosing form's values match the watchlist, and shows the dialog that stops
 * its submission.
 *
 * @param {object} props.screening From useArrivalForm.
 */
export default function WatchlistScreening({ screening }) {
  const { entries, findHits, getArrival, decisionRequest, denyEntry } = screening;
  const { feedback } = useStores();
  const { trigger } = useFormContext();
  const { isSubmitting } = useFormState();
  const [visitor, vehicle] = useWatch({ name: IDENTITY_FIELDS });
  const hits = findHits(getArrival({ visitor, vehicle }));

  const [confirmDenial, isDenying] = useCommand(async () => {
    if (!(await trigger(IDENTITY_FIELDS))) return;
    const arrival = getArrival(identitySchema.parse({ visitor, vehicle }));
    const isConfirmed = await feedback.requestConfirmation({
      title: `Turn ${arrival.visitor.fullName} away?`,
      message: 'Supervisors will see this in the watchlist.',
      confirmLabel: 'Turn away',
      isDestructive: true,
    });
    if (isConfirmed) await denyEntry(arrival, hits);
  });

  return (
    <>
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
