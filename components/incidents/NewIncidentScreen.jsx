import IncidentForm from './IncidentForm';
import { createIncidentFormSchema, getIncidentFormValues } from './incidentFormValues';
import { useStores } from '../../contexts/storesContext';
import { useActionSubmitter } from '../../hooks/useActionSubmitter';
import { useRecordId } from '../../hooks/useRecordId';
import { useSiteTime } from '../../hooks/useSiteTime';
import { buildCreateIncidentAction } from '../../offline/incidentActions';
import { useDraftForm } from '../common/useDraftForm';
import { useIsTablet } from '../common/useIsTablet';
import { useSuccessHandler } from '../common/useSuccessHandler';

/** `route.params.checkpoint` is an optional `{id, name}` that gives the location. */
export default function NewIncidentScreen({ navigation, route }) {
  const checkpoint = route.params?.checkpoint;
  const isTablet = useIsTablet();
  const { correctedAction } = useActionSubmitter();
  const incidentId = useRecordId(correctedAction?.recordId);
  const { clock } = useStores();
  const { timezone } = useSiteTime();
  const getFormValues = (incident) => getIncidentFormValues(incident, timezone);

  const form = useDraftForm({
    // The draft of another incident would replace the checkpoint's location.
    formKey: checkpoint ? `checkpointIncident/${checkpoint.id}` : 'incident',
    label: 'incident',
    context: { incidentId },
    schema: createIncidentFormSchema(timezone, clock.getTimestamp),
    defaultValues: getFormValues({
      locationText: checkpoint?.name,
      ...correctedAction?.payload.body,
      photoPaths: correctedAction?.photoPaths,
    }),
    getFormValues,
    buildAction: ({ values, context }) => buildCreateIncidentAction(context.incidentId, values),
    onSuccess: useSuccessHandler('Incident reported'),
  });

  return (
    <IncidentForm
      title="New incident"
      form={form}
      submitLabel="Report incident"
      hasTwoColumns={isTablet}
      link={{ label: 'All incidents', onPress: () => navigation.navigate('Incidents') }}
    />
  );
}
