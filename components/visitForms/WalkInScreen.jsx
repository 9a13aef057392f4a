import VisitFields from './VisitFields';
import WatchlistScreening from './WatchlistScreening';
import { useNewVisit } from './useNewVisit';
import { walkInFormSchema } from './visitFormSchemas';
import { getVisitFormValues } from './visitFormValues';
import { useStores } from '../../contexts/storesContext';
import FormScreen from '../common/FormScreen';
import { useValidatedForm } from '../common/useValidatedForm';
import { useWatchlistScreening } from '../watchlist/useWatchlistScreening';

/** `route.params.visitor` prefills the form. */
export default function WalkInScreen({ navigation, route }) {
  const { clock, feedback } = useStores();
  const { initialVisit, getVisitorId, createVisit } = useNewVisit();
  const screening = useWatchlistScreening();

  const form = useValidatedForm({
    defaultValues: getVisitFormValues(initialVisit ?? { visitor: route.params?.visitor }),
    schema: walkInFormSchema,
    confirmSubmit: requestEntryDecision,
    onSubmit: submitEntryDecision,
    onSuccess: () => navigation.goBack(),
  });

  function getArrival({ visitor, vehicle }) {
    return { visitor: { ...visitor, id: getVisitorId(visitor) }, vehicle };
  }

  function requestEntryDecision(values) {
    // The correction of a rejected action keeps that action's admission.
    const watchlistAdmission = initialVisit?.watchlistAdmission;
    if (watchlistAdmission) return { isDenied: false, watchlistAdmission };
    return screening.requestDecision(getArrival(values));
  }

  async function submitEntryDecision(values, { isDenied, hits, watchlistAdmission }) {
    if (isDenied) await screening.denyEntry(getArrival(values), hits);
    else await checkInVisitor({ ...values, watchlistAdmission });
  }

  async function checkInVisitor(fields) {
    const checkInAt = initialVisit?.checkInAt ?? clock.getTimestamp();
    const actionResult = await createVisit({ ...fields, status: 'on_site', checkInAt });
    feedback.showSuccessMessage(`${fields.visitor.fullName} checked in`, actionResult);
  }

  return (
    <FormScreen title="Walk-in" form={form} submitLabel="Check in">
      <WatchlistScreening form={form} screening={screening} getArrival={getArrival} />
      <VisitFields />
    </FormScreen>
  );
}
