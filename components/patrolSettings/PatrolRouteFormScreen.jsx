import { createPatrolFields } from '@gatebook/domain/patrolFields';
import { z } from 'zod';

import RouteCheckpointsField from './RouteCheckpointsField';
import { createPatrolRoute, deletePatrolRoute, updatePatrolRoute } from '../../api/patrolRoutes';
import { patrolRouteCollection } from '../../caching/patrolQueries';
import { useStores } from '../../contexts/storesContext';
import { useCommand } from '../../stores/useCommand';
import { useRecordId } from '../../stores/useRecordId';
import { useServerWrite } from '../../stores/useServerWrite';
import { useSession } from '../../stores/useSession';
import { pickChanges } from '../../utils/changes';
import FormScreen from '../common/FormScreen';
import FormTextField from '../common/FormTextField';
import IconButton from '../common/IconButton';
import { useValidatedForm } from '../common/useValidatedForm';

const DEFAULT_DURATION_MIN = 30;

const { routeShape } = createPatrolFields(z);
const formSchema = z.object({
  ...routeShape,
  maxDurationMin: z.preprocess(Number, routeShape.maxDurationMin),
});

/** Edits `route.params.patrolRoute`, or creates a route without one. */
export default function PatrolRouteFormScreen({ navigation, route }) {
  const { patrolRoute } = route.params;
  const { feedback } = useStores();
  const { site } = useSession();
  const { saveRecord, deleteRecord } = useServerWrite();
  const id = useRecordId(patrolRoute?.id);

  const form = useValidatedForm({
    schema: formSchema,
    defaultValues: {
      name: patrolRoute?.name ?? '',
      maxDurationMin: String(patrolRoute?.maxDurationMin ?? DEFAULT_DURATION_MIN),
      checkpointIds: patrolRoute?.checkpointIds ?? [],
    },
    onSubmit: (values) =>
      saveRecord(patrolRouteCollection, (client) =>
        patrolRoute
          ? updatePatrolRoute(client, id, pickChanges(patrolRoute, values))
          : createPatrolRoute(client, { ...values, id, siteId: site.id })
      ),
    onSuccess: () => navigation.goBack(),
  });

  const [deleteRoute] = useCommand(async () => {
    if (!(await feedback.confirmDeletion('route', 'Open and past patrols are kept.'))) return;
    await deleteRecord(patrolRouteCollection, id, (client) => deletePatrolRoute(client, id));
    form.closeForm(navigation.goBack);
  });

  return (
    <FormScreen
      title={patrolRoute ? 'Edit route' : 'New route'}
      form={form}
      submitLabel="Save route"
      headerActions={
        patrolRoute && (
          <IconButton icon="trash-outline" label="Delete route" onPress={deleteRoute} />
        )
      }>
      <FormTextField name="name" label="Name" isRequired nextField="maxDurationMin" />
      <FormTextField name="maxDurationMin" label="Maximum minutes" isRequired inputMode="numeric" />
      <RouteCheckpointsField savedCheckpoints={patrolRoute?.checkpoints ?? []} />
    </FormScreen>
  );
}
