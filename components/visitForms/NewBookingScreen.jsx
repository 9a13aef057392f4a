import VisitFields from './VisitFields';
import { useNewVisit } from './useNewVisit';
import { createBookingFormSchema } from './visitFormSchemas';
import { getBookingFields, getBookingFormValues } from './visitFormValues';
import { useStores } from '../../contexts/storesContext';
import { useSiteTime } from '../../hooks/useSiteTime';
import FormScreen from '../common/FormScreen';
import { useValidatedForm } from '../common/useValidatedForm';

export default function NewBookingScreen({ navigation }) {
  const { feedback } = useStores();
  const siteTime = useSiteTime();
  const { initialVisit, visitId, createVisit } = useNewVisit();
  const form = useValidatedForm({
    schema: createBookingFormSchema(siteTime.timezone),
    defaultValues: getBookingFormValues(initialVisit, siteTime),
    onSubmit: (values) =>
      createVisit({ ...getBookingFields(values, siteTime.timezone), status: 'expected' }),
    onSuccess(actionResult) {
      feedback.showSuccessMessage('Booking saved', actionResult);
      navigation.replace('VisitDetail', { visitId });
    },
  });

  return (
    <FormScreen title="New booking" form={form} submitLabel="Save booking">
      <VisitFields isBooking />
    </FormScreen>
  );
}
