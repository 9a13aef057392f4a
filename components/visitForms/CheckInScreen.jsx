import VehicleFields from './VehicleFields';
import WatchlistScreening from './WatchlistScreening';
import { checkInFormSchema } from './visitFormSchemas';
import { getVehicleFormValues } from './visitFormValues';
import { visitCollection } from '../../caching/visitQueries';
import { useStores } from '../../contexts/storesContext';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import { useSiteTime } from '../../hooks/useSiteTime';
import { buildCheckInAction } from '../../offline/visitActions';
import { joinParts } from '../../utils/text';
import DetailPanel from '../common/DetailPanel';
import FormScreen from '../common/FormScreen';
import FormTextField from '../common/FormTextField';
import IconButton from '../common/IconButton';
import RecordHeading from '../common/RecordHeading';
import { useEditForm } from '../common/useEditForm';
import VisitHostCard from '../hosts/VisitHostCard';
import { describeValidity } from '../recurringPasses/passText';
import GateNote from '../visits/GateNote';
import { getVisitBadge } from '../visits/visitBadge';
import { useWatchlistScreening } from '../watchlist/useWatchlistScreening';

/** `route.params.visit` is a booking, or the result of buildPassVisit. */
export default function CheckInScreen({ navigation, route }) {
  const { typedVehicle } = route.params;
  const visit = useLiveRecord(visitCollection, route.params.visit);
  const { outbox, clock, feedback } = useStores();
  const { today, getDate, formatDate, formatTimestamp } = useSiteTime();
  const screening = useWatchlistScreening();
  const scheduledAt = visit.scheduledAt ?? visit.createdAt;
  const passId = visit.recurringPassId;

  const form = useEditForm({
    record: visit,
    getFormValues: ({ destination, vehicle }) => ({
      destination,
      vehicle: getVehicleFormValues(vehicle),
    }),
    defaultValues: typedVehicle && { destination: visit.destination, vehicle: typedVehicle },
    schema: checkInFormSchema,
    confirmSubmit: requestEntryDecision,
    onSave: submitEntryDecision,
    onSuccess: () => navigation.goBack(),
  });

  function getArrival({ vehicle }) {
    return { ...visit, vehicle };
  }

  function confirmBookingDate() {
    if (passId || getDate(scheduledAt) === today) return true;
    return feedback.requestConfirmation({
      title: 'This booking is for another day',
      message: `${visit.visitor.fullName} is booked for ${formatDate(getDate(scheduledAt))}.`,
      confirmLabel: 'Check in now',
    });
  }

  async function requestEntryDecision(values) {
    if (!(await confirmBookingDate())) return null;
    return screening.requestDecision(getArrival(values));
  }

  async function submitEntryDecision(edit, values, { confirmation }) {
    const { isDenied, hits, watchlistAdmission } = confirmation;
    if (isDenied) await screening.denyEntry(getArrival(values), hits);
    else await checkInVisitor({ ...edit, watchlistAdmission });
  }

  async function checkInVisitor(fields) {
    const actionInput = buildCheckInAction(visit, { ...fields, checkInAt: clock.getTimestamp() });
    const actionResult = await outbox.submitAction(actionInput);
    feedback.showSuccessMessage(`${visit.visitor.fullName} checked in`, actionResult);
  }

  function openDetails() {
    if (passId) navigation.popTo('RecurringPassDetail', { passId });
    else navigation.popTo('VisitDetail', { visitId: visit.id });
  }

  return (
    <FormScreen
      title="Check in"
      form={form}
      submitLabel="Check in"
      headerActions={
        <IconButton
          icon="ellipsis-horizontal"
          label={passId ? 'Pass details' : 'Booking details'}
          onPress={openDetails}
        />
      }>
      <RecordHeading
        title={visit.visitor.fullName}
        subtitle={visit.visitor.company}
        badge={getVisitBadge(visit)}
      />
      <WatchlistScreening form={form} screening={screening} getArrival={getArrival} />
      <GateNote text={visit.gateNote} />
      <DetailPanel
        rows={{
          Host: visit.hostName,
          Purpose: visit.purpose,
          Booking: !passId && joinParts(visit.bookingCode, formatTimestamp(scheduledAt)),
          'Multi-day pass': passId && describeValidity(route.params.visit, { formatDate }),
        }}
      />
      <FormTextField name="destination" label="Destination" isRequired />
      <VehicleFields />
      {!passId && <VisitHostCard visit={visit} />}
    </FormScreen>
  );
}
