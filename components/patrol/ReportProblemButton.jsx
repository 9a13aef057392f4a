import { useProblemReporter } from './useProblemReporter';
import ActionButton from '../common/ActionButton';

/** Reports a problem at the last scanned checkpoint of `session`, or else at its first. */
export default function ReportProblemButton({ session }) {
  const reportProblem = useProblemReporter();
  const { checkpoints, scans } = session;
  const lastCheckpoint = checkpoints.find(({ id }) => id === scans.at(-1)?.checkpointId);
  return (
    <ActionButton
      label="Report a problem"
      icon="warning-outline"
      variant="secondary"
      isCompact
      onPress={() => reportProblem(lastCheckpoint ?? checkpoints[0])}
    />
  );
}
