import IncidentForm from './IncidentForm';
import { getIncidentFormValues, incidentFormSchema } from './incidentFormValues';
import { useActionSubmitter } from '../../hooks/useActionSubmitter';
import { useRecordId } from '../../hooks/useRecordId';
import { buildCreateIncidentAction } from '../../offline/incidentActions';
import { useSuccessHandler } from '../common/useSuccessHandler';
import { useValidatedForm } from '../common/useValidatedForm';

export default function NewIncidentScreen({ navigation }) {
  const { correctedAction, submitAction } = useActionSubmitter();
  const incidentId = useRecordId(correctedAction?.recordId);

  const form = useValidatedForm({
    schema: incidentFormSchema,
    defaultValues: getIncidentFormValues({
      ...correctedAction?.payload.body,
      photoPaths: correctedAction?.photoPaths,
    }),
    onSubmit: (values) => submitAction(buildCreateIncidentAction(incidentId, values)),
    onSuccess: useSuccessHandler('Incident reported'),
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
