import VisitFields from './VisitFields';
import { useScheduleConfirmation } from './useScheduleConfirmation';
import { useVisitorChoice } from './useVisitorChoice';
import { VISIT_FIELD_VIEWS } from './visitFieldViews';
import { createBookingFormSchema, visitFormSchema, walkInFormSchema } from './visitFormSchemas';
import { getBookingFields, getBookingFormValues } from './visitFormValues';
import { visitCollection } from '../../caching/visitQueries';
import { useActionSubmitter } from '../../hooks/useActionSubmitter';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import { useSiteTime } from '../../hooks/useSiteTime';
import { buildUpdateVisitAction } from '../../offline/visitActions';
import FormScreen from '../common/FormScreen';
import { useEditForm } from '../common/useEditForm';
import { useIsTablet } from '../common/useIsTablet';
import { useSuccessHandler } from '../common/useSuccessHandler';
import WatchlistEditNotice from '../watchlist/WatchlistEditNotice';

export default function EditVisitScreen({ route }) {
  const isTablet = useIsTablet();
  const siteTime = useSiteTime();
  const confirmSchedule = useScheduleConfirmation();
  const chooseVisitor = useVisitorChoice();
  const { correctedAction, submitAction } = useActionSubmitter();
  const visit = useLiveRecord(visitCollection, (correctedAction?.payload ?? route.params).visit);
  const hasBookingCode = Boolean(visit.bookingCode);
  const isBooking = hasBookingCode || Boolean(visit.scheduledAt);
  const isErased = visit.visitor.erasedAt || correctedAction?.lastError?.code === 'visitor_erased';
  const walkInSchema =
    isErased || visit.bookingId || visit.recurringPassId ? visitFormSchema : walkInFormSchema;

  const form = useEditForm({
    record: visit,
    initialRecord: correctedAction?.payload.visit,
    correctedAction,
    schema: isBooking
      ? createBookingFormSchema(siteTime.timezone, { hasBookingCode })
      : walkInSchema,
    fieldViews: {
      ...VISIT_FIELD_VIEWS,
      scheduledAt: { label: 'Date and time', format: siteTime.formatTimestamp },
    },
    getFormValues: (record) => getBookingFormValues(record, siteTime),
    getFields(values) {
      const fields = isBooking ? getBookingFields(values, siteTime.timezone) : values;
      return isErased ? { ...fields, visitor: {} } : fields;
    },
    confirmSubmit: confirmEdit,
    onSave: saveEdit,
    onSuccess: useSuccessHandler('Visit saved'),
  });

  /** Resolves with `scheduledAt` if it was edited, and with null on cancel. */
  async function confirmEditedSchedule(seenVisit) {
    const { date, time } = form.methods.getValues();
    const seenValues = getBookingFormValues(seenVisit, siteTime);
    if (visit.status !== 'expected' || (date === seenValues.date && time === seenValues.time))
      return {};
    const scheduledAt = await confirmSchedule({ date, time });
    return scheduledAt && { scheduledAt };
  }

  /** Resolves with the fields that the user's answers set, and with null on cancel. */
  async function confirmEdit(values, seenVisit) {
    const visitorFields = isErased
      ? {}
      : await chooseVisitor(form.methods, seenVisit, values.visitor);
    // A walk-in's different person needs a contact of their own.
    if (!visitorFields || !(await form.methods.trigger('contact', { shouldFocus: true })))
      return null;
    const scheduleFields = await confirmEditedSchedule(seenVisit);
    return scheduleFields && { ...visitorFields, ...scheduleFields };
  }

  function saveEdit(edit, _values, { confirmation: answeredFields }) {
    return submitAction(buildUpdateVisitAction(visit, { ...edit, ...answeredFields }));
  }

  return (
    <FormScreen
      title="Edit visit"
      form={form}
      footerContent={<WatchlistEditNotice visit={visit} />}
      hasTwoColumns={isTablet}
      submitLabel="Save visit">
      <VisitFields
        hasTwoColumns={isTablet}
        isBooking={isBooking}
        hasBookingCode={hasBookingCode}
        visitorState={isErased ? 'erased' : 'existing'}
      />
    </FormScreen>
  );
}
