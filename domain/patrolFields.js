import { createNumberRange } from './numberFields.js';
import { createTextFields } from './textFields.js';

const MAX_ROUTE_CHECKPOINT_COUNT = 200;
const MAX_ROUTE_DURATION_MIN = 1440;

const NO_CHECKPOINT_MESSAGE = 'Add at least one checkpoint';

/**
 * Returns the zod shapes of a checkpoint and a route, for the app's forms and the server's
 * requests.
 *
 * @param z The caller's zod module.
 */
export function createPatrolFields(z) {
  const { requireLine, optionalLine } = createTextFields(z);
  const checkpointName = requireLine('Enter the checkpoint name');
  return {
    newCheckpointShape: { name: checkpointName, qrValue: optionalLine },
    checkpointShape: { name: checkpointName, qrValue: requireLine('Enter the QR value') },
    routeShape: {
      name: requireLine('Enter the route name'),
      maxDurationMin: createNumberRange(
        z.int,
        1,
        MAX_ROUTE_DURATION_MIN,
        `Enter 1 to ${MAX_ROUTE_DURATION_MIN} minutes`
      ),
      checkpointIds: z
        .array(z.guid('Choose a checkpoint').toLowerCase(), NO_CHECKPOINT_MESSAGE)
        .min(1, NO_CHECKPOINT_MESSAGE)
        .max(MAX_ROUTE_CHECKPOINT_COUNT, `Use at most ${MAX_ROUTE_CHECKPOINT_COUNT} checkpoints`)
        .refine((ids) => new Set(ids).size === ids.length, 'Add each checkpoint only once'),
    },
  };
}
