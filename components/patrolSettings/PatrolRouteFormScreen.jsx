import { createPatrolFields } from '@gatebook/domain/patrolFields';
import { z } from 'zod';

import RouteCheckpointsField from './RouteCheckpointsField';
import { createPatrolRoute, deletePatrolRoute, updatePatrolRoute } from '../../api/patrolRoutes';
import { patrolRouteCollection } from '../../caching/patrolQueries';
import { useRecordId } from '../../hooks/useRecordId';
import { useServerWrite } from '../../hooks/useServerWrite';
import { useSession } from '../../hooks/useSession';
import { pickChanges } from '../../utils/changes';
import FormScreen from '../common/FormScreen';
import FormTextField from '../common/FormTextField';
import { useSuccessHandler } from '../common/useSuccessHandler';
import { useValidatedForm } from '../common/useValidatedForm';

const DEFAULT_DURATION_MIN = 30;

const { routeShape } = createPatrolFields(z);
const formSchema = z.object({
  ...routeShape,
  maxDurationMin: z.preprocess(Number, routeShape.maxDurationMin),
});

/** Edits `route.params.patrolRoute`, or creates a route when it is undefined. */
export default function PatrolRouteFormScreen({ route }) {
  const { patrolRoute } = route.params;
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
    onSuccess: useSuccessHandler('Route saved'),
  });

  const deletion = {
    recordName: 'route',
    confirmationMessage: 'Open and past patrols are kept.',
    onDelete: () =>
      deleteRecord(patrolRouteCollection, id, (client) => deletePatrolRoute(client, id)),
  };

  return (
    <FormScreen
      title={patrolRoute ? 'Edit route' : 'New route'}
      form={form}
      submitLabel="Save route"
      deletion={patrolRoute && deletion}>
      <FormTextField name="name" label="Name" isRequired nextField="maxDurationMin" />
      <FormTextField name="maxDurationMin" label="Maximum minutes" isRequired inputMode="numeric" />
      <RouteCheckpointsField savedCheckpoints={patrolRoute?.checkpoints ?? []} />
    </FormScreen>
  );
}
