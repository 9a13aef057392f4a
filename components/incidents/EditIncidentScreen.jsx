import IncidentForm from './IncidentForm';
import { getIncidentFormValues, incidentFormSchema } from './incidentFormValues';
import { useActionSubmitter } from '../../hooks/useActionSubmitter';
import { buildUpdateIncidentAction, mergeIncidentChanges } from '../../offline/incidentActions';
import { pickChanges } from '../../utils/changes';
import { useSuccessHandler } from '../common/useSuccessHandler';
import { useValidatedForm } from '../common/useValidatedForm';

export default function EditIncidentScreen({ route }) {
  const { correctedAction, submitAction } = useActionSubmitter();
  const initialEdit = correctedAction ?? buildUpdateIncidentAction(route.params.incident, {});
  const { incident } = initialEdit.payload;
  // A rejected edit does not block its uploads, so the server may also have its `photoPaths`.
  const knownPaths = [...incident.photoPaths, ...initialEdit.photoPaths];

  const form = useValidatedForm({
    schema: incidentFormSchema,
    defaultValues: getIncidentFormValues(
      mergeIncidentChanges({ ...incident, photoPaths: knownPaths }, initialEdit.payload)
    ),
    onSubmit({ photoPaths, ...fields }) {
      const changes = {
        ...pickChanges(incident, fields),
        addedPhotoPaths: photoPaths.filter((path) => !incident.photoPaths.includes(path)),
        removedPhotoPaths: knownPaths.filter((path) => !photoPaths.includes(path)),
      };
      return submitAction(buildUpdateIncidentAction(incident, changes));
    },
    onSuccess: useSuccessHandler('Incident saved'),
  });

  return <IncidentForm title="Edit incident" form={form} submitLabel="Save incident" />;
}
