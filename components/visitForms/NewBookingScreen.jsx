import VisitFields from './VisitFields';
import { addSelectedVisitor } from './returningVisitor';
import { useNewVisit } from './useNewVisit';
import { useScheduleConfirmation } from './useScheduleConfirmation';
import { createBookingFormSchema } from './visitFormSchemas';
import { getBookingFields, getBookingFormValues } from './visitFormValues';
import { useStores } from '../../contexts/storesContext';
import { useSiteTime } from '../../hooks/useSiteTime';
import FormScreen from '../common/FormScreen';
import { useIsTablet } from '../common/useIsTablet';
import { useValidatedForm } from '../common/useValidatedForm';

/** The booking's code stays with the cancelled one, and its time is entered again. */
function getRebookingFormValues({ scheduledAt, bookingCode, ...visit }, siteTime) {
  return addSelectedVisitor(getBookingFormValues(visit, siteTime), visit.visitor);
}

/** `route.params.cancelledVisit` prefills the form. */
export default function NewBookingScreen({ navigation, route }) {
  const isTablet = useIsTablet();
  const cancelledVisit = route.params?.cancelledVisit;
  const { feedback } = useStores();
  const siteTime = useSiteTime();
  const { initialVisit, visitId, createVisit } = useNewVisit();
  const confirmSchedule = useScheduleConfirmation();
  const form = useValidatedForm({
    schema: createBookingFormSchema(siteTime.timezone),
    defaultValues: cancelledVisit
      ? getRebookingFormValues(cancelledVisit, siteTime)
      : getBookingFormValues(initialVisit, siteTime),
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
    <FormScreen title="New booking" form={form} hasTwoColumns={isTablet} submitLabel="Save booking">
      <VisitFields hasTwoColumns={isTablet} isBooking />
    </FormScreen>
  );
}
