import IncidentForm from './IncidentForm';
import { getIncidentFormValues, incidentFormSchema } from './incidentFormValues';
import { useStores } from '../../contexts/storesContext';
import { buildCreateIncidentAction } from '../../offline/incidentActions';
import { useActionSubmitter } from '../../stores/useActionSubmitter';
import { useRecordId } from '../../stores/useRecordId';
import { useValidatedForm } from '../common/useValidatedForm';

export default function NewIncidentScreen({ navigation }) {
  const { feedback } = useStores();
  const { correctedAction, submitAction } = useActionSubmitter();
  const incidentId = useRecordId(correctedAction?.recordId);

  const form = useValidatedForm({
    schema: incidentFormSchema,
    defaultValues: getIncidentFormValues({
      ...correctedAction?.payload.body,
      photoPaths: correctedAction?.photoPaths,
    }),
    onSubmit: (values) => submitAction(buildCreateIncidentAction(incidentId, values)),
    onSuccess(outcome) {
      feedback.showOutcome('Incident reported', outcome);
      navigation.goBack();
    },
  });

  return (
    <IncidentForm
      title="New incident"
      form={form}
      submitLabel="Report incident"
      link={{ label: 'All incidents', onPress: () => navigation.navigate('Incidents') }}
    />
  );
}
