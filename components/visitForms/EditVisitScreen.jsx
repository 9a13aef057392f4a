import VisitFields from './VisitFields';
import { bookingFormSchema, visitFormSchema, walkInFormSchema } from './visitFormSchemas';
import { getBookingFields, getBookingFormValues } from './visitFormValues';
import { useActionSubmitter } from '../../hooks/useActionSubmitter';
import { useSiteTime } from '../../hooks/useSiteTime';
import { buildUpdateVisitAction, mergeVisitChanges } from '../../offline/visitActions';
import { pickChanges } from '../../utils/changes';
import FormScreen from '../common/FormScreen';
import { useSuccessHandler } from '../common/useSuccessHandler';
import { useValidatedForm } from '../common/useValidatedForm';

export default function EditVisitScreen({ route }) {
  const siteTime = useSiteTime();
  const { correctedAction, submitAction } = useActionSubmitter();
  const { visit, body: rejectedChanges } = correctedAction?.payload ?? route.params;
  const isBooking = Boolean(visit.scheduledAt || visit.bookingCode);
  const isErased = visit.visitor.erasedAt || correctedAction?.lastError?.code === 'visitor_erased';
  const walkInSchema = isErased ? visitFormSchema : walkInFormSchema;

  const form = useValidatedForm({
    schema: isBooking ? bookingFormSchema : walkInSchema,
    defaultValues: getBookingFormValues(mergeVisitChanges(visit, rejectedChanges), siteTime),
    onSubmit(values) {
      const { visitor, ...fields } = isBooking
        ? getBookingFields(values, siteTime.timezone)
        : values;
      const changes = {
        ...pickChanges(visit, fields),
        visitor: isErased ? {} : pickChanges(visit.visitor, visitor),
      };
      return submitAction(buildUpdateVisitAction(visit, changes));
    },
    onSuccess: useSuccessHandler('Visit saved'),
  });

  return (
    <FormScreen title="Edit visit" form={form} submitLabel="Save visit">
      <VisitFields isBooking={isBooking} visitorState={isErased ? 'erased' : 'existing'} />
    </FormScreen>
  );
}
