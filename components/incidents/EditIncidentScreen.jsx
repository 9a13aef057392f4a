import IncidentForm from './IncidentForm';
import { getIncidentFormValues, incidentFormSchema } from './incidentFormValues';
import { useActionSubmitter } from '../../hooks/useActionSubmitter';
import { buildUpdateIncidentAction, mergeIncidentChanges } from '../../offline/incidentActions';
import { pickChanges } from '../../utils/changes';
import { useDraftForm } from '../common/useDraftForm';
import { useSuccessHandler } from '../common/useSuccessHandler';

/** `incident` is the record as the user saw it, which for a resumed draft is an earlier version. */
function buildEditAction({ photoPaths, ...fields }, { incident, knownPaths }) {
  return buildUpdateIncidentAction(incident, {
    ...pickChanges(incident, fields),
    addedPhotoPaths: photoPaths.filter((path) => !incident.photoPaths.includes(path)),
    removedPhotoPaths: knownPaths.filter((path) => !photoPaths.includes(path)),
  });
}

export default function EditIncidentScreen({ route }) {
  const { correctedAction } = useActionSubmitter();
  const initialEdit = correctedAction ?? buildUpdateIncidentAction(route.params.incident, {});
  const { incident } = initialEdit.payload;
  // A rejected edit does not block its uploads, so the server may also have its `photoPaths`.
  const knownPaths = [...incident.photoPaths, ...initialEdit.photoPaths];

  const form = useDraftForm({
    formKey: `incident/${incident.id}`,
    label: 'incident edit',
    context: { incident, knownPaths },
    schema: incidentFormSchema,
    defaultValues: getIncidentFormValues(
      mergeIncidentChanges({ ...incident, photoPaths: knownPaths }, initialEdit.payload)
    ),
    buildAction: buildEditAction,
    onSuccess: useSuccessHandler('Incident saved'),
  });

  return <IncidentForm title="Edit incident" form={form} submitLabel="Save incident" />;
}
