import {
  applyIncidentChanges,
  canRemoveIncidentPhoto,
  INCIDENT_CATEGORY_LABELS,
  INCIDENT_SEVERITY_LABELS,
} from '@gatebook/domain/incidents';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';

import IncidentForm from './IncidentForm';
import { createIncidentFormSchema, getIncidentFormValues } from './incidentFormValues';
import { incidentCollection } from '../../caching/incidentQueries';
import { useStores } from '../../contexts/storesContext';
import { useActionSubmitter } from '../../hooks/useActionSubmitter';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import { useSession } from '../../hooks/useSession';
import { useSiteTime } from '../../hooks/useSiteTime';
import { buildUpdateIncidentAction, mergeIncidentChanges } from '../../offline/incidentActions';
import { useDraftForm } from '../common/useDraftForm';
import { useSuccessHandler } from '../common/useSuccessHandler';

const PHOTO_KEPT_WARNING =
  'Incident saved. The photo stays, as only a supervisor can remove it now.';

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

function buildEditedIncident({ payload, photoPaths: queuedPaths }) {
  const photoPaths = [...new Set([...payload.incident.photoPaths, ...queuedPaths])];
  return mergeIncidentChanges({ ...payload.incident, photoPaths }, payload);
}

export default function EditIncidentScreen({ route }) {
  const { correctedAction } = useActionSubmitter();
  const initialEdit = correctedAction ?? buildUpdateIncidentAction(route.params.incident, {});
  const initialIncident = initialEdit.payload.incident;
  const currentIncident = useLiveRecord(incidentCollection, initialIncident);
  const { user } = useSession();
  const { createdAt } = initialIncident;
  const { timezone, formatTimestamp } = useSiteTime();
  const getFormValues = (incident) => getIncidentFormValues(incident, timezone);
  const { feedback } = useStores();
  const handleSuccess = useSuccessHandler('Incident saved');
  const hasOmittedRemoval = useRef(false);

  function listProtectedPaths(severity) {
    const incident = applyIncidentChanges(currentIncident, { severity }, user.id);
    return canRemoveIncidentPhoto(user, incident) ? [] : incident.photoPaths;
  }

  /** The incident can become protected after the user has removed a photo from the form. */
  function buildEditAction({ edit, values, seenRecord }) {
    const changes = diffPhotoPaths(
      values.photoPaths,
      seenRecord.photoPaths,
      initialEdit.photoPaths
    );
    const protectedPaths = listProtectedPaths(values.severity);
    const removedPhotoPaths = changes.removedPhotoPaths.filter(
      (path) => !protectedPaths.includes(path)
    );
    hasOmittedRemoval.current = removedPhotoPaths.length < changes.removedPhotoPaths.length;
    return buildUpdateIncidentAction(seenRecord, { ...edit, ...changes, removedPhotoPaths });
  }

  function showSaveResult(result) {
    handleSuccess(result);
    if (hasOmittedRemoval.current) feedback.showWarning(PHOTO_KEPT_WARNING);
  }

  const form = useDraftForm({
    formKey: `incident/${initialIncident.id}`,
    label: 'incident edit',
    schema: createIncidentFormSchema(timezone, () => createdAt),
    record: currentIncident,
    initialRecord: initialIncident,
    defaultValues: getFormValues(buildEditedIncident(initialEdit)),
    fieldViews: {
      ...FIELD_VIEWS,
      occurredAt: { label: 'When it happened', format: formatTimestamp },
    },
    getFormValues,
    getFields: ({ photoPaths, ...fields }) => fields,
    buildAction: buildEditAction,
    onSuccess: showSaveResult,
  });
  const severity = useWatch({ control: form.methods.control, name: 'severity' });

  return (
    <IncidentForm
      title="Edit incident"
      form={form}
      submitLabel="Save incident"
      reportedAt={createdAt}
      protectedPhotoPaths={listProtectedPaths(severity)}
    />
  );
}
