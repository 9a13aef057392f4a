import VisitFields from './VisitFields';
import { useNewVisit } from './useNewVisit';
import { walkInFormSchema } from './visitFormSchemas';
import { getVisitFormValues } from './visitFormValues';
import { useStores } from '../../contexts/storesContext';
import FormScreen from '../common/FormScreen';
import { useValidatedForm } from '../common/useValidatedForm';

export default function WalkInScreen({ navigation }) {
  const { clock, feedback } = useStores();
  const { initialVisit, createVisit } = useNewVisit();
  const form = useValidatedForm({
    schema: walkInFormSchema,
    defaultValues: getVisitFormValues(initialVisit),
    onSubmit(values) {
      const checkInAt = initialVisit?.checkInAt ?? clock.getTimestamp();
      return createVisit({ ...values, status: 'on_site', checkInAt });
    },
    onSuccess(outcome, { visitor }) {
      feedback.showOutcome(`${visitor.fullName} checked in`, outcome);
      navigation.goBack();
    },
  });

  return (
    <FormScreen title="Walk-in" form={form} submitLabel="Check in">
      <VisitFields />
    </FormScreen>
  );
}
