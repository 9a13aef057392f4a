import { useNavigation } from '@react-navigation/native';

import ActionButton from '../common/ActionButton';

/** Returns a function that opens a new incident whose location is the given checkpoint. */
export function useProblemReporter() {
  const navigation = useNavigation();
  return ({ id, name }) => navigation.navigate('NewIncident', { checkpoint: { id, name } });
}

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
