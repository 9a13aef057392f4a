import VisitFields from './VisitFields';
import { createBookingFormSchema, visitFormSchema, walkInFormSchema } from './visitFormSchemas';
import { getBookingFields, getBookingFormValues } from './visitFormValues';
import { visitCollection } from '../../caching/visitQueries';
import { useActionSubmitter } from '../../hooks/useActionSubmitter';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import { useSiteTime } from '../../hooks/useSiteTime';
import { buildUpdateVisitAction } from '../../offline/visitActions';
import { formatVehicle } from '../../utils/labels';
import FormScreen from '../common/FormScreen';
import { useEditForm } from '../common/useEditForm';
import { useSuccessHandler } from '../common/useSuccessHandler';
import WatchlistEditNotice from '../watchlist/WatchlistEditNotice';

const FIELD_VIEWS = {
  'visitor.fullName': { label: 'Name' },
  'visitor.phone': { label: 'Phone' },
  'visitor.email': { label: 'Email' },
  'visitor.company': { label: 'Company' },
  hostName: { label: 'Host' },
  purpose: { label: 'Purpose' },
  destination: { label: 'Destination' },
  vehicle: { label: 'Vehicle', format: formatVehicle },
  bookingCode: { label: 'Booking code' },
};

export default function EditVisitScreen({ route }) {
  const siteTime = useSiteTime();
  const { correctedAction, submitAction } = useActionSubmitter();
  const visit = useLiveRecord(visitCollection, (correctedAction?.payload ?? route.params).visit);
  const isBooking = Boolean(visit.scheduledAt || visit.bookingCode);
  const isErased = visit.visitor.erasedAt || correctedAction?.lastError?.code === 'visitor_erased';
  const walkInSchema =
    isErased || visit.bookingId || visit.recurringPassId ? visitFormSchema : walkInFormSchema;

  const form = useEditForm({
    record: visit,
    initialRecord: correctedAction?.payload.visit,
    correctedAction,
    schema: isBooking ? createBookingFormSchema(siteTime.timezone) : walkInSchema,
    fieldViews: {
      ...FIELD_VIEWS,
      scheduledAt: { label: 'Date and time', format: siteTime.formatTimestamp },
    },
    getFormValues: (record) => getBookingFormValues(record, siteTime),
    getFields(values) {
      const fields = isBooking ? getBookingFields(values, siteTime.timezone) : values;
      return isErased ? { ...fields, visitor: {} } : fields;
    },
    onSave: (edit) => submitAction(buildUpdateVisitAction(visit, edit)),
    onSuccess: useSuccessHandler('Visit saved'),
  });

  return (
    <FormScreen title="Edit visit" form={form} submitLabel="Save visit">
      <WatchlistEditNotice visit={visit} />
      <VisitFields isBooking={isBooking} visitorState={isErased ? 'erased' : 'existing'} />
    </FormScreen>
  );
}
