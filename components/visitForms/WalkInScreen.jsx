import { getPlateSearchText } from '@gatebook/domain/search';

import VisitFields from './VisitFields';
import WatchlistScreening from './WatchlistScreening';
import { useNewVisit } from './useNewVisit';
import { useOnSiteConfirmation } from './useOnSiteConfirmation';
import { walkInFormSchema } from './visitFormSchemas';
import { getVisitFormValues } from './visitFormValues';
import { useStores } from '../../contexts/storesContext';
import FormScreen from '../common/FormScreen';
import { useIsTablet } from '../common/useIsTablet';
import { useValidatedForm } from '../common/useValidatedForm';
import { useWatchlistScreening } from '../watchlist/useWatchlistScreening';

/** `route.params.visitor` prefills the form. */
export default function WalkInScreen({ navigation, route }) {
  const isTablet = useIsTablet();
  const { clock, feedback } = useStores();
  const { initialVisit, visitId, getVisitorId, createVisit } = useNewVisit();
  const screening = useWatchlistScreening();
  const confirmArrival = useOnSiteConfirmation(visitId);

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

  function requestWatchlistDecision(values) {
    // The correction of a rejected action keeps that action's admission.
    const watchlistAdmission = initialVisit?.watchlistAdmission;
    if (watchlistAdmission) return { isDenied: false, watchlistAdmission };
    return screening.requestDecision(getArrival(values));
  }

  async function requestEntryDecision(values) {
    const arrivalFields = await confirmArrival(getArrival(values));
    const decision = arrivalFields && (await requestWatchlistDecision(values));
    return decision && { ...decision, ...arrivalFields };
  }

  async function submitEntryDecision(
    values,
    { isDenied, hits, watchlistAdmission, mergesDuplicates }
  ) {
    if (isDenied) await screening.denyEntry(getArrival(values), hits);
    else await checkInVisitor({ ...values, watchlistAdmission, mergesDuplicates });
  }

  async function checkInVisitor(fields) {
    const checkInAt = initialVisit?.checkInAt ?? clock.getTimestamp();
    const actionResult = await createVisit({ ...fields, status: 'on_site', checkInAt });
    feedback.showSuccessMessage(`${fields.visitor.fullName} checked in`, actionResult);
  }

  /** A booking's check-in replaces this form, and takes over a typed vehicle that it lacks. */
  function openVisit(visit) {
    if (visit.status === 'on_site') {
      navigation.navigate('VisitDetail', { visitId: visit.id });
      return;
    }
    const vehicle = form.methods.getValues('vehicle');
    const isBookedPlate = getPlateSearchText(visit.vehicle).includes(getPlateSearchText(vehicle));
    const typedVehicle = isBookedPlate ? undefined : vehicle;
    form.closeForm(() => navigation.replace('CheckIn', { visit, typedVehicle }));
  }

  return (
    <FormScreen title="Walk-in" form={form} hasTwoColumns={isTablet} submitLabel="Check in">
      <WatchlistScreening form={form} screening={screening} getArrival={getArrival} />
      <VisitFields
        hasTwoColumns={isTablet}
        isNamePrefilled={Boolean(route.params?.visitor)}
        onOpenVisit={openVisit}
      />
    </FormScreen>
  );
}
