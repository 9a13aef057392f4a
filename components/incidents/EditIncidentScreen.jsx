import { INCIDENT_CATEGORY_LABELS, INCIDENT_SEVERITY_LABELS } from '@gatebook/domain/incidents';

import IncidentForm from './IncidentForm';
import { getIncidentFormValues, incidentFormSchema } from './incidentFormValues';
import { incidentCollection } from '../../caching/incidentQueries';
import { useActionSubmitter } from '../../hooks/useActionSubmitter';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import { buildUpdateIncidentAction, mergeIncidentChanges } from '../../offline/incidentActions';
import { useDraftForm } from '../common/useDraftForm';
import { useSuccessHandler } from '../common/useSuccessHandler';

const FIELD_VIEWS = {
  category: { label: 'Category', format: (category) => INCIDENT_CATEGORY_LABELS[category] },
  severity: { label: 'Severity', format: (severity) => INCIDENT_SEVERITY_LABELS[severity] },
  locationText: { label: 'Location' },
  description: { label: 'Description' },
};

/**
 * Photos are added and removed one by one, so they never conflict.
 *
 * @param {string[]} queuedPaths The photos that the corrected edit adds. The server may have them.
 */
function diffPhotoPaths(photoPaths, seenPaths, queuedPaths) {
  const isAdded = (path) => queuedPaths.includes(path) || !seenPaths.includes(path);
  const knownPaths = [...new Set([...seenPaths, ...queuedPaths])];
  return {
    addedPhotoPaths: photoPaths.filter(isAdded),
    removedPhotoPaths: knownPaths.filter((path) => !photoPaths.includes(path)),
  };
}

function getInitialValues({ payload, photoPaths: queuedPaths }) {
  const photoPaths = [...new Set([...payload.incident.photoPaths, ...queuedPaths])];
  return getIncidentFormValues(mergeIncidentChanges({ ...payload.incident, photoPaths }, payload));
}

export default function EditIncidentScreen({ route }) {
  const { correctedAction } = useActionSubmitter();
  const initialEdit = correctedAction ?? buildUpdateIncidentAction(route.params.incident, {});
  const initialIncident = initialEdit.payload.incident;

  const form = useDraftForm({
    formKey: `incident/${initialIncident.id}`,
    label: 'incident edit',
    schema: incidentFormSchema,
    record: useLiveRecord(incidentCollection, initialIncident),
    initialRecord: initialIncident,
    defaultValues: getInitialValues(initialEdit),
    fieldViews: FIELD_VIEWS,
    getFormValues: getIncidentFormValues,
    getFields: ({ photoPaths, ...fields }) => fields,
    buildAction: ({ edit, values, seenRecord }) =>
      buildUpdateIncidentAction(seenRecord, {
        ...edit,
        ...diffPhotoPaths(values.photoPaths, seenRecord.photoPaths, initialEdit.photoPaths),
      }),
    onSuccess: useSuccessHandler('Incident saved'),
  });

  return <IncidentForm title="Edit incident" form={form} submitLabel="Save incident" />;
}
