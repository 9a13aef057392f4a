import { getVisitTimestamp } from '@gatebook/domain/visits';

import VehicleFields from './VehicleFields';
import { useArrivalForm } from './useArrivalForm';
import { checkInFormSchema } from './visitFormSchemas';
import { getVehicleFormValues } from './visitFormValues';
import { useStores } from '../../contexts/storesContext';
import { useSiteTime } from '../../hooks/useSiteTime';
import { buildCheckInAction } from '../../offline/visitActions';
import { joinParts } from '../../utils/text';
import DetailPanel from '../common/DetailPanel';
import FormScreen from '../common/FormScreen';
import FormTextField from '../common/FormTextField';
import IconButton from '../common/IconButton';
import RecordHeading from '../common/RecordHeading';
import { getVisitBadge } from '../visits/visitBadge';
import WatchlistScreening from '../watchlist/WatchlistScreening';

export default function CheckInScreen({ navigation, route }) {
  const { visit } = route.params;
  const { outbox, clock, feedback } = useStores();
  const { today, getDate, formatDate, formatTimestamp } = useSiteTime();
  const scheduledAt = getVisitTimestamp(visit);

  const { form, screening } = useArrivalForm({
    schema: checkInFormSchema,
    defaultValues: { destination: visit.destination, vehicle: getVehicleFormValues(visit.vehicle) },
    getArrival: ({ vehicle }) => ({ ...visit, vehicle }),
    confirmCheckIn() {
      if (getDate(scheduledAt) === today) return true;
      return feedback.requestConfirmation({
        title: 'This booking is for another day',
        message: `${visit.visitor.fullName} is booked for ${formatDate(getDate(scheduledAt))}.`,
        confirmLabel: 'Check in now',
      });
    },
    submitCheckIn: (values) =>
      outbox.submitAction(
        buildCheckInAction(visit, { ...values, checkInAt: clock.getTimestamp() })
      ),
  });

  return (
    <FormScreen
      title="Check in"
      form={form}
      submitLabel="Check in"
      headerActions={
        <IconButton
          icon="ellipsis-horizontal"
          label="Booking details"
          onPress={() => navigation.popTo('VisitDetail', { visitId: visit.id })}
        />
      }>
      <RecordHeading
        title={visit.visitor.fullName}
        subtitle={visit.visitor.company}
        badge={getVisitBadge(visit)}
      />
      <WatchlistScreening screening={screening} />
      <DetailPanel
        rows={{
          Host: visit.hostName,
          Purpose: visit.purpose,
          Booking: joinParts(visit.bookingCode, formatTimestamp(scheduledAt)),
        }}
      />
      <FormTextField name="destination" label="Destination" isRequired />
      <VehicleFields />
    </FormScreen>
  );
}
