import VisitFields from './VisitFields';
import { useNewVisit } from './useNewVisit';
import { useScheduleConfirmation } from './useScheduleConfirmation';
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
  const confirmSchedule = useScheduleConfirmation();
  const form = useValidatedForm({
    schema: createBookingFormSchema(siteTime.timezone),
    defaultValues: getBookingFormValues(initialVisit, siteTime),
    confirmSubmit: () => confirmSchedule(form.methods.getValues()),
    onSubmit: (values, scheduledAt) =>
      createVisit({
        ...getBookingFields(values, siteTime.timezone),
        scheduledAt,
        status: 'expected',
      }),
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
