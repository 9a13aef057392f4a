import VisitFields from './VisitFields';
import { bookingFormSchema, walkInFormSchema } from './visitFormSchemas';
import { getBookingFields, getBookingFormValues } from './visitFormValues';
import { useStores } from '../../contexts/storesContext';
import { buildUpdateVisitAction, mergeVisitChanges } from '../../offline/visitActions';
import { useActionSubmitter } from '../../stores/useActionSubmitter';
import { useSiteTime } from '../../stores/useSiteTime';
import { pickChanges } from '../../utils/changes';
import FormScreen from '../common/FormScreen';
import { useValidatedForm } from '../common/useValidatedForm';

export default function EditVisitScreen({ navigation, route }) {
  const { feedback } = useStores();
  const siteTime = useSiteTime();
  const { correctedAction, submitAction } = useActionSubmitter();
  const { visit, body: rejectedChanges } = correctedAction?.payload ?? route.params;
  const isBooking = Boolean(visit.scheduledAt || visit.bookingCode);

  const form = useValidatedForm({
    schema: isBooking ? bookingFormSchema : walkInFormSchema,
    defaultValues: getBookingFormValues(mergeVisitChanges(visit, rejectedChanges), siteTime),
    onSubmit(values) {
      const { visitor, ...fields } = isBooking
        ? getBookingFields(values, siteTime.timezone)
        : values;
      const changes = {
        ...pickChanges(visit, fields),
        visitor: pickChanges(visit.visitor, visitor),
      };
      return submitAction(buildUpdateVisitAction(visit, changes));
    },
    onSuccess(outcome) {
      feedback.showOutcome('Visit saved', outcome);
      navigation.goBack();
    },
  });

  return (
    <FormScreen title="Edit visit" form={form} submitLabel="Save">
      <VisitFields isBooking={isBooking} />
    </FormScreen>
  );
}
