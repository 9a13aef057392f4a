import { createPatrolFields } from '@gatebook/domain/patrolFields';
import { z } from 'zod';

import RouteCheckpointsField from './RouteCheckpointsField';
import { useCheckpointNames } from './useCheckpointNames';
import { createPatrolRoute, deletePatrolRoute, updatePatrolRoute } from '../../api/patrolRoutes';
import { patrolRouteCollection } from '../../caching/patrolQueries';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import { useRecordId } from '../../hooks/useRecordId';
import { useServerWrite } from '../../hooks/useServerWrite';
import { useSession } from '../../hooks/useSession';
import FormScreen from '../common/FormScreen';
import FormTextField from '../common/FormTextField';
import { useEditForm } from '../common/useEditForm';
import { useSuccessHandler } from '../common/useSuccessHandler';

const DEFAULT_DURATION_MIN = 30;

const { routeShape } = createPatrolFields(z);
const formSchema = z.object({
  ...routeShape,
  maxDurationMin: z.preprocess(Number, routeShape.maxDurationMin),
});

function getRouteFormValues({
  name = '',
  maxDurationMin = DEFAULT_DURATION_MIN,
  checkpointIds = [],
}) {
  return { name, maxDurationMin: String(maxDurationMin), checkpointIds };
}

/** Edits `route.params.patrolRoute`, or creates a route when it is undefined. */
export default function PatrolRouteFormScreen({ route }) {
  const patrolRoute = useLiveRecord(patrolRouteCollection, route.params.patrolRoute);
  const { site } = useSession();
  const { saveRecord, deleteRecord } = useServerWrite();
  const id = useRecordId(patrolRoute?.id);
  const getCheckpointName = useCheckpointNames(patrolRoute);

  const form = useEditForm({
    schema: formSchema,
    record: patrolRoute,
    fieldViews: {
      name: { label: 'Name' },
      maxDurationMin: { label: 'Maximum minutes' },
      checkpointIds: {
        label: 'Checkpoints',
        format: (ids) => ids.map(getCheckpointName).join(', '),
      },
    },
    getFormValues: getRouteFormValues,
    onCreate: (fields) =>
      saveRecord(patrolRouteCollection, (client) =>
        createPatrolRoute(client, { ...fields, id, siteId: site.id })
      ),
    onSave: (edit) =>
      saveRecord(patrolRouteCollection, (client) => updatePatrolRoute(client, id, edit)),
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
      <RouteCheckpointsField getCheckpointName={getCheckpointName} />
    </FormScreen>
  );
}
